import { and, count, gt } from 'drizzle-orm';
import type { Book } from '@/db/book';
import type { Db } from '@/db/connection';
import { liveIn, storedColumns, toStored } from '@/db/rows';
import { among } from '@/db/sqlLists';
import { records } from '@/db/tables';
import type { Stored } from '@/schemas/records';
import { openCsvExport } from './export/csvExport';
import { EXPORTED_TABLES, type ExportedTable } from './export/exportWriter';
import { openJsonExport } from './export/jsonExport';
import type { Membership } from './membership';
import type { Outbox } from './ports/device';
import type { ProfileService } from './profile.service';

export type ExportFormat = 'json' | 'csv';

export interface ExportService {
  /** Writes the whole book to a file and hands it to the user. Progress runs from 0 to 1. */
  share(format: ExportFormat, onProgress?: (progress: number) => void): Promise<void>;
}

const PAGE_SIZE = 1000;

async function pageAfter<T extends ExportedTable>(db: Db, table: T, lastId = ''): Promise<Stored<T>[]> {
  const rows = await db
    .select(storedColumns)
    .from(records)
    .where(and(liveIn(table), gt(records.id, lastId)))
    .orderBy(records.id)
    .limit(PAGE_SIZE);
  return rows.map(toStored<T>);
}

export function createExportService(
  book: Book,
  profiles: ProfileService,
  membership: Membership,
  outbox: Outbox
): ExportService {
  return {
    async share(format, onProgress) {
      const { photoPath, ...profile } = await profiles.get();
      const [open, extension] = format === 'json' ? [openJsonExport, 'json'] : [openCsvExport, 'zip'];
      const file = outbox.create(`tintkeep-${book.today()}.${extension}`, `application/${extension}`);
      const writer = open(
        { exportedAt: book.now().toISOString(), profile, entitlements: membership.state().entitlements },
        file.write
      );

      // One turn on the connection, so the file shows the book at one moment.
      await book.read(async (db) => {
        const all = await db
          .select({ total: count() })
          .from(records)
          .where(among(records.table, EXPORTED_TABLES))
          .get();
        let done = 0;
        for (const table of EXPORTED_TABLES) {
          writer.startTable?.(table);
          let page = await pageAfter(db, table);
          while (page.length > 0) {
            writer.addPage(table, page);
            done += page.length;
            onProgress?.(done / (all?.total ?? done));
            page = await pageAfter(db, table, page.at(-1)?.id);
          }
        }
      });
      await writer.finish();
      await file.share();
    },
  };
}
