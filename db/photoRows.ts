import { and, eq, isNotNull, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { alias } from 'drizzle-orm/sqlite-core';
import { PHOTO_PARENTS, type PhotoParent, type PhotoStage } from '@/constants/photos';
import type { Db } from './connection';
import { liveOnCard, type NewRow, type RecordRow } from './rows';
import { among, amongPairs } from './sqlLists';
import { photoFiles, records } from './tables';

/** A photo as a card shows it. One whose visit or test is gone belongs to the card itself. */
export interface ShownPhoto {
  id: string;
  stage?: PhotoStage | null;
  parentId?: string | null;
  parentTable?: PhotoParent | null;
  /** The day of its visit or test, or else the day it was added. */
  date: string;
  /** Whether this device has the picture. */
  isHere: boolean;
}

const parentId = sql<string | null>`(${records.data} ->> 'parentId')`;
const stage = sql<PhotoStage | null>`(${records.data} ->> 'stage')`;
const parent = alias(records, 'parent');
const isItsParent = and(among(parent.table, PHOTO_PARENTS), eq(parent.id, parentId));

export const takesPhotos = (table: string): boolean => PHOTO_PARENTS.some((name) => name === table);

/** The photos of a visit or a strand test, deleted ones too. */
export function photosOf({ id, clientId }: Pick<RecordRow, 'id' | 'clientId'>): SQL | undefined {
  return and(eq(records.clientId, clientId ?? ''), eq(sql`+${records.table}`, 'photos'), eq(parentId, id));
}

/** Lets a query about a client also tell whether reading the photos is worth another. */
export function hasPhotos(clientId: SQLWrapper): SQL<boolean> {
  return sql`exists (select 1 from ${records} as photo
    where photo.client_id = ${clientId} and photo.deleted_at is null and photo.table_name = 'photos')`.mapWith(Boolean);
}

export function wentWithParent(db: Db): SQLWrapper {
  return db
    .select({ id: parent.id })
    .from(parent)
    .where(and(isItsParent, eq(parent.deletedAt, records.deletedAt), isNotNull(parent.data)));
}

/** The newest day first, and within a visit "before" ahead of "after". */
export function listPhotos(db: Db, clientId: string): Promise<ShownPhoto[]> {
  const date = sql<string>`coalesce(${parent.date}, ${records.date})`;
  return db
    .select({
      id: records.id,
      stage,
      parentId: parent.id,
      parentTable: sql<PhotoParent | null>`${parent.table}`,
      date,
      isHere: isNotNull(photoFiles.id).mapWith(Boolean),
    })
    .from(records)
    .leftJoin(parent, and(isItsParent, sql`${parent.deletedAt} is null`))
    .leftJoin(photoFiles, eq(photoFiles.id, records.id))
    .where(liveOnCard(clientId, 'photos'))
    .orderBy(
      sql`${date} desc, ${parent.createdAt} desc, ${parent.id}, ${stage} desc`,
      records.createdAt,
      sql`${records.data} ->> 'order'`
    );
}

/**
 * Follows up a write that undid deletes. It gives the photos that were deleted with a visit or test which this device
 * has brought back. A photo that is back is offered to the server again, since that may have purged it meanwhile.
 */
export async function followUndeletes(
  db: Db,
  changes: readonly { row: NewRow; stored?: RecordRow }[]
): Promise<RecordRow[]> {
  const back = changes.flatMap(({ row, stored }) =>
    stored?.deletedAt && !row.deletedAt ? { ...stored, pending: row.pending } : []
  );
  const photoIds = back.filter(({ table }) => table === 'photos').map(({ id }) => id);
  if (photoIds.length > 0) await db.update(photoFiles).set({ upload: 'waiting' }).where(among(photoFiles.id, photoIds));

  const parents = back.filter(({ table, pending }) => pending && takesPhotos(table));
  if (parents.length === 0) return [];
  const wentWithOne = amongPairs(
    [parentId, records.deletedAt],
    parents.map(({ id, deletedAt }) => [id, deletedAt])
  );
  return db
    .select()
    .from(records)
    .where(and(eq(records.table, 'photos'), isNotNull(records.deletedAt), wentWithOne));
}
