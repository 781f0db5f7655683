import { and, desc, eq, isNotNull, not, notExists, or, sql, type SQL } from 'drizzle-orm';
import { alias } from 'drizzle-orm/sqlite-core';
import { BOOK_TABLES } from '@/constants/book';
import { PURGE_AFTER_DAYS } from '@/constants/limits';
import { EARLIER_VERSIONS } from '@/constants/sync';
import type { Book } from '@/db/book';
import type { Db } from '@/db/connection';
import { wasMerged } from '@/db/mergedCards';
import { columnsOf, contentOf, hasLiveRecords, keyedBy, type Page, type RecordKey, type RecordRow } from '@/db/rows';
import { among } from '@/db/sqlLists';
import { contactLinks, drafts, records, unreadable } from '@/db/tables';
import type { Writer } from '@/db/writer';
import { countBy } from '@/helpers/countBy';
import { daysAfter } from '@/helpers/entitlements';
import { withClientNames, type NamedRecord } from './namedRecords';

export interface DeletedRecord extends NamedRecord {
  keptUntil: string;
  /** For a client, how many records of each table were deleted with them. */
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

async function deletedWith(db: Db, { table, id, deletedAt }: RecordRow): Promise<RecordRow[]> {
  return table === 'clients'
    ? keptWhere(db, and(eq(records.clientId, id), eq(records.deletedAt, deletedAt ?? '')))
    : [];
}

function undelete(writer: Writer, rows: readonly RecordRow[]): Promise<void> {
  return writer.put(rows.map((stored) => ({ stored, row: { ...stored, ...writer.stamp(stored), deletedAt: null } })));
}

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
        const which = clientId ? eq(records.clientId, clientId) : among(sql`+${records.table}`, BOOK_TABLES);
        const rows = await db
          .select()
          .from(records)
          .where(and(which, isKept, notExists(wentWithClient), not(hasLiveRecords(db)), not(wasMerged)))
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
          await undelete(writer, [client, ...(await deletedWith(writer.db, client))]);
        }
        await undelete(writer, await keptWhere(writer.db, keyedBy(keys)));
      }),

    erase: (key) =>
      book.write(async (writer) => {
        const { db } = writer;
        const [record] = await keptWhere(db, keyedBy([key]));
        if (!record) return;
        const rows = [record, ...(await keptWhere(db, eq(records.clientId, key.id)))];
        const ids = rows.map(({ id }) => id);
        const versions = await db
          .select()
          .from(records)
          .where(and(eq(records.table, EARLIER_VERSIONS), among(sql`${records.data} ->> 'recordId'`, ids)));
        const deletedAt = writer.now.toISOString();
        await writer.put(
          [...rows, ...versions].map((stored) => ({
            stored,
            row: { ...stored, ...columnsOf(null), ...writer.stamp(stored), deletedAt },
          }))
        );
        await db.delete(drafts).where(or(among(drafts.id, ids), eq(drafts.clientId, key.id)));
        await db.delete(unreadable).where(keyedBy(rows, unreadable));
        await db.delete(contactLinks).where(eq(contactLinks.clientId, key.id));
        writer.topics.add('drafts');
      }),
  };
}
