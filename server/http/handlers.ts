import type { Request, RequestHandler } from 'express';
import type { Bearer } from '../accounts/tokens';
import type { Context } from '../context';
import { bearerOf } from './caller';

export type Handle = (request: Request) => Promise<object | void>;
export type BearerHandle = (bearer: Bearer, request: Request) => Promise<object | void>;

/** Answers with the result as JSON, or with 204 when there is none. */
export function answer(handle: Handle): RequestHandler {
  return async (request, response) => {
    const result = await handle(request);
    if (result) response.json(result);
    else response.status(204).end();
  };
}

export function answerBearer(context: Context, handle: BearerHandle): RequestHandler {
  return answer(async (request) => handle(await bearerOf(context, request), request));
}
