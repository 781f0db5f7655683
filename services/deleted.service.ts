import { and, desc, eq, isNotNull, not, notExists, or, sql, type SQL } from 'drizzle-orm';
import { alias } from 'drizzle-orm/sqlite-core';
import { WORK_TABLES } from '@/constants/book';
import { PURGE_AFTER_DAYS } from '@/constants/limits';
import { EARLIER_VERSIONS } from '@/constants/sync';
import type { Book } from '@/db/book';
import type { Db } from '@/db/connection';
import { wasMerged } from '@/db/mergedCards';
import { photosOf, takesPhotos, wentWithParent } from '@/db/photoRows';
import { contentOf, hasLiveRecords, keyedBy, type Page, type RecordKey, type RecordRow } from '@/db/rows';
import { among } from '@/db/sqlLists';
import { erasureOf } from '@/db/sync/erasures';
import { contactLinks, drafts, records, unreadable } from '@/db/tables';
import { daysAfter } from '@/helpers/calendarDay';
import { countBy } from '@/helpers/countBy';
import { withClientNames, type NamedRecord } from './namedRecords';

export interface DeletedRecord extends NamedRecord {
  keptUntil: string;
  /** How many records of each table were deleted with it. */
  alongWith: Record<string, number>;
}

export interface DeletedService {
  /** Of the whole book or of one card, the latest first. A client stands for what was deleted with them. */
  page(page: Page, clientId?: string): Promise<DeletedRecord[]>;
  /** A deleted client comes back with their record, and so does all that was deleted with that client. */
  bringBack(keys: readonly RecordKey[]): Promise<void>;
  /** Does now, on every device, what the purge would do later. */
  erase(key: RecordKey): Promise<void>;
}

const isKept = and(isNotNull(records.deletedAt), isNotNull(records.data));

const keptWhere = (db: Db, which: SQL | undefined): Promise<RecordRow[]> =>
  db.select().from(records).where(and(which, isKept));

/** What belongs to a record: a client's whole card, or the photos of a visit or a strand test. */
function partsOf(row: RecordRow): SQL | undefined {
  if (row.table === 'clients') return eq(records.clientId, row.id);
  return takesPhotos(row.table) ? photosOf(row) : undefined;
}

async function keptPartsOf(db: Db, row: RecordRow, which?: SQL): Promise<RecordRow[]> {
  const parts = partsOf(row);
  return parts ? keptWhere(db, and(parts, which)) : [];
}

const deletedWith = (db: Db, row: RecordRow): Promise<RecordRow[]> =>
  keptPartsOf(db, row, eq(records.deletedAt, row.deletedAt ?? ''));

export function createDeletedService(book: Book): DeletedService {
  return {
    page: ({ offset, limit }, clientId) =>
      book.read(async (db) => {
        const client = alias(records, 'client');
        const wentWithClient = db
          .select({ id: client.id })
          .from(client)
          .where(
            and(
              eq(client.table, 'clients'),
              eq(client.id, records.clientId),
              eq(client.deletedAt, records.deletedAt),
              isNotNull(client.data)
            )
          );
        const which = clientId ? eq(records.clientId, clientId) : among(sql`+${records.table}`, WORK_TABLES);
        const rows = await db
          .select()
          .from(records)
          .where(
            and(
              which,
              isKept,
              notExists(wentWithClient),
              notExists(wentWithParent(db)),
              not(hasLiveRecords(db)),
              not(wasMerged)
            )
          )
          .orderBy(desc(records.deletedAt))
          .limit(limit)
          .offset(offset);
        const listed: DeletedRecord[] = [];
        for (const row of rows) {
          const keptUntil = daysAfter(new Date(row.keptSince ?? 0), PURGE_AFTER_DAYS).toISOString();
          const alongWith = countBy(await deletedWith(db, row), 'table');
          listed.push({ table: row.table, id: row.id, fields: contentOf(row), keptUntil, alongWith });
        }
        return withClientNames(db, listed);
      }),

    bringBack: (keys) =>
      book.write(async (writer) => {
        const asked = await keptWhere(writer.db, keyedBy(keys));
        const owners = asked.map(({ id, clientId }) => ({ table: 'clients', id: clientId ?? id }));
        for (const client of await keptWhere(writer.db, keyedBy(owners))) {
          await writer.undelete([client, ...(await deletedWith(writer.db, client))]);
        }
        await writer.undelete(await keptWhere(writer.db, keyedBy(keys)));
      }),

    erase: (key) =>
      book.write(async (writer) => {
        const { db } = writer;
        const [record] = await keptWhere(db, keyedBy([key]));
        if (!record) return;
        const rows = [record, ...(await keptPartsOf(db, record))];
        const ids = rows.map(({ id }) => id);
        const versions = await db
          .select()
          .from(records)
          .where(and(eq(records.table, EARLIER_VERSIONS), among(sql`${records.data} ->> 'recordId'`, ids)));
        await writer.put([...rows, ...versions].map((stored) => ({ stored, row: erasureOf(writer, stored) })));
        await db.delete(drafts).where(or(among(drafts.id, ids), eq(drafts.clientId, key.id)));
        await db.delete(unreadable).where(keyedBy(rows, unreadable));
        await db.delete(contactLinks).where(eq(contactLinks.clientId, key.id));
        writer.topics.add('drafts');
      }),
  };
}
