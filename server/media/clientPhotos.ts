import { and, eq, inArray, isNotNull, like, ne, type SQL, sql } from 'drizzle-orm';
import type { PhotoStanding } from '@/schemas/api/media';
import { ApiError } from '../apiError';
import type { Queries } from '../db/database';
import { photos, records } from '../db/tables';
import type { PhotoCheck } from './photos';

const PREFIX = 'photos/';

export const clientPhotoName = (id: string): string => PREFIX + id;

const photoRecordsOf = (accountId: string): SQL | undefined =>
  and(eq(records.accountId, accountId), eq(records.table, 'photos'));

/** PostgreSQL knows the length of each picture without reading it. */
async function usedBytes(db: Queries, accountId: string, which?: SQL): Promise<number> {
  const [used] = await db
    .select({ bytes: sql`sum(octet_length(${photos.bytes}))`.mapWith(Number) })
    .from(photos)
    .where(and(eq(photos.accountId, accountId), like(photos.name, `${PREFIX}%`), which));
  return used?.bytes ?? 0;
}

/** A picture is taken only for a record that is here, so there is none that no purge would reach. */
export function admitClientPhoto(accountId: string, id: string, quotaBytes: number): PhotoCheck {
  return async (tx, size) => {
    const isItsRecord = and(photoRecordsOf(accountId), eq(records.id, id), isNotNull(records.data));
    if ((await tx.$count(records, isItsRecord)) === 0) throw new ApiError('not_found');
    const others = await usedBytes(tx, accountId, ne(photos.name, clientPhotoName(id)));
    if (others + size > quotaBytes) throw new ApiError('over_quota');
  };
}

export async function photoStanding(
  db: Queries,
  accountId: string,
  ids: string[],
  quotaBytes: number
): Promise<PhotoStanding> {
  const held = await db
    .select({ name: photos.name })
    .from(photos)
    .where(and(eq(photos.accountId, accountId), inArray(photos.name, ids.map(clientPhotoName))));
  return {
    held: held.map(({ name }) => name.slice(PREFIX.length)),
    freeBytes: Math.max(0, quotaBytes - (await usedBytes(db, accountId))),
  };
}

/** Removes the pictures whose records are stubs. The caller holds the account's lock. */
export async function dropErasedPhotos(tx: Queries, accountId: string): Promise<void> {
  const erased = tx
    .select({ name: sql`(${PREFIX} || ${records.id}) collate "default"` })
    .from(records)
    .where(and(photoRecordsOf(accountId), sql`${records.data} is null`));
  await tx.delete(photos).where(and(eq(photos.accountId, accountId), inArray(photos.name, erased)));
}
