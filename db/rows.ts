import { and, desc, eq, isNull, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { CardTable, Stored, Table } from '@/schemas/records';
import type { Db } from './connection';
import { among } from './sqlLists';
import { records } from './tables';

export type RecordRow = typeof records.$inferSelect;

export interface Page {
  offset: number;
  limit: number;
}

export const storedColumns = { id: records.id, updatedAt: records.updatedAt, rev: records.rev, data: records.data };

export function contentOf(row: Pick<RecordRow, 'data'> | undefined): Record<string, unknown> {
  return JSON.parse(row?.data ?? '{}');
}

export function toStored<T extends Table>(row: Pick<RecordRow, keyof typeof storedColumns>): Stored<T> {
  return { id: row.id, ...contentOf(row), updatedAt: row.updatedAt, rev: row.rev } as Stored<T>;
}

export function liveIn(table: Table): SQL | undefined {
  return and(eq(records.table, table), isNull(records.deletedAt));
}

export function liveOnCard(clientId: string | SQLWrapper, table?: CardTable): SQL | undefined {
  return and(eq(records.clientId, clientId), table ? liveIn(table) : isNull(records.deletedAt));
}

export const newestFirst = [desc(records.date), desc(records.createdAt), desc(records.id)];

export async function findLive<T extends Table>(db: Db, table: T, ids: string[]): Promise<Stored<T>[]> {
  const rows = await db
    .select(storedColumns)
    .from(records)
    .where(and(liveIn(table), among(records.id, ids)));
  return rows.map(toStored<T>);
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
