import { getTableName } from 'drizzle-orm';
import type { Pool } from 'pg';
import {
  type RateLimiterAbstract,
  RateLimiterMemory,
  RateLimiterPostgres,
  RateLimiterRes,
} from 'rate-limiter-flexible';
import type { ApiErrorCode } from '@/schemas/api/errors';
import { ApiError } from './apiError';
import { rateLimits } from './db/tables';
import { sha256 } from './sha256';

const MINUTE = 60;
const HOUR = 60 * MINUTE;

/** How many (`points`) within how many seconds (`duration`). A salon or a carrier shares one network address. */
export const RATE_LIMITS = {
  requestsPerNetwork: { points: 300, duration: 10 * MINUTE },
  wrongPromosPerNetwork: { points: 40, duration: HOUR },
  wrongPasswordsPerAccount: { points: 10, duration: 15 * MINUTE },
  wrongCodesPerAddress: { points: 30, duration: 24 * HOUR },
  mailsPerAddress: { points: 10, duration: HOUR },
  rechecksPerPurchase: { points: 10, duration: MINUTE },
  syncsPerAccount: { points: 5000, duration: 5 * MINUTE },
  photoRequestsPerAccount: { points: 5000, duration: 5 * MINUTE },
};
export type RateLimits = typeof RATE_LIMITS;

/** These guard no secret, and a shared count would add a commit to every push, pull and photo. */
const COUNTED_BY_INSTANCE: string[] = ['syncsPerAccount', 'photoRequestsPerAccount'] satisfies (keyof RateLimits)[];

const WRONG_GUESSES: ApiErrorCode[] = ['wrong_credentials', 'wrong_password', 'wrong_code', 'promo_invalid'];

export interface Limiter {
  spend(key: string): Promise<void>;
  refund(key: string): Promise<void>;
  /** Counts only wrong guesses. Each pays first and is refunded, so that many sent at once cannot outrun the count. */
  guard<T>(key: string, guess: () => Promise<T>): Promise<T>;
  forget(key: string): Promise<void>;
}
export type Limiters = Record<keyof RateLimits, Limiter>;

function createCounters(pool: Pool, name: string, limit: RateLimits[keyof RateLimits]): RateLimiterAbstract {
  if (COUNTED_BY_INSTANCE.includes(name)) return new RateLimiterMemory(limit);
  return new RateLimiterPostgres({
    ...limit,
    keyPrefix: name,
    storeClient: pool,
    storeType: 'pool',
    tableName: getTableName(rateLimits),
    tableCreated: true,
  });
}

function createLimiter(counters: RateLimiterAbstract): Limiter {
  async function spend(key: string): Promise<void> {
    await counters.consume(sha256(key)).catch((refusal: unknown) => {
      if (!(refusal instanceof RateLimiterRes)) throw refusal;
      throw new ApiError('rate_limited', { retryAfterSeconds: Math.ceil(refusal.msBeforeNext / 1000) });
    });
  }

  async function refund(key: string): Promise<void> {
    await counters.reward(sha256(key));
  }

  return {
    spend,
    refund,
    async guard(key, guess) {
      let wrong = false;
      try {
        await spend(key);
        return await guess();
      } catch (error) {
        wrong = error instanceof ApiError && WRONG_GUESSES.includes(error.code);
        throw error;
      } finally {
        if (!wrong) await refund(key);
      }
    },
    async forget(key) {
      await counters.delete(sha256(key));
    },
  };
}

export function createLimiters(pool: Pool, limits: RateLimits): Limiters {
  const named = Object.entries(limits).map(([name, limit]) => [name, createLimiter(createCounters(pool, name, limit))]);
  return Object.fromEntries(named) as Limiters;
}
