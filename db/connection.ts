import { drizzle, type SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';
import { inTurns } from '@/helpers/inTurns';
import type { SqlDriver } from './driver';

export type Db = Pick<SqliteRemoteDatabase, 'select' | 'insert' | 'update' | 'delete' | '$count'>;
export type Work<Result> = (db: Db) => Promise<Result>;

interface Connection {
  /** Runs work with the connection to itself, so it sees no write half done. */
  alone<Result>(work: Work<Result>): Promise<Result>;
  transaction<Result>(work: Work<Result>): Promise<Result>;
  /** Whether work is queued behind what is running. */
  isWaitedFor(): boolean;
}

export async function inTransaction<Result>(driver: SqlDriver, work: () => Promise<Result>): Promise<Result> {
  await driver.execute('begin immediate');
  try {
    const result = await work();
    await driver.execute('commit');
    return result;
  } catch (error) {
    // SQLite rolls back by itself on a full disk, and "no transaction is active" would hide that cause.
    await driver.execute('rollback').catch(() => undefined);
    throw error;
  }
}

/** There is one connection, so all work takes turns: otherwise one caller's rollback would erase another's write. */
export function connect(driver: SqlDriver): Connection {
  const db = drizzle(async (statement, params, method) => {
    const rows = await driver.query(statement, params);
    return { rows: method === 'get' ? (rows[0] as unknown[]) : rows };
  });
  const inTurn = inTurns();
  let waiting = 0;
  const alone: Connection['alone'] = (work) => {
    waiting += 1;
    return inTurn(() => {
      waiting -= 1;
      return work(db);
    });
  };
  return {
    alone,
    isWaitedFor: () => waiting > 0,
    transaction: (work) => alone(() => inTransaction(driver, () => work(db))),
  };
}
