import pTimeout from 'p-timeout';
import { API_TIMEOUT_MS } from '@/constants/api';
import type { ApiErrorCode } from '@/schemas/api/errors';
import { ApiError } from './apiError';

/** Waits for mail, a store or a provider. An adapter refuses with an ApiError; any other failure is an outage. */
export async function answerOf<T>(call: Promise<T>, outage: ApiErrorCode): Promise<T> {
  try {
    return await pTimeout(call, { milliseconds: API_TIMEOUT_MS.outsideService });
  } catch (cause) {
    throw cause instanceof ApiError ? cause : new ApiError(outage, { cause });
  }
}

export function configured<T>(adapter: T | undefined): T {
  if (!adapter) throw new ApiError('not_configured');
  return adapter;
}
