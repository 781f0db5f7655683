import assert from 'node:assert/strict';
import { createHash, generateKeyPairSync, randomUUID } from 'node:crypto';
import { describe, it } from 'node:test';
import express, { urlencoded } from 'express';
import { jwtVerify, SignJWT, UnsecuredJWT } from 'jose';
import { appleSignIn } from '../providers/apple';
import { googleSignIn } from '../providers/google';
import { serveOnLoopback } from './support/loopback';
import { newEmail, newProof, refused } from './support/people';
import { serverForTests } from './support/server';

const rsaKeys = () => generateKeyPairSync('rsa', { modulusLength: 2048 });
const [providerKeys, forgerKeys] = [rsaKeys(), rsaKeys()];
const publisherKeys = generateKeyPairSync('ec', { namedCurve: 'P-256' });
const ISSUED = {
  google: { iss: 'https://accounts.google.com', aud: 'ios-client' },
  apple: { iss: 'https://appleid.apple.com', aud: 'app.tintkeep' },
};
const nonce = randomUUID();
const hashedNonce = createHash('sha256').update(nonce).digest('hex');

function providersAt(origin) {
  const privateKey = publisherKeys.privateKey.export({ type: 'pkcs8', format: 'pem' });
  const apple = appleSignIn({ bundleId: 'app.tintkeep', teamId: 'TEAM', keyId: 'KEY', privateKey }, origin);
  return {
    stores: {},
    providers: { apple, google: googleSignIn(['web-client', 'ios-client'], `${origin}/auth/keys`) },
  };
}

function claimsOf(provider, changes) {
  const exp = Math.floor(Date.now() / 1000) + 3600;
  return { ...ISSUED[provider], sub: randomUUID(), exp, nonce: hashedNonce, ...changes };
}

async function proofOf(provider, changes, { key = providerKeys.privateKey, ...header } = {}) {
  const token = new SignJWT(claimsOf(provider, changes)).setProtectedHeader({ alg: 'RS256', kid: 'one', ...header });
  return { idToken: await token.sign(key), nonce };
}

describe('identity tokens', () => {
  const apple = { requests: [], status: 200 };
  const fake = express()
    .get('/auth/keys', (_request, response) => {
      response.json({ keys: [{ ...providerKeys.publicKey.export({ format: 'jwk' }), kid: 'one' }] });
    })
    .post(['/auth/token', '/auth/revoke'], urlencoded(), ({ path, body }, response) => {
      apple.requests.unshift({ path, ...body });
      response.status(apple.status).json({ refresh_token: `refresh for ${body.code}` });
    });
  const world = serverForTests({ adapters: async () => providersAt(await serveOnLoopback(fake)) });

  async function signedIn(provider, changes, authorizationCode) {
    const phone = world.device();
    await phone.signInWithProvider(provider, { ...(await proofOf(provider, changes)), authorizationCode });
    return { ...phone, ...(await phone.getAccount()) };
  }

  for (const provider of ['google', 'apple']) {
    it(`of ${provider} name an account by their subject, not their address`, async () => {
      const claims = { sub: randomUUID(), email: newEmail(), email_verified: true };
      const first = await signedIn(provider, claims);
      const later = await signedIn(provider, { ...claims, email: newEmail() });
      assert.deepEqual([later.userId, later.email, later.providers], [first.userId, claims.email, [provider]]);
    });

    const publicPem = Buffer.from(providerKeys.publicKey.export({ type: 'spki', format: 'pem' }));
    const bad = {
      forged: () => proofOf(provider, {}, { key: forgerKeys.privateKey }),
      'signed by an unknown key': () => proofOf(provider, {}, { key: forgerKeys.privateKey, kid: 'two' }),
      'signed with the public key as a secret': () => proofOf(provider, {}, { key: publicPem, alg: 'HS256' }),
      'of another algorithm': () => proofOf(provider, {}, { alg: 'PS256' }),
      unsigned: () => ({ idToken: new UnsecuredJWT(claimsOf(provider)).encode(), nonce }),
      expired: () => proofOf(provider, { exp: Math.floor(world.clock.now() / 1000) }),
      'without an expiry': () => proofOf(provider, { exp: undefined }),
      'for another app': () => proofOf(provider, { aud: 'app.other' }),
      'from another issuer': () => proofOf(provider, { iss: 'https://issuer.test' }),
      'without a subject': () => proofOf(provider, { sub: undefined }),
      'without a nonce': () => proofOf(provider, { nonce: undefined }),
      'replayed with the nonce read from them': async () => ({ ...(await proofOf(provider)), nonce: hashedNonce }),
      'made by the dev stand-in': () => newProof(provider),
    };
    for (const [fault, make] of Object.entries(bad)) {
      it(`of ${provider} are refused when ${fault}`, async () => {
        await refused(world.device().signInWithProvider(provider, await make()), 'provider_token_invalid');
      });
    }

    it(`of ${provider} are checked for a link too`, async () => {
      const mira = await world.signedUp();
      await refused(mira.link(provider, await bad.forged()), 'provider_token_invalid');
      assert.deepEqual((await mira.link(provider, await proofOf(provider))).providers, [provider]);
    });
  }

  it("may have Google's issuer without its scheme", async () => {
    assert.deepEqual((await signedIn('google', { iss: 'accounts.google.com' })).providers, ['google']);
  });

  it('give an address only when it is verified, by a flag that may be a string', async () => {
    const email = newEmail();
    for (const flag of ['false', false, undefined]) {
      assert.equal((await signedIn('apple', { email, email_verified: flag })).email, null);
    }
    assert.equal((await signedIn('apple', { email, email_verified: 'true' })).email, email);
  });

  it("have Apple's grant revoked when the account is deleted", async () => {
    const sub = randomUUID();
    await signedIn('apple', { sub }, 'first code');
    assert.equal(apple.requests[0].grant_type, 'authorization_code');
    await (await signedIn('apple', { sub })).deleteAccount();

    const { client_secret: secret, ...revocation } = apple.requests[0];
    const token = 'refresh for first code';
    assert.deepEqual(revocation, {
      path: '/auth/revoke',
      client_id: 'app.tintkeep',
      token,
      token_type_hint: 'refresh_token',
    });
    const expected = { issuer: 'TEAM', subject: 'app.tintkeep', audience: 'https://appleid.apple.com' };
    assert.equal((await jwtVerify(secret, publisherKeys.publicKey, expected)).protectedHeader.kid, 'KEY');
  });

  it("have Apple's grant revoked when it is unlinked", async () => {
    const mira = await world.signedUp();
    await mira.link('apple', { ...(await proofOf('apple')), authorizationCode: 'link code' });
    await mira.unlink('apple');
    assert.equal(apple.requests[0].token, 'refresh for link code');
  });

  it('sign in and delete even when Apple fails to exchange or revoke', async (t) => {
    const sub = randomUUID();
    await signedIn('apple', { sub }, 'good code');
    apple.status = 500;
    t.after(() => (apple.status = 200));
    const phone = await signedIn('apple', { sub }, 'lost code');
    await phone.deleteAccount();
    assert.equal(apple.requests[0].token, 'refresh for good code');
    await refused(phone.getAccount(), 'unauthorized');
  });
});

describe('a provider whose keys cannot be fetched', () => {
  const down = (_request, response) => response.writeHead(503).end();
  const world = serverForTests({ adapters: async () => providersAt(await serveOnLoopback(down)) });

  it('is reported as unavailable, and the token is not blamed', async () => {
    await refused(world.device().signInWithProvider('google', await proofOf('google')), 'provider_unavailable');
  });
});
