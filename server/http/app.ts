import cors from 'cors';
import { sql } from 'drizzle-orm';
import express, { type Express, json, type RequestHandler, type Router } from 'express';
import helmet from 'helmet';
import type { Logger } from 'pino';
import { API_LIMITS, PHOTO_KEY_HEADER } from '@/constants/api';
import { accountRoutes } from '../accounts/routes';
import { ApiError } from '../apiError';
import type { Context } from '../context';
import { deletionRoutes } from '../deletion/routes';
import { entitlementRoutes } from '../entitlements/routes';
import { mediaRoutes } from '../media/routes';
import { syncRoutes } from '../sync/routes';
import { limitNetwork } from './caller';
import { onFailure } from './failures';

/** The route's pattern is logged, never the address as sent, which may hold anything. */
function logRequests(log: Logger): RequestHandler {
  return (request, response, next) => {
    const started = performance.now();
    response.on('close', () => {
      const status = response.headersSent ? response.statusCode : null;
      const ms = Math.round(performance.now() - started);
      log.info({ method: request.method, route: request.route?.path, status, ms }, 'request');
    });
    next();
  };
}

export function createApp(context: Context, trustedProxies: number, routes?: Router): Express {
  const app = express().set('trust proxy', trustedProxies).disable('etag');

  // Any origin may call: a browser attaches no bearer token by itself, and there are no cookies.
  app.use(logRequests(context.log), helmet(), cors({ maxAge: 7200, exposedHeaders: PHOTO_KEY_HEADER }));
  app.use((_request, response, next) => {
    response.set('Cache-Control', 'no-store');
    next();
  });

  app.get('/health', async (_request, response) => {
    await context.db.execute(sql`select 1`).then(
      () => response.json({ status: 'ok' }),
      () => response.status(503).json({ status: 'database_unavailable' })
    );
  });

  app.post(['/auth/*rest', '/entitlements/*rest'], limitNetwork(context), json({ limit: API_LIMITS.jsonBytes }));
  app.use(syncRoutes(context));
  app.use(accountRoutes(context), entitlementRoutes(context), mediaRoutes(context), deletionRoutes(context));
  if (routes) app.use(routes);

  app.use(() => {
    throw new ApiError('not_found');
  });
  app.use(onFailure(context.log, (reply, _request, response) => response.json(reply)));
  return app;
}
