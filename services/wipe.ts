import type { Book } from '@/db/book';
import { unbind } from '@/db/sync/binding';
import { clientIndex, contactLinks, dailyTotals, records, unreadable } from '@/db/tables';
import { recordSchemas } from '@/schemas/records';
import type { Outbox } from './ports/device';
import type { ProfileService } from './profile.service';

/** Erases the book from this device. It leaves no stubs, so no delete can ever be sent from it. */
export async function wipe(book: Book, profile: ProfileService, outbox: Outbox): Promise<void> {
  await book.write(async (writer) => {
    for (const table of [records, unreadable, clientIndex, dailyTotals, contactLinks]) await writer.db.delete(table);
    for (const table of Object.keys(recordSchemas)) writer.topics.add(table);
    await unbind(writer);
  });
  await profile.setPhoto(undefined);
  outbox.clear();
}
