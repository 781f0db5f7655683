import { and, eq, not, sql } from 'drizzle-orm';
import { PROFILE_ID } from '@/constants/book';
import { IMPORT_LIMITS } from '@/constants/import';
import type { Book } from '@/db/book';
import { readDeviceValue, writeDeviceValue, type LastImport } from '@/db/deviceValues';
import { findLive, hasLiveRecords, liveIn, storedColumns, toStored } from '@/db/rows';
import { records } from '@/db/tables';
import { inPages } from '@/helpers/inPages';
import type { ClientDetails } from '@/schemas/forms/clientForm';
import type { Client } from '@/schemas/records';
import { blanksOf, type Gain } from './import/gains';
import type { Sheet } from './import/grid';
import { ImportError } from './import/importError';
import { readSheets } from './import/readSheets';
import type { IncomingFile } from './ports/device';

export interface OpenedList {
  fileName: string;
  sheets: [Sheet, ...Sheet[]];
  /** The clients that the book has, by which duplicates are known. */
  existing: Client[];
}

export interface ImportService {
  /** Rejects with an `ImportError`. */
  open(file: IncomingFile): Promise<OpenedList>;
  /** Adds all of the clients or none. */
  add(
    list: { clients: ClientDetails[]; gains?: Gain[] },
    fileName: string,
    onProgress?: (share: number) => void
  ): Promise<void>;
  last(): Promise<LastImport | undefined>;
  /** Takes an import back, apart from cards that have been worked on since. Counts the clients that it deletes. */
  undo(importId: string): Promise<number>;
}

export function createImportService(book: Book): ImportService {
  return {
    async open({ name, size, bytes }) {
      if (size > IMPORT_LIMITS.fileBytes) throw new ImportError('tooLarge');
      const sheets = await readSheets(await bytes(), name);
      const rows = await book.read((db) => db.select(storedColumns).from(records).where(liveIn('clients')));
      return { fileName: name, sheets, existing: rows.map(toStored<'clients'>) };
    },

    add: ({ clients, gains = [] }, fileName, onProgress) =>
      book.write(async (writer) => {
        const importId = writer.newId();
        const edits = clients.map((client) => ({
          id: writer.newId(),
          fields: { ownerId: PROFILE_ID, ...client, importId },
        }));
        await inPages(edits, (page) => writer.saveAll('clients', page), onProgress);
        const saved = await writer.saveAll(
          'clients',
          gains.map(({ card, details }) => ({ id: card.id, baseRev: card.rev, fields: details }))
        );
        const filledIn = gains.map(({ card }, index) => ({
          id: card.id,
          rev: saved[index]?.rev,
          blanks: blanksOf(card),
        }));
        await writeDeviceValue(writer.db, 'lastImport', {
          id: importId,
          fileName,
          count: clients.length + gains.length,
          filledIn,
        });
      }),

    last: () => book.read((db) => readDeviceValue(db, 'lastImport')),

    undo: (importId) =>
      book.write(async (writer) => {
        const { db } = writer;
        const isUntouched = and(eq(records.updatedAt, records.createdAt), not(hasLiveRecords(db)));
        const clients = await db
          .select({ table: records.table, id: records.id })
          .from(records)
          .where(and(liveIn('clients'), sql`${records.data} ->> 'importId' = ${importId}`, isUntouched));
        await inPages(clients, (page) => writer.removeAll(page));
        for (const { id, rev, blanks } of (await readDeviceValue(db, 'lastImport'))?.filledIn ?? []) {
          const card = await findLive(db, 'clients', id);
          if (card && card.rev === rev)
            await writer.save('clients', { id, fields: Object.fromEntries(blanks.map((field) => [field, undefined])) });
        }
        await writeDeviceValue(db, 'lastImport', undefined);
        writer.topics.add('clients');
        return clients.length;
      }),
  };
}
