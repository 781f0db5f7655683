import { eq, sql } from 'drizzle-orm';
import type { Queries } from '../db/database';
import { accounts } from '../db/tables';
import { announcement } from './changeFeed';

/** Makes every cursor stale, or one account's, so that devices send again what a restore lost. Counts the accounts. */
export async function renewEpochs(db: Queries, accountId?: string): Promise<number> {
  const { rowCount } = await db
    .update(accounts)
    .set({ syncEpoch: sql`default` })
    .where(accountId === undefined ? undefined : eq(accounts.id, accountId));
  await db.execute(sql`select ${announcement(accountId)}`);
  return rowCount ?? 0;
}
