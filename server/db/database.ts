import path from 'node:path';
import { DrizzleQueryError, sql } from 'drizzle-orm';
import { drizzle, type NodePgDatabase, type NodePgQueryResultHKT } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import type { PgDatabase } from 'drizzle-orm/pg-core';
import { Client, type ClientConfig, DatabaseError, Pool } from 'pg';
import type { Logger } from 'pino';
import { API_TIMEOUT_MS } from '@/constants/api';
import { SettingError } from '../settings';

export type Database = NodePgDatabase & { $client: Pool };
/** The database, or a transaction on it. */
export type Queries = PgDatabase<NodePgQueryResultHKT>;

export function connectionTo(url: string): ClientConfig {
  return { connectionString: url, connectionTimeoutMillis: 5_000 };
}

/** Connects and applies the migrations. */
export async function openDatabase(url: string, log: Logger): Promise<Database> {
  const connection = connectionTo(url);
  // An error event that nobody hears ends the process, and a restart of PostgreSQL raises one per connection.
  const noteLoss = (err: Error): void => log.warn({ err }, 'database connection lost');
  try {
    await applyMigrations(new Client(connection).on('error', noteLoss));
  } catch (error) {
    throw SettingError.about('DATABASE_URL', error instanceof DrizzleQueryError ? error.cause : error);
  }

  // A failover can leave connections open but silent. Without a time limit they would fill the pool.
  const pool = new Pool({ ...connection, query_timeout: API_TIMEOUT_MS.request });
  pool.on('connect', (client) => client.on('error', noteLoss));
  pool.on('error', () => {});
  return drizzle(pool);
}

/** On a connection of their own, because they may take longer than a query of the pool is given. */
async function applyMigrations(client: Client): Promise<void> {
  await client.connect();
  try {
    // Instances that start together take turns. Closing the connection frees the lock.
    await client.query(`select pg_advisory_lock(hashtext('tintkeep migrations'))`);
    await migrate(drizzle(client), { migrationsFolder: path.join(__dirname, 'migrations') });
  } finally {
    await client.end();
  }
}

/** Use this, not `db.transaction`, which never returns its connection to the pool when BEGIN fails. */
export async function transaction<T>(db: Database, work: (tx: Queries) => Promise<T>): Promise<T> {
  const client = await db.$client.connect();
  let discard = false;
  try {
    return await drizzle(client).transaction(work);
  } catch (error) {
    // The query that failed may be the rollback, which leaves the transaction open.
    discard = error instanceof DrizzleQueryError;
    throw error;
  } finally {
    client.release(discard);
  }
}

/** Makes transactions take turns over something that has no row to lock. */
export async function takeTurns(tx: Queries, name: string): Promise<void> {
  await tx.execute(sql`select pg_advisory_xact_lock(hashtextextended(${name}, 0))`);
}

export function isDuplicate(error: unknown): boolean {
  return error instanceof Error && error.cause instanceof DatabaseError && error.cause.code === '23505';
}
