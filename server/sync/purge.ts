import { setTimeout as sleep } from 'node:timers/promises';
import { sql } from 'drizzle-orm';
import { PURGE_AFTER_DAYS } from '@/constants/limits';
import { EARLIER_VERSIONS } from '@/constants/sync';
import { daysAfter } from '@/helpers/calendarDay';
import { lockAccount } from '../accounts/accountRows';
import type { Context } from '../context';
import { type Database, transaction } from '../db/database';
import { records } from '../db/tables';
import { dropErasedPhotos } from '../media/clientPhotos';
import { recountBytes } from './recordRows';

const EVERY_MS = 3_600_000;

/** An earlier version was never deleted, and a stub has to say when it was. */
const ERASE = sql`update ${records} set data = null, client_id = null, deleted_at = coalesce(deleted_at, updated_at)`;

const VERSION_OF_STUB = sql`"table" = ${EARLIER_VERSIONS} and (
  select original.data is null from ${records} original
  where original.account_id = ${records}.account_id
    and original."table" = split_part(${records}.id, ':', 1)
    and original.id = substring(${records}.id from '^[^:]+:(.+):[^:]+$')
)`;

/** Turns what was deleted long enough ago into stubs, and counts them. No cursor moves: devices purge their own copies. */
export async function purgeRecords(db: Database, now: Date, stop?: AbortSignal): Promise<number> {
  const old = sql`data is not null and received_at <= ${daysAfter(now, -PURGE_AFTER_DAYS)}`;
  const { rows: owners } = await db.execute<{ id: string }>(sql`
    select distinct account_id as id from ${records} where ${old} and (deleted_at is not null or ${VERSION_OF_STUB})`);

  let erased = 0;
  for (const { id } of owners) {
    if (stop?.aborted) break;
    erased += await transaction(db, async (tx) => {
      // Takes turns with the account's pushes, and with other instances.
      await lockAccount(tx, id);
      const deleted = await tx.execute(sql`
        ${ERASE} where account_id = ${id} and ${old} and deleted_at is not null and ("table" <> 'clients' or id not in (
          select distinct client_id from ${records}
          where account_id = ${id} and deleted_at is null and client_id is not null
        ))`);
      const versions = await tx.execute(sql`${ERASE} where account_id = ${id} and ${old} and ${VERSION_OF_STUB}`);
      await dropErasedPhotos(tx, id);
      const count = (deleted.rowCount ?? 0) + (versions.rowCount ?? 0);
      if (count > 0) await recountBytes(tx, id);
      return count;
    });
  }
  return erased;
}

/** Purges now and then every hour, until `stop`. */
export async function keepPurging({ db, now, log }: Context, stop: AbortSignal): Promise<void> {
  while (!stop.aborted) {
    try {
      const erased = await purgeRecords(db, now(), stop);
      if (erased > 0) log.info({ erased }, 'purged');
    } catch (err) {
      log.error({ err }, 'purge failed');
    }
    await sleep(EVERY_MS, undefined, { signal: stop }).catch(() => {});
  }
}
