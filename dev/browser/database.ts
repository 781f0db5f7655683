import { BookUnavailableError, type SqlDriver } from '@/db/driver';
import { openSqlite } from '@/platform/sqlite';

/** Long enough for the page that a reload replaces to let go. */
const WAIT_MS = 1500;

let holdsLock = false;

function lockForLifeOfTab(): Promise<boolean> {
  return new Promise((resolve) => {
    const hold = (): Promise<never> => new Promise(() => resolve(true));
    navigator.locks.request('tintkeep.db', { signal: AbortSignal.timeout(WAIT_MS) }, hold).catch(() => resolve(false));
  });
}

/** A browser lets one tab have the database file. Asking for a lock first gives a second tab a reason and a retry. */
export async function openInOneTab(): Promise<SqlDriver> {
  holdsLock ||= await lockForLifeOfTab();
  if (!holdsLock) throw new BookUnavailableError('openElsewhere');
  return openSqlite();
}
