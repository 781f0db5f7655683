import type { Book } from '@/db/book';
import { findLive, listOnCard, type Page } from '@/db/rows';
import type { Edit } from '@/db/writer';
import type { PhotoChanges } from '@/schemas/forms/photoChanges';
import type { CardTable, Stored } from '@/schemas/records';
import { dropDraft } from './drafts.service';
import { removePhotosOf, savePhotos } from './photos/photoRecords';

/** The records on a client's card. Saving or deleting one ends its draft. */
export interface CardService {
  page<T extends CardTable>(table: T, clientId: string, page: Page): Promise<Stored<T>[]>;
  find<T extends CardTable>(table: T, id: string): Promise<Stored<T> | undefined>;
  save<T extends CardTable>(table: T, edit: Edit<T>, photos?: PhotoChanges): Promise<Stored<T>>;
  remove(table: CardTable, id: string, baseRev?: string): Promise<void>;
}

export function createCardService(book: Book): CardService {
  return {
    page: (table, clientId, page) => book.read((db) => listOnCard(db, table, clientId, page)),
    find: (table, id) => book.read((db) => findLive(db, table, id)),
    save: (table, edit, photos) =>
      book.write(async (writer) => {
        await dropDraft(writer, edit.id);
        const saved = await writer.save(table, edit);
        if (photos) await savePhotos(writer, photos, saved);
        return saved;
      }),
    remove: (table, id, baseRev) =>
      book.write(async (writer) => {
        await dropDraft(writer, id);
        await removePhotosOf(writer, table, id);
        await writer.remove(table, id, baseRev);
      }),
  };
}
