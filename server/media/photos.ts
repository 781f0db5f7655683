import { and, eq, type SQL } from 'drizzle-orm';
import { type PhotoReply, photoTypeOf } from '@/schemas/api/media';
import { asBearer, type Bearer } from '../accounts/tokens';
import { ApiError } from '../apiError';
import type { Database, Queries } from '../db/database';
import { photos } from '../db/tables';
import { sha256 } from '../sha256';

/** Refuses a picture of this size by throwing. It runs under the account's lock. */
export type PhotoCheck = (tx: Queries, size: number) => Promise<void>;

function ownPhoto({ accountId }: Bearer, name: string): SQL | undefined {
  return and(eq(photos.accountId, accountId), eq(photos.name, name));
}

export function photoKey(name: string, bytes: Buffer): string {
  return `${name}/${sha256(bytes)}`;
}

export async function putPhoto(
  db: Database,
  bearer: Bearer,
  name: string,
  bytes: Buffer,
  check?: PhotoCheck
): Promise<PhotoReply> {
  const type = photoTypeOf(bytes);
  if (!type) throw new ApiError('not_an_image');
  await asBearer(db, bearer, async (tx, { id, confirmed }) => {
    if (!confirmed) throw new ApiError('email_unconfirmed');
    await check?.(tx, bytes.length);
    await tx
      .insert(photos)
      .values({ accountId: id, name, type, bytes })
      .onConflictDoUpdate({ target: [photos.accountId, photos.name], set: { type, bytes } });
  });
  return { photoRemoteKey: photoKey(name, bytes) };
}

export async function getPhoto(db: Database, bearer: Bearer, name: string): Promise<typeof photos.$inferSelect> {
  const [photo] = await db.select().from(photos).where(ownPhoto(bearer, name));
  if (!photo) throw new ApiError('not_found');
  return photo;
}

export async function removePhoto(db: Database, bearer: Bearer, name: string): Promise<void> {
  await db.delete(photos).where(ownPhoto(bearer, name));
}
