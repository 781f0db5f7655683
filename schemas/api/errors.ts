import { z } from 'zod';

/**
 * Every code that the server refuses with, and its HTTP status. The app translates the codes, so they never change.
 * Only a token that is no longer good earns a 401, because the app signs out on it.
 */
export const API_ERROR_STATUS = {
  invalid_request: 400,
  invalid_email: 400,
  invalid_password: 400,
  unauthorized: 401,
  account_deleted: 401,
  wrong_credentials: 403,
  wrong_password: 403,
  wrong_code: 403,
  email_taken: 409,
  email_unconfirmed: 403,
  nothing_to_confirm: 409,
  password_required: 409,
  provider_token_invalid: 403,
  provider_taken: 409,
  provider_already_linked: 409,
  link_required: 409,
  last_sign_in_method: 409,
  promo_invalid: 400,
  promo_used: 409,
  promo_expired: 410,
  receipt_invalid: 400,
  receipt_expired: 410,
  purchase_pending: 409,
  pro_required: 403,
  stale_cursor: 409,
  not_an_image: 415,
  too_large: 413,
  over_quota: 409,
  not_found: 404,
  not_configured: 422,
  rate_limited: 429,
  mail_unavailable: 503,
  provider_unavailable: 503,
  store_unavailable: 503,
  server_error: 500,
} as const;

export type ApiErrorCode = keyof typeof API_ERROR_STATUS;
export const API_ERROR_CODES = Object.keys(API_ERROR_STATUS) as ApiErrorCode[];
const errorCode = z.enum(API_ERROR_CODES);

/** A code from a newer server reads as `server_error`. */
export const errorReply = z.object({
  error: z.string().pipe(errorCode.catch('server_error')),
  retryAfterSeconds: z.number().optional(),
});
export type ErrorReply = z.infer<typeof errorReply>;

/** Marks a rule of a request schema with the code that breaking it earns. */
export function refusedAs(code: ApiErrorCode): { error: ApiErrorCode; abort: true } {
  return { error: code, abort: true };
}

export function refusalOf(error: z.ZodError): ApiErrorCode {
  return errorCode.catch('invalid_request').parse(error.issues[0]?.message);
}
