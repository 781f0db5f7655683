import type { Book } from '@/db/book';
import { findLive, listOnCard, type Page } from '@/db/rows';
import type { Edit } from '@/db/writer';
import type { CardTable, Stored } from '@/schemas/records';
import { dropDraft } from './drafts.service';

/** The records on a client's card. Saving or deleting one ends its draft. */
export interface CardService {
  page<T extends CardTable>(table: T, clientId: string, page: Page): Promise<Stored<T>[]>;
  find<T extends CardTable>(table: T, id: string): Promise<Stored<T> | undefined>;
  save<T extends CardTable>(table: T, edit: Edit<T>): Promise<Stored<T>>;
  remove(table: CardTable, id: string, baseRev?: string): Promise<void>;
}

export function createCardService(book: Book): CardService {
  return {
    page: (table, clientId, page) => book.read((db) => listOnCard(db, table, clientId, page)),
    find: (table, id) => book.read(async (db) => (await findLive(db, table, [id]))[0]),
    save: (table, edit) => book.write((writer) => dropDraft(writer, edit.id).then(() => writer.save(table, edit))),
    remove: (table, id, baseRev) =>
      book.write((writer) => dropDraft(writer, id).then(() => writer.remove(table, id, baseRev))),
  };
}
