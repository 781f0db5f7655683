import { BookUnavailableError, type SqlDriver } from '@/db/driver';
import { openSqlite } from '@/platform/sqlite';

/** Long enough for the page that a reload replaces to let go. */
const WAIT_MS = 1500;

function lockForLifeOfTab(): Promise<boolean> {
  const wait = new AbortController();
  // On a busy machine the time can run out as the lock is being granted, so only a request that is queued gives up.
  setTimeout(async () => (await navigator.locks.query()).pending?.length && wait.abort(), WAIT_MS);
  return new Promise((resolve) => {
    const hold = (): Promise<never> => new Promise(() => resolve(true));
    navigator.locks.request('tintkeep.db', { signal: wait.signal }, hold).catch(() => resolve(false));
  });
}

let locking: Promise<boolean> | undefined = lockForLifeOfTab();

/** A browser lets one tab have the database file. Asking for a lock first gives a second tab a reason and a retry. */
export async function openInOneTab(): Promise<SqlDriver> {
  if (await (locking ??= lockForLifeOfTab())) return openSqlite();
  locking = undefined;
  throw new BookUnavailableError('openElsewhere');
}
