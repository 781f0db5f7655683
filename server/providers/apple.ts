import { createPrivateKey } from 'node:crypto';
import { SignJWT } from 'jose';
import { z } from 'zod';
import { API_TIMEOUT_MS } from '@/constants/api';
import { type IdentityProvider, idTokenVerifier } from './identityProvider';

const APPLE_ID = 'https://appleid.apple.com';
const tokenReply = z.object({ refresh_token: z.string() });

interface AppleSignInOptions {
  bundleId: string;
  teamId: string;
  keyId: string;
  privateKey: string;
}

export function appleSignIn(
  { bundleId, teamId, keyId, privateKey }: AppleSignInOptions,
  origin = APPLE_ID
): IdentityProvider {
  const key = createPrivateKey(privateKey);

  async function post(path: string, fields: Record<string, string>): Promise<string> {
    const secret = await new SignJWT({ iss: teamId, sub: bundleId, aud: APPLE_ID })
      .setProtectedHeader({ alg: 'ES256', kid: keyId })
      .setIssuedAt()
      .setExpirationTime('5m')
      .sign(key);
    const response = await fetch(origin + path, {
      method: 'POST',
      body: new URLSearchParams({ ...fields, client_id: bundleId, client_secret: secret }),
      signal: AbortSignal.timeout(API_TIMEOUT_MS.outsideService),
    });
    const body = await response.text();
    if (!response.ok) throw Object.assign(new Error(`Apple refused ${path}`), { status: response.status });
    return body;
  }

  return {
    verify: idTokenVerifier(`${origin}/auth/keys`, { issuer: [APPLE_ID], audience: [bundleId] }),
    grants: {
      async exchange(code) {
        const reply = await post('/auth/token', { grant_type: 'authorization_code', code });
        return tokenReply.parse(JSON.parse(reply)).refresh_token;
      },
      async revoke(token) {
        await post('/auth/revoke', { token, token_type_hint: 'refresh_token' });
      },
    },
  };
}
