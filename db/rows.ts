import { and, desc, eq, exists, isNotNull, isNull, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { alias, type SQLiteTable } from 'drizzle-orm/sqlite-core';
import type { Level } from '@/constants/trade';
import type { Content } from '@/schemas/api/sync';
import type { CardTable, Stored, Table } from '@/schemas/records';
import type { Db } from './connection';
import { records } from './tables';

export type RecordRow = typeof records.$inferSelect;

export type RecordKey = Pick<RecordRow, 'table' | 'id'>;
/** A row on its way into the book, which adds what only this device knows of it. */
export type NewRow = Omit<RecordRow, 'keptSince' | 'rejection'> & {
  /** What `data` was made from, which saves reading it back. */
  content?: Content | null;
};

export interface Page {
  offset: number;
  limit: number;
}

export const storedColumns = { id: records.id, updatedAt: records.updatedAt, rev: records.rev, data: records.data };

export function contentOf(row: Pick<RecordRow, 'data'> | undefined): Content {
  return JSON.parse(row?.data ?? '{}');
}

const textOrNull = (value: unknown): string | null => (typeof value === 'string' ? value : null);

/** The columns that hold content. Null makes a stub. */
export function columnsOf(
  content: Content | null
): Pick<NewRow, 'content' | 'data' | 'clientId' | 'date' | 'createdAt'> {
  return {
    content,
    data: content && JSON.stringify(content),
    clientId: textOrNull(content?.clientId),
    date: textOrNull(content?.date),
    createdAt: textOrNull(content?.createdAt),
  };
}

export const keyOf = ({ table, id }: RecordKey): string => `${table}:${id}`;

export function keyedBy(keys: readonly RecordKey[], of: Record<keyof RecordKey, SQLWrapper> = records): SQL {
  const ids = new Map<string, string[]>(keys.map(({ table }) => [table, []]));
  for (const { table, id } of keys) ids.get(table)?.push(id);
  return sql`(${of.table}, ${of.id}) in (select lists.key, ids.value
    from json_each(${JSON.stringify(Object.fromEntries(ids))}) lists, json_each(lists.value) ids)`;
}

/** The rows that the book has of some records, deleted ones too, by `keyOf`. */
export async function rowsAt(db: Db, keys: readonly RecordKey[]): Promise<Map<string, RecordRow>> {
  const rows = keys.length > 0 ? await db.select().from(records).where(keyedBy(keys)) : [];
  return new Map(rows.map((row) => [keyOf(row), row]));
}

export async function rowAt(db: Db, key: RecordKey): Promise<RecordRow | undefined> {
  return (await rowsAt(db, [key])).get(keyOf(key));
}

/** Stops at the first row, unlike a count. */
export async function hasAny(db: Db, table: SQLiteTable, which?: SQL): Promise<boolean> {
  const found = await db
    .select({ one: sql`1` })
    .from(table)
    .where(which)
    .limit(1);
  return found.length > 0;
}

export function toStored<T extends Table>(row: Pick<RecordRow, keyof typeof storedColumns>): Stored<T> {
  return Object.assign(contentOf(row), { id: row.id, updatedAt: row.updatedAt, rev: row.rev }) as Stored<T>;
}

export function liveIn(table: Table): SQL | undefined {
  return and(eq(records.table, table), isNull(records.deletedAt));
}

export function liveOnCard(clientId: string | SQLWrapper, table?: CardTable | 'photos'): SQL | undefined {
  return and(eq(records.clientId, clientId), table ? liveIn(table) : isNull(records.deletedAt));
}

/** Whether the record is a client with anything live on the card. */
export function hasLiveRecords(db: Db): SQL {
  const child = alias(records, 'child');
  return exists(
    db
      .select({ id: child.id })
      .from(child)
      .where(and(eq(child.clientId, records.id), isNull(child.deletedAt)))
  );
}

/** A client who was deleted on one device while another added to the card. */
export function isRecovered(db: Db): SQL | undefined {
  return and(eq(records.table, 'clients'), isNotNull(records.deletedAt), hasLiveRecords(db));
}

export const currentLevel = sql<Level>`${records.data} ->> '$.diagnostic.currentLevel'`;
export const hasFormula = sql`exists (select 1 from json_each(${records.data}, '$.bowls') where json_array_length(value, '$.lines') > 0)`;

export const newestFirst = [desc(records.date), desc(records.createdAt), desc(records.id)];

export async function findLive<T extends Table>(db: Db, table: T, id: string): Promise<Stored<T> | undefined> {
  const row = await db
    .select(storedColumns)
    .from(records)
    .where(and(liveIn(table), eq(records.id, id)))
    .get();
  return row && toStored<T>(row);
}

/** A client's records of one table, newest first. */
export async function listOnCard<T extends CardTable>(
  db: Db,
  table: T,
  clientId: string,
  page?: Page
): Promise<Stored<T>[]> {
  const all = db
    .select(storedColumns)
    .from(records)
    .where(liveOnCard(clientId, table))
    .orderBy(...newestFirst);
  const rows = await (page ? all.limit(page.limit).offset(page.offset) : all);
  return rows.map(toStored<T>);
}
