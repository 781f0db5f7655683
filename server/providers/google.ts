import { type IdentityProvider, idTokenVerifier } from './identityProvider';

const ISSUERS = ['https://accounts.google.com', 'accounts.google.com'];
const KEYS_URL = 'https://www.googleapis.com/oauth2/v3/certs';

export function googleSignIn(clientIds: string[], keysUrl = KEYS_URL): IdentityProvider {
  return { verify: idTokenVerifier(keysUrl, { issuer: ISSUERS, audience: clientIds }) };
}
