import path from 'node:path';
import { DrizzleQueryError, sql } from 'drizzle-orm';
import { drizzle, type NodePgDatabase, type NodePgQueryResultHKT } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import type { PgDatabase } from 'drizzle-orm/pg-core';
import { DatabaseError, Pool } from 'pg';
import type { Logger } from 'pino';
import { SettingError } from '../settings';

export type Database = NodePgDatabase & { $client: Pool };
/** The database, or a transaction on it. */
export type Queries = PgDatabase<NodePgQueryResultHKT>;

/** Connects and applies the migrations. */
export async function openDatabase(url: string, log: Logger): Promise<Database> {
  const pool = new Pool({ connectionString: url, connectionTimeoutMillis: 5_000 });
  // An error event that nobody hears ends the process, and a restart of PostgreSQL raises one per connection.
  pool.on('connect', (client) => client.on('error', (err) => log.warn({ err }, 'database connection lost')));
  pool.on('error', () => {});
  try {
    await applyMigrations(pool);
    return drizzle(pool);
  } catch (error) {
    await pool.end();
    throw SettingError.about('DATABASE_URL', error instanceof DrizzleQueryError ? error.cause : error);
  }
}

async function applyMigrations(pool: Pool): Promise<void> {
  const client = await pool.connect();
  try {
    // Instances that start together take turns. Closing the connection frees the lock.
    await client.query(`select pg_advisory_lock(hashtext('tintkeep migrations'))`);
    await migrate(drizzle(client), { migrationsFolder: path.join(__dirname, 'migrations') });
  } finally {
    client.release(true);
  }
}

/** Use this, not `db.transaction`, which never returns its connection to the pool when BEGIN fails. */
export async function transaction<T>(db: Database, work: (tx: Queries) => Promise<T>): Promise<T> {
  const client = await db.$client.connect();
  try {
    return await drizzle(client).transaction(work);
  } finally {
    client.release();
  }
}

/** Makes transactions take turns over something that has no row to lock. */
export async function takeTurns(tx: Queries, name: string): Promise<void> {
  await tx.execute(sql`select pg_advisory_xact_lock(hashtextextended(${name}, 0))`);
}

export function isDuplicate(error: unknown): boolean {
  return error instanceof Error && error.cause instanceof DatabaseError && error.cause.code === '23505';
}
