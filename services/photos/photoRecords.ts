import { and, isNull } from 'drizzle-orm';
import { photosOf, takesPhotos } from '@/db/photoRows';
import { findLive } from '@/db/rows';
import { records } from '@/db/tables';
import type { Writer } from '@/db/writer';
import { dayOf } from '@/helpers/calendarDay';
import type { PhotoChanges } from '@/schemas/forms/photoChanges';
import type { CardTable } from '@/schemas/records';

/** Only what the colorist added or took away is written, so a photo that another device added meanwhile stays. */
export async function savePhotos(
  writer: Writer,
  { added, removed }: PhotoChanges,
  { id: parentId, clientId, date = dayOf(writer.now) }: { id?: string; clientId: string; date?: string }
): Promise<void> {
  const edits = added.map(({ id, stage }, order) => ({ id, fields: { clientId, parentId, date, stage, order } }));
  await writer.saveAll('photos', edits);
  await writer.removeAll(removed.map((id) => ({ table: 'photos', id })));
}

/** For a record that the same writer is about to delete. Sharing its moment, they come back with it. */
export async function removePhotosOf(writer: Writer, table: CardTable, id: string): Promise<void> {
  const parent = takesPhotos(table) && (await findLive(writer.db, table, id));
  if (!parent) return;
  await writer.removeAll(
    await writer.db
      .select({ table: records.table, id: records.id })
      .from(records)
      .where(and(photosOf(parent), isNull(records.deletedAt)))
  );
}
