import type { Book } from '@/db/book';
import { DERIVED_TABLES } from '@/db/derived';
import { writeDeviceValue } from '@/db/deviceValues';
import { unbind } from '@/db/sync/binding';
import { contactLinks, drafts, records, unreadable } from '@/db/tables';
import { TABLES } from '@/schemas/records';
import type { Outbox } from './ports/device';
import type { ProfileService } from './profile.service';

/** Erases the book from this device. It leaves no stubs, so no delete can ever be sent from it. */
export async function wipe(book: Book, profile: ProfileService, outbox: Outbox): Promise<void> {
  await book.write(async (writer) => {
    for (const table of [records, unreadable, drafts, contactLinks, ...DERIVED_TABLES]) await writer.db.delete(table);
    for (const table of TABLES) writer.topics.add(table);
    await unbind(writer);
    await writeDeviceValue(writer.db, 'lastImport', undefined);
  });
  await profile.setPhoto(undefined);
  outbox.clear();
}
