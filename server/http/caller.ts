import type { Request, RequestHandler } from 'express';
import * as ipaddr from 'ipaddr.js';
import { INSTALL_SECRET_HEADER } from '@/constants/api';
import { installSecret } from '@/schemas/api/entitlements';
import { type Bearer, findBearer } from '../accounts/tokens';
import { ApiError, parse } from '../apiError';
import type { Context } from '../context';
import { sha256 } from '../sha256';
import { DEFAULT_LANGUAGE, LANGUAGES } from '../texts';

export function tokenOf(request: Request): string {
  const [, token] = /^Bearer +(\S+)$/i.exec(request.get('Authorization') ?? '') ?? [];
  if (!token) throw new ApiError('unauthorized');
  return token;
}

export function tokenHashOf(request: Request): string {
  return sha256(tokenOf(request));
}

export async function bearerOf({ db }: Context, request: Request): Promise<Bearer> {
  return findBearer(db, tokenHashOf(request));
}

export function installHashOf(request: Request): string | undefined {
  const secret = parse(installSecret.optional(), request.get(INSTALL_SECRET_HEADER));
  return secret && sha256(secret);
}

export function languageOf(request: Request): string {
  return request.acceptsLanguages(LANGUAGES) || DEFAULT_LANGUAGE;
}

/** An IPv4 address, or the /64 of an IPv6 one, all of which a single subscriber holds. */
export function networkOf({ ip = '' }: Request): string {
  if (!ipaddr.isValid(ip)) return 'unknown';
  const address = ipaddr.process(ip);
  return address instanceof ipaddr.IPv6 ? address.parts.slice(0, 4).join(':') : address.toString();
}

export function limitNetwork({ limits }: Context): RequestHandler {
  return async (request, _response, next) => {
    await limits.requestsPerNetwork.spend(networkOf(request));
    next();
  };
}
