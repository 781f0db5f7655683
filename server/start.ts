import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { format } from 'node:url';
import type { Router } from 'express';
import type { Logger } from 'pino';
import { API_TIMEOUT_MS } from '@/constants/api';
import { MEGABYTE } from '@/constants/limits';
import type { Adapters, Context } from './context';
import { connectionTo, openDatabase } from './db/database';
import { createApp } from './http/app';
import { createLimiters, RATE_LIMITS, type RateLimits } from './rateLimits';
import { type ServerSettings, SettingError } from './settings';
import { followChanges } from './sync/changeFeed';
import { keepPurging } from './sync/purge';
import { createWaitingRoom } from './sync/waitingRoom';

interface StartOptions {
  settings: ServerSettings;
  adapters: Adapters;
  log: Logger;
  rateLimits?: Partial<RateLimits>;
  /** Routes of the entry point's own, served beside the API. */
  routes?: (context: Context) => Promise<Router>;
}

export interface RunningServer {
  url: string;
  context: Context;
  /** Takes no more requests, answers the long polls, lets the rest finish, and closes the database. */
  stop(): Promise<void>;
}

export async function startServer({
  settings,
  adapters,
  log,
  rateLimits,
  routes,
}: StartOptions): Promise<RunningServer> {
  const db = await openDatabase(settings.DATABASE_URL, log);
  const limits = createLimiters(db.$client, { ...RATE_LIMITS, ...rateLimits });
  const photoQuotaBytes = settings.PHOTO_QUOTA_MB * MEGABYTE;
  const recordQuotaBytes = settings.RECORD_QUOTA_MB * MEGABYTE;
  const context = { ...adapters, db, limits, log, photoQuotaBytes, recordQuotaBytes, waiting: createWaitingRoom() };
  const server = createServer(createApp(context, settings.TRUSTED_PROXIES, await routes?.(context)));

  try {
    await once(server.listen(settings.PORT, settings.HOST), 'listening');
  } catch (error) {
    await db.$client.end();
    throw SettingError.about('HOST or PORT', error);
  }
  const { address, port } = server.address() as AddressInfo;
  const url = format({ protocol: 'http', hostname: address, port });
  log.info({ url, providers: namesIn(adapters.providers), stores: namesIn(adapters.stores) }, 'listening');

  const running = new AbortController();
  const background = Promise.all([
    followChanges(connectionTo(settings.DATABASE_URL), context.waiting, log, running.signal),
    keepPurging(context, running.signal),
  ]);

  async function stop(): Promise<void> {
    running.abort();
    context.waiting.close();
    // close() ends only the connections that are idle at that moment; the rest would linger for their keep-alive.
    const sweep = setInterval(() => server.closeIdleConnections(), 50);
    const deadline = setTimeout(() => server.closeAllConnections(), API_TIMEOUT_MS.request);
    await once(server.close(), 'close');
    clearInterval(sweep);
    clearTimeout(deadline);
    await background;
    await db.$client.end();
    log.info('stopped');
  }

  let stopping: Promise<void> | undefined;
  return { url, context, stop: () => (stopping ??= stop()) };
}

function namesIn(adapters: object): string[] {
  return Object.entries(adapters).flatMap(([name, adapter]) => (adapter ? name : []));
}
