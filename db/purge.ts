import { and, eq, exists, isNotNull, isNull, lte, notExists, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { alias } from 'drizzle-orm/sqlite-core';
import { PURGE_AFTER_DAYS } from '@/constants/limits';
import { daysAfter } from '@/helpers/entitlements';
import type { Db } from './connection';
import { contactLinks, records } from './tables';
import { EARLIER_VERSIONS } from './writer';

const STUB = { data: null, clientId: null, date: null, createdAt: null };

/**
 * Erases what was deleted long enough ago. The stub keeps its stamp, rev and pending mark, so the delete still syncs.
 * A deleted client who has a live record, added on another device, is left until the colorist decides.
 */
export async function purge(db: Db, now: Date): Promise<void> {
  const other = alias(records, 'other');
  const others = (...conditions: SQL[]): SQLWrapper =>
    db
      .select({ id: other.id })
      .from(other)
      .where(and(...conditions));
  const isStub = (table: SQLWrapper | string, id: SQLWrapper): SQL =>
    exists(others(eq(other.table, table), eq(other.id, id), isNull(other.data)));
  const cutoff = daysAfter(now, -PURGE_AFTER_DAYS).toISOString();

  const erased = await db
    .update(records)
    .set(STUB)
    .where(
      and(
        lte(records.deletedAt, cutoff),
        isNotNull(records.data),
        notExists(others(eq(other.clientId, records.id), isNull(other.deletedAt)))
      )
    )
    .returning({ id: records.id });
  if (erased.length === 0) return;

  await db
    .update(records)
    .set({ ...STUB, deletedAt: cutoff })
    .where(
      and(
        eq(records.table, EARLIER_VERSIONS),
        isStub(sql`(${records.data} ->> 'table')`, sql`(${records.data} ->> 'recordId')`)
      )
    );
  await db.delete(contactLinks).where(isStub('clients', contactLinks.clientId));
}
