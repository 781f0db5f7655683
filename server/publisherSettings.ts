import { createPrivateKey, X509Certificate } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { auth } from '@googleapis/androidpublisher';
import { z } from 'zod';
import type { Adapters } from './context';
import { appleSignIn } from './providers/apple';
import { googleSignIn } from './providers/google';
import { type Environment, must, readSettings, wholeNumber } from './settings';
import { appStore } from './stores/appStore';
import { googlePlay } from './stores/googlePlay';

function list(of: string): z.ZodType<string[], string> {
  const rule = must(`${of}, separated by commas`);
  return z
    .string(rule)
    .transform((text) => text.split(/\s*,\s*/).filter(Boolean))
    .pipe(z.array(z.string()).min(1, rule));
}

function file<T>(holding: string, read: (content: Buffer) => T): z.ZodType<T, string> {
  return z.string(must(`the path of ${holding}`)).transform((path, context) => {
    try {
      return read(readFileSync(path));
    } catch {
      context.addIssue(`names a file that cannot be read as ${holding}`);
      return z.NEVER;
    }
  });
}

const appleKey = file('a .p8 key', (pem) => createPrivateKey(pem).export({ type: 'pkcs8', format: 'pem' }).toString());
const keyId = z.string(must('the id of the key'));
const APPLE_BUNDLE_ID = z.string(must("the app's bundle id"));
const PRO_PRODUCT_IDS = list('the product ids that grant Pro');
const serviceAccount = z.object({ client_email: z.string(), private_key: z.string().refine(createPrivateKey) });

const googleSignInSettings = z.object({ GOOGLE_CLIENT_IDS: list("the app's OAuth client ids") });
const appleSignInSettings = z.object({
  APPLE_BUNDLE_ID,
  APPLE_SIGN_IN_TEAM_ID: z.string(must("the developer team's id")),
  APPLE_SIGN_IN_KEY_ID: keyId,
  APPLE_SIGN_IN_KEY_FILE: appleKey,
});
const appStoreSettings = z.object({
  APPLE_BUNDLE_ID,
  PRO_PRODUCT_IDS,
  APP_STORE_APP_ID: wholeNumber(1, Number.MAX_SAFE_INTEGER),
  APP_STORE_ISSUER_ID: z.string(must('the issuer id of the key')),
  APP_STORE_KEY_ID: keyId,
  APP_STORE_KEY_FILE: appleKey,
  APP_STORE_ROOT_CERT_FILES: list("the paths of Apple's root certificates").pipe(
    z.array(file('a certificate', (content) => new X509Certificate(content).raw))
  ),
});
const googlePlaySettings = z.object({
  PRO_PRODUCT_IDS,
  GOOGLE_PLAY_PACKAGE: z.string(must("the app's package name")),
  GOOGLE_PLAY_KEY_FILE: file("a service account's JSON key", (json) => serviceAccount.parse(JSON.parse(`${json}`))),
});

/** The providers and stores that the publisher has set up. One setting of a service asks for the rest of them. */
export function publisherAdapters(environment: Environment): Pick<Adapters, 'providers' | 'stores'> {
  function ifSet<S extends z.ZodObject, T>(prefix: string, schema: S, build: (set: z.infer<S>) => T): T | undefined {
    const wanted = Object.keys(schema.shape).some((name) => name.startsWith(prefix) && environment[name]?.trim());
    return wanted ? build(readSettings(schema, environment)) : undefined;
  }

  return {
    providers: {
      google: ifSet('GOOGLE_', googleSignInSettings, (set) => googleSignIn(set.GOOGLE_CLIENT_IDS)),
      apple: ifSet('APPLE_SIGN_IN_', appleSignInSettings, (set) =>
        appleSignIn({
          bundleId: set.APPLE_BUNDLE_ID,
          teamId: set.APPLE_SIGN_IN_TEAM_ID,
          keyId: set.APPLE_SIGN_IN_KEY_ID,
          privateKey: set.APPLE_SIGN_IN_KEY_FILE,
        })
      ),
    },
    stores: {
      apple: ifSet('APP_STORE_', appStoreSettings, (set) =>
        appStore({
          bundleId: set.APPLE_BUNDLE_ID,
          productIds: set.PRO_PRODUCT_IDS,
          appId: set.APP_STORE_APP_ID,
          issuerId: set.APP_STORE_ISSUER_ID,
          keyId: set.APP_STORE_KEY_ID,
          privateKey: set.APP_STORE_KEY_FILE,
          rootCertificates: set.APP_STORE_ROOT_CERT_FILES,
        })
      ),
      google: ifSet('GOOGLE_PLAY_', googlePlaySettings, (set) =>
        googlePlay({
          packageName: set.GOOGLE_PLAY_PACKAGE,
          productIds: set.PRO_PRODUCT_IDS,
          auth: new auth.JWT({
            email: set.GOOGLE_PLAY_KEY_FILE.client_email,
            key: set.GOOGLE_PLAY_KEY_FILE.private_key,
            scopes: 'https://www.googleapis.com/auth/androidpublisher',
          }),
        })
      ),
    },
  };
}
