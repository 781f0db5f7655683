import type { ErrorRequestHandler, Request, Response } from 'express';
import type { Logger } from 'pino';
import { API_ERROR_STATUS, type ErrorReply } from '@/schemas/api/errors';
import { ApiError } from '../apiError';

function replyFor(error: unknown): ErrorReply {
  if (error instanceof ApiError) return { error: error.code, retryAfterSeconds: error.retryAfterSeconds };
  // Express and its body parsers mark what they could not read with a status.
  const { status = 500 } = error as { status?: number };
  if (status === 413) return { error: 'too_large' };
  return { error: status < 500 ? 'invalid_request' : 'server_error' };
}

/** Sets a failure's status, logs those that are not the caller's doing, and leaves the body to `answer`. */
export function onFailure(
  log: Logger,
  answer: (reply: ErrorReply, request: Request, response: Response) => void
): ErrorRequestHandler {
  return (err: unknown, request, response, _next) => {
    const reply = replyFor(err);
    const status = API_ERROR_STATUS[reply.error];
    if (status >= 500) log.error({ err }, 'request failed');
    if (reply.retryAfterSeconds) response.set('Retry-After', String(reply.retryAfterSeconds));
    answer(reply, request, response.status(status));
  };
}
