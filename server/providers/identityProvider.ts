import { createRemoteJWKSet, errors, jwtVerify, type JWTVerifyGetKey } from 'jose';
import { z } from 'zod';
import { accountEmail, type ProviderProof } from '@/schemas/api/accounts';
import { ApiError } from '../apiError';
import { sha256 } from '../sha256';

export interface Identity {
  subject: string;
  /** Only an address that the provider has verified. */
  email: string | null;
}

export interface IdentityProvider {
  /** Refuses with `provider_token_invalid`. */
  verify(proof: ProviderProof, now: Date): Promise<Identity>;
  /** For a provider that must be told when its user leaves. */
  grants?: {
    exchange(authorizationCode: string): Promise<string>;
    revoke(refreshToken: string): Promise<void>;
  };
}

/** Apple sends the flag as a string. */
const verifiedAddress = z.object({ email: accountEmail, email_verified: z.literal([true, 'true']) });

export function idTokenVerifier(
  keysUrl: string,
  expected: { issuer: string[]; audience: string[] }
): IdentityProvider['verify'] {
  const keys = createRemoteJWKSet(new URL(keysUrl));
  const keyFor: JWTVerifyGetKey = (header, token) =>
    keys(header, token).catch((cause: unknown) => {
      const unknownKey = cause instanceof errors.JWKSNoMatchingKey || cause instanceof errors.JWKSMultipleMatchingKeys;
      throw unknownKey ? cause : new ApiError('provider_unavailable', { cause });
    });

  return async ({ idToken, nonce }, currentDate) => {
    const rules = { ...expected, algorithms: ['RS256'], requiredClaims: ['exp'], currentDate };
    const { payload } = await jwtVerify(idToken, keyFor, rules).catch((cause: unknown) => {
      throw cause instanceof ApiError ? cause : new ApiError('provider_token_invalid', { cause });
    });
    if (!payload.sub || payload.nonce !== sha256(nonce)) throw new ApiError('provider_token_invalid');
    return { subject: payload.sub, email: verifiedAddress.safeParse(payload).data?.email ?? null };
  };
}
