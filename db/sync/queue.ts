import { and, gt, ne, sql, type SQL } from 'drizzle-orm';
import { SYNC_LIMITS } from '@/constants/sync';
import type { PackedRecord, Rejection } from '@/schemas/api/sync';
import type { Db } from '../connection';
import { amongPairs } from '../sqlLists';
import { records } from '../tables';
import type { Writer } from '../writer';

export interface Queued extends PackedRecord {
  /** Its place in the queue, which is the order in which the book first held its records. */
  place: number;
  bytes: number;
}

const place = sql<number>`rowid`;
const isPending = sql`${records.pending} = 1`;

export async function countQueued(db: Db): Promise<number> {
  return db.$count(records, isPending);
}

/** As many of the records that wait after a place as one push takes. */
export async function batchAfter(db: Db, lastPlace: number): Promise<Queued[]> {
  const { table, id, updatedAt, deletedAt, rev, replaces, data } = records;
  const bytes = sql<number>`coalesce(octet_length(${data}), 0) + length(${replaces})`;
  const rows = await db
    .select({ table, id, updatedAt, deletedAt, rev, replaces, data, place, bytes })
    .from(records)
    .where(and(isPending, gt(place, lastPlace)))
    .orderBy(place)
    .limit(SYNC_LIMITS.pageRecords);
  let total = 0;
  return rows.filter((row) => (total += row.bytes) - row.bytes < SYNC_LIMITS.pageBytes);
}

/** Those of the records that have not been edited since they were read for a push. */
export function stillAsSent(sent: readonly Queued[]): SQL {
  return amongPairs(
    [place, records.rev],
    sent.map((record) => [record.place, record.rev])
  );
}

export async function setPending(writer: Writer, pending: boolean, which?: SQL): Promise<void> {
  await writer.db
    .update(records)
    .set({ pending, rejection: null })
    .where(and(which, ne(records.pending, pending)));
  writer.topics.add(pending ? 'queue' : 'sync');
}

/** Takes a record out of the queue until it is edited or tried again, so that it holds up no other. */
export async function reject(writer: Writer, sent: Queued, rejection: Rejection): Promise<void> {
  await writer.db
    .update(records)
    .set({ pending: false, rejection })
    .where(stillAsSent([sent]));
  writer.topics.add('sync');
}
