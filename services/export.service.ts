import { and, count, eq, gt, isNull, or } from 'drizzle-orm';
import { BOOK_TABLES } from '@/constants/book';
import type { Book } from '@/db/book';
import type { Db } from '@/db/connection';
import { isRecovered, storedColumns } from '@/db/rows';
import { records } from '@/db/tables';
import { openCsvExport } from './export/csvExport';
import type { ExportedRow } from './export/exportWriter';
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

/** The profile is in the file's header, and the key of its photo means nothing outside its account. */
const LEFT_OUT = ['profile', 'profilePhoto'];

/** Live records, and recovered clients, without whom some of those would have no name. */
function pageAfter(db: Db, table: string, lastId = ''): Promise<ExportedRow[]> {
  const isExported = or(isNull(records.deletedAt), isRecovered(db));
  return db
    .select({ ...storedColumns, deletedAt: records.deletedAt, replaces: records.replaces })
    .from(records)
    .where(and(eq(records.table, table), gt(records.id, lastId), isExported))
    .orderBy(records.id)
    .limit(PAGE_SIZE);
}

export function createExportService(
  book: Book,
  profiles: ProfileService,
  membership: Membership,
  outbox: Outbox,
  onBackedUp: () => Promise<void>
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
        const held = await db.select({ table: records.table, size: count() }).from(records).groupBy(records.table);
        const total = held.reduce((sum, { size }) => sum + size, 0);
        const others = held.map(({ table }) => table).filter((table) => !LEFT_OUT.includes(table));
        let done = 0;
        for (const table of new Set([...BOOK_TABLES, ...others])) {
          writer.startTable?.(table);
          let page = await pageAfter(db, table);
          while (page.length > 0) {
            writer.addPage(table, page);
            done += page.length;
            onProgress?.(done / total);
            page = await pageAfter(db, table, page.at(-1)?.id);
          }
        }
      });
      await writer.finish();
      await file.share();
      // An export is often made because the disk is full, and has worked even if it cannot be noted.
      if (format === 'json') await onBackedUp().catch(() => undefined);
    },
  };
}
