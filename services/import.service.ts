import { and, eq, not, sql } from 'drizzle-orm';
import { PROFILE_ID } from '@/constants/book';
import { IMPORT_LIMITS } from '@/constants/import';
import type { Book } from '@/db/book';
import { readDeviceValue, writeDeviceValue, type LastImport } from '@/db/deviceValues';
import { hasLiveRecords, liveIn, storedColumns, toStored } from '@/db/rows';
import { records } from '@/db/tables';
import { inPages } from '@/helpers/inPages';
import type { ClientDetails } from '@/schemas/forms/clientForm';
import type { Client } from '@/schemas/records';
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
  add(clients: ClientDetails[], fileName: string, onProgress?: (share: number) => void): Promise<void>;
  last(): Promise<LastImport | undefined>;
  /** Deletes the clients of an import, apart from any that have been edited or given a record since. Counts them. */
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

    add: (clients, fileName, onProgress) =>
      book.write(async (writer) => {
        const importId = writer.newId();
        const edits = clients.map((client) => ({
          id: writer.newId(),
          fields: { ownerId: PROFILE_ID, ...client, importId },
        }));
        await inPages(edits, (page) => writer.saveAll('clients', page), onProgress);
        await writeDeviceValue(writer.db, 'lastImport', { id: importId, fileName, count: clients.length });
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
        await writeDeviceValue(db, 'lastImport', undefined);
        writer.topics.add('clients');
        return clients.length;
      }),
  };
}
