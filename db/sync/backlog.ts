import { and, eq, isNull, sql, type SQL } from 'drizzle-orm';
import type { Db } from '../connection';
import { liveIn } from '../rows';
import { deviceValues, photoFiles, records } from '../tables';

export interface Backlog {
  syncedAt?: string;
  /** Records that are to be sent. */
  waiting: number;
  photos: { toSend: number; toFetch: number; overQuota: number };
}

const countWhere = (which: SQL): SQL<number> => sql`count(*) filter (where ${which})`;

/** What sync has yet to move. It is read at each start, so it is one query. */
export async function readBacklog(db: Db): Promise<Backlog> {
  const { key, value } = deviceValues;
  const row = await db
    .select({
      syncedAt: sql<string | null>`(select ${value} ->> 'syncedAt' from ${deviceValues} where ${key} = 'binding')`,
      waiting: sql<number>`(select count(*) from ${records} as queued where queued.pending = 1)`,
      toSend: countWhere(eq(photoFiles.upload, 'waiting')),
      toFetch: countWhere(isNull(photoFiles.id)),
      overQuota: countWhere(eq(photoFiles.upload, 'overQuota')),
    })
    .from(records)
    .leftJoin(photoFiles, eq(photoFiles.id, records.id))
    .where(liveIn('photos'))
    .get();
  const { syncedAt, waiting, ...photos } = row as NonNullable<typeof row>;
  return { syncedAt: syncedAt ?? undefined, waiting, photos };
}

export interface DuePhoto {
  id: string;
  /** Null when the picture is not on this device. */
  file: typeof photoFiles.$inferSelect | null;
}

/** The photos whose record the server has, and whose picture one side may lack. The newest first. */
export function duePhotos(db: Db): Promise<DuePhoto[]> {
  return db
    .select({ id: records.id, file: photoFiles })
    .from(records)
    .leftJoin(photoFiles, eq(photoFiles.id, records.id))
    .where(
      and(
        liveIn('photos'),
        eq(records.pending, false),
        isNull(records.rejection),
        sql`${photoFiles.upload} is not 'sent'`
      )
    )
    .orderBy(sql`${records.createdAt} desc`);
}
