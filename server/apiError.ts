import type { z } from 'zod';
import { type ApiErrorCode, refusalOf } from '@/schemas/api/errors';

export class ApiError extends Error {
  override readonly name = 'ApiError';
  readonly retryAfterSeconds?: number;

  constructor(
    readonly code: ApiErrorCode,
    options: ErrorOptions & { retryAfterSeconds?: number } = {}
  ) {
    super(code, options);
    this.retryAfterSeconds = options.retryAfterSeconds;
  }
}

export function parse<T>(schema: z.ZodType<T>, input: unknown): T {
  const result = schema.safeParse(input);
  if (!result.success) throw new ApiError(refusalOf(result.error));
  return result.data;
}
