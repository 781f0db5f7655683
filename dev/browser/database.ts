import { BookUnavailableError, type SqlDriver } from '@/db/driver';
import { openSqlite } from '@/platform/sqlite';

/** Long enough for the page that a reload replaces to let go. */
const WAIT_MS = 1500;

function request(options: LockOptions): Promise<boolean> {
  return new Promise((resolve) => {
    const hold = (lock: Lock | null): unknown => (lock ? new Promise(() => resolve(true)) : resolve(false));
    navigator.locks.request('tintkeep.db', options, hold).catch(() => resolve(false));
  });
}

/** On a busy machine the wait can run out with the lock free, so the last word is had without a clock. */
async function lockForLifeOfTab(): Promise<boolean> {
  return (await request({ signal: AbortSignal.timeout(WAIT_MS) })) || request({ ifAvailable: true });
}

let locking: Promise<boolean> | undefined = lockForLifeOfTab();

/** A browser lets one tab have the database file. Asking for a lock first gives a second tab a reason and a retry. */
export async function openInOneTab(): Promise<SqlDriver> {
  if (await (locking ??= lockForLifeOfTab())) return openSqlite();
  locking = undefined;
  throw new BookUnavailableError('openElsewhere');
}
