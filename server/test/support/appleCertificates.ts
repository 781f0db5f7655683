import 'reflect-metadata';
import { BasicConstraintsExtension, Extension, X509CertificateGenerator } from '@peculiar/x509';
import { SignJWT } from 'jose';
import { DAY } from './people';

const ALGORITHM = { name: 'ECDSA', namedCurve: 'P-256', hash: 'SHA-256' };
const AUTHORITY = new BasicConstraintsExtension(true, undefined, true);
const marked = (oid) => new Extension(oid, false, Uint8Array.of(5, 0));

async function issue(name, extensions, issuer) {
  const keys = await crypto.subtle.generateKey(ALGORITHM, true, ['sign', 'verify']);
  const certificate = await X509CertificateGenerator.create({
    subject: `CN=${name}`,
    issuer: issuer?.certificate.subject ?? `CN=${name}`,
    notBefore: new Date(Date.now() - DAY),
    publicKey: keys.publicKey,
    signingKey: (issuer?.keys ?? keys).privateKey,
    signingAlgorithm: ALGORITHM,
    extensions,
  });
  return { keys, certificate };
}

/** A chain shaped like the App Store's, under a root of its own. */
export async function appleLikeSigner() {
  const root = await issue('Test Root', [AUTHORITY]);
  const intermediate = await issue('Test Intermediate', [AUTHORITY, marked('1.2.840.113635.100.6.2.1')], root);
  const leaf = await issue('Test Leaf', [marked('1.2.840.113635.100.6.11.1')], intermediate);
  const x5c = [leaf, intermediate, root].map(({ certificate }) => certificate.toString('base64'));
  return {
    root: Buffer.from(root.certificate.rawData),
    sign: (payload) => new SignJWT(payload).setProtectedHeader({ alg: 'ES256', x5c }).sign(leaf.keys.privateKey),
  };
}
