import { and, eq, exists, isNotNull, isNull, lte, not, or, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { alias } from 'drizzle-orm/sqlite-core';
import { PURGE_AFTER_DAYS } from '@/constants/limits';
import { EARLIER_VERSIONS } from '@/constants/sync';
import { daysAfter } from '@/helpers/calendarDay';
import type { Db } from './connection';
import { readDeviceValue } from './deviceValues';
import { columnsOf, hasLiveRecords, liveIn } from './rows';
import { contactLinks, drafts, records, unreadable } from './tables';

const STUB = columnsOf(null);

/**
 * Erases what was deleted long enough ago. The stub keeps its stamp, rev and pending mark, so the delete still syncs.
 * A deleted client who has a live record, added on another device, is left until the colorist decides. An earlier
 * version has its own 30 days, since a device that was long offline can bring one of a record that is purged already,
 * and it waits to be sent first.
 */
export async function purge(db: Db, now: Date): Promise<void> {
  const stub = alias(records, 'stub');
  const isStub = (table: SQLWrapper | string, id: SQLWrapper, also?: SQL): SQL =>
    exists(
      db
        .select({ id: stub.id })
        .from(stub)
        .where(and(eq(stub.table, table), eq(stub.id, id), isNull(stub.data), also))
    );
  const hasSynced = (await readDeviceValue(db, 'binding'))?.cursor;
  const cutoff = daysAfter(now, -PURGE_AFTER_DAYS).toISOString();
  const isDue = lte(records.keptSince, cutoff);

  await db
    .update(records)
    .set(STUB)
    .where(and(isNotNull(records.deletedAt), isNotNull(records.data), isDue, not(hasLiveRecords(db))));
  await db
    .update(records)
    .set({ ...STUB, deletedAt: sql`${records.updatedAt}` })
    .where(
      and(
        liveIn(EARLIER_VERSIONS),
        isDue,
        hasSynced ? eq(records.pending, false) : undefined,
        isStub(sql`(${records.data} ->> 'table')`, sql`(${records.data} ->> 'recordId')`)
      )
    );
  await db
    .delete(unreadable)
    .where(isStub(unreadable.table, unreadable.id, sql`${stub.updatedAt} > ${unreadable.record} ->> 'updatedAt'`));
  await db
    .delete(drafts)
    .where(and(lte(drafts.typedAt, cutoff), or(isStub(drafts.table, drafts.id), isStub('clients', drafts.clientId))));
  await db.delete(contactLinks).where(isStub('clients', contactLinks.clientId));
}
