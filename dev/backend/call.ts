import type { z } from 'zod';
import { type ApiErrorCode, refusalOf } from '@/schemas/api/errors';
import { BackendError, type Credentials } from '@/services/ports/backendApi';
import type { MemoryAccount, MemoryState } from './state';

/** What one call to the in-memory backend works with. */
export interface Call extends Credentials {
  state: MemoryState;
  now: Date;
  photoQuotaBytes: number;
  recordQuotaBytes: number;
}

export function refuse(code: ApiErrorCode): never {
  throw new BackendError(code);
}

export function checked<T>(schema: z.ZodType<T>, input: unknown): T {
  const result = schema.safeParse(input);
  return result.success ? result.data : refuse(refusalOf(result.error));
}

export function signedIn({ state, token }: Call): MemoryAccount {
  return state.accounts.find(({ tokens }) => token && tokens.includes(token)) ?? refuse('unauthorized');
}

export function ownerOf({ state }: Call, address: string): MemoryAccount | undefined {
  return state.accounts.find(({ email }) => email === address);
}
