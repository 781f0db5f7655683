import { setTimeout as sleep } from 'node:timers/promises';
import { type SQL, sql } from 'drizzle-orm';
import { Client, type ClientConfig } from 'pg';
import type { Logger } from 'pino';
import type { WaitingRoom } from './waitingRoom';

const CHANNEL = 'tintkeep_changes';
const HEARTBEAT_MS = 5_000;
const RECONNECT_MS = 500;

/** An expression that, at commit, wakes the account's long polls on every instance. Without an account, all of them. */
export function announcement(accountId = ''): SQL {
  return sql`pg_notify(${CHANNEL}, ${accountId})`;
}

/** Passes announcements on to the waiting room until `stop`, over a connection of its own. */
export async function followChanges(
  connection: ClientConfig,
  waiting: WaitingRoom,
  log: Logger,
  stop: AbortSignal
): Promise<void> {
  while (!stop.aborted) {
    const lost = new AbortController();
    const hangUp = (reason: unknown): void => lost.abort(reason);
    const client = new Client({ ...connection, query_timeout: HEARTBEAT_MS })
      .on('error', hangUp)
      .on('notification', (note) => waiting.wake(note.payload));
    stop.addEventListener('abort', hangUp);
    try {
      await client.connect();
      await client.query(`listen ${CHANNEL}`);
      // Whatever was announced while nobody listened is gone.
      waiting.wake();
      for (;;) {
        // A connection that only listens never learns that its server has vanished.
        await sleep(HEARTBEAT_MS, undefined, { signal: lost.signal });
        await client.query(`listen ${CHANNEL}`);
      }
    } catch (err) {
      if (!stop.aborted) log.warn({ err }, 'not listening for changes');
    }
    stop.removeEventListener('abort', hangUp);
    await client.end();
    if (!stop.aborted) await sleep(RECONNECT_MS);
  }
}
