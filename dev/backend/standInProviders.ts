import { z } from 'zod';
import { accountEmail, provider, type Provider, type ProviderProof } from '@/schemas/api/accounts';
import { pack, unpack } from './packing';

const identity = z.object({ provider, subject: z.string().regex(/^[ -~]{1,255}$/), email: accountEmail.nullable() });
export type StandInIdentity = z.infer<typeof identity>;

/** What a stand-in for Google's or Apple's sign-in sheet answers. Only the dev backends accept it. */
export function standInProof(who: StandInIdentity): ProviderProof {
  return { idToken: pack(who), nonce: 'stand-in-sign-in-nonce' };
}

export function readStandInProof(from: Provider, { idToken }: ProviderProof): StandInIdentity | undefined {
  const who = unpack(identity, idToken);
  return who?.provider === from ? who : undefined;
}
