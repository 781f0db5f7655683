import { lockBearer } from '../accounts/tokens';
import { type Database, type Queries, takeTurns, transaction } from '../db/database';
import type { Holder } from './entitlementRows';

/** Changes a holder's entitlements, one request at a time. */
export function asHolder<T>(db: Database, holder: Holder, work: (tx: Queries) => Promise<T>): Promise<T> {
  return transaction(db, async (tx) => {
    if (holder.accountId === undefined) await takeTurns(tx, `install ${holder.installHash}`);
    else await lockBearer(tx, holder);
    return work(tx);
  });
}
