import { eq, isNotNull } from 'drizzle-orm';
import type { Book } from '@/db/book';
import type { Db } from '@/db/connection';
import { contentOf, keyedBy, type RecordKey } from '@/db/rows';
import { setPending } from '@/db/sync/queue';
import { records, unreadable } from '@/db/tables';
import { syncRecord, type Rejection } from '@/schemas/api/sync';
import { withClientNames, type NamedRecord } from './namedRecords';

/** `unreadable` came from the server. The others are this device's own, and the server would not take them. */
export type SetAsideRecord = NamedRecord & { reason: Rejection | 'unreadable' };

export interface SetAsideService {
  list(): Promise<SetAsideRecord[]>;
  sendAgain(record: RecordKey): Promise<void>;
  /** Stops listing an unreadable record. It is still taken in once an update can read it. */
  dismiss(record: RecordKey): Promise<void>;
}

/** Of each direction. The rest move up as these are dealt with. */
const MOST_LISTED = 50;

const isRejected = isNotNull(records.rejection);
const isListed = eq(unreadable.dismissed, false);

export async function countSetAside(db: Db): Promise<number> {
  return (await db.$count(records, isRejected)) + (await db.$count(unreadable, isListed));
}

export function createSetAsideService(book: Book): SetAsideService {
  return {
    list: () =>
      book.read(async (db) => {
        const rejected = await db.select().from(records).where(isRejected).limit(MOST_LISTED);
        const unread = await db.select().from(unreadable).where(isListed).limit(MOST_LISTED);
        return withClientNames<Omit<SetAsideRecord, 'clientName'>>(db, [
          ...rejected.map(({ table, id, rejection, data }) => ({
            table,
            id,
            fields: contentOf({ data }),
            reason: rejection ?? 'invalid',
          })),
          ...unread.map(({ table, id, record }) => ({
            table,
            id,
            fields: syncRecord.safeParse(record).data?.data ?? {},
            reason: 'unreadable' as const,
          })),
        ]);
      }),

    sendAgain: (record) => book.write((writer) => setPending(writer, true, keyedBy([record]))),

    dismiss: (record) =>
      book.write(async ({ db, topics }) => {
        await db
          .update(unreadable)
          .set({ dismissed: true })
          .where(keyedBy([record], unreadable));
        topics.add('sync');
      }),
  };
}
