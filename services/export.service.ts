import { count } from 'drizzle-orm';
import { BOOK_TABLES } from '@/constants/book';
import type { Book } from '@/db/book';
import { records } from '@/db/tables';
import { splitProgress } from '@/helpers/splitProgress';
import { openCsvExport } from './export/csvExport';
import { openJsonExport } from './export/jsonExport';
import { forEachPage } from './export/pages';
import { BACKUP_ENTRIES, BackupTooLargeError, fitsInBackup, openBackupZip, photosToBackUp } from './export/photoBackup';
import type { Membership } from './membership';
import { photoPath, type PhotoStore } from './photos/photoStore';
import type { Device } from './ports/device';
import type { ProfileService } from './profile.service';

const FILES = { json: ['tintkeep', 'json'], csv: ['tintkeep', 'zip'], backup: ['tintkeep-backup', 'zip'] };

/** `backup` is a zip of the JSON and the photos. */
export type ExportFormat = keyof typeof FILES;

export interface ExportService {
  /** Writes the whole book to a file and hands it to the user. Progress runs from 0 to 1. */
  share(format: ExportFormat, onProgress?: (progress: number) => void): Promise<void>;
  /** Shares the simplest file that a restore gets everything back from. */
  shareEverything(): Promise<void>;
}

/** The profile is in the file's header, and the key of its photo means nothing outside its account. */
const LEFT_OUT = ['profile', 'profilePhoto'];

export function createExportService(
  book: Book,
  profiles: ProfileService,
  membership: Membership,
  { outbox, photos }: Pick<Device, 'outbox' | 'photos'>,
  store: PhotoStore,
  onBackedUp: () => Promise<void>
): ExportService {
  async function write(format: ExportFormat, onProgress?: (progress: number) => void): Promise<void> {
    const { photoPath: profilePath, ...profile } = await profiles.get();
    const [name, type] = FILES[format];
    const file = outbox.create(`${name}-${book.today()}.${type}`, `application/${type}`);
    const zip = format === 'backup' ? openBackupZip(file.write) : undefined;
    const leftOut = zip ? LEFT_OUT : [...LEFT_OUT, 'photos'];
    const [ofRecords, ofPictures] = splitProgress(onProgress, zip ? 0.2 : 1);
    const writer = (format === 'csv' ? openCsvExport : openJsonExport)(
      { exportedAt: book.now().toISOString(), profile, entitlements: membership.state().entitlements },
      zip?.writeRecords ?? file.write
    );

    // One turn on the connection, so the file shows the book at one moment.
    const pictured = await book.read(async (db) => {
      const found = await photosToBackUp(db);
      if (zip && !fitsInBackup(found)) throw new BackupTooLargeError();
      const held = await db.select({ table: records.table, size: count() }).from(records).groupBy(records.table);
      const total = held.reduce((sum, { size }) => sum + size, 0);
      const others = held.map(({ table }) => table).filter((table) => !leftOut.includes(table));
      let done = 0;
      for (const table of new Set([...BOOK_TABLES, ...others])) {
        writer.startTable?.(table);
        await forEachPage(db, table, ({ text, size }) => {
          writer.addPage(table, text);
          done += size;
          ofRecords(done / total);
        });
      }
      return found;
    });
    await writer.finish();
    const pictures = pictured.map(({ id }) => ({
      name: BACKUP_ENTRIES.photo(id),
      read: () => photos.read(photoPath(id)),
    }));
    if (profilePath && (await photos.list('photos')).includes(profilePath))
      pictures.push({ name: BACKUP_ENTRIES.profile, read: () => photos.read(profilePath) });
    await zip?.finish(pictures, ofPictures);
    await file.share();
    // An export is often made because the disk is full, and has worked even if it cannot be noted.
    if (zip || (format === 'json' && pictured.length === 0)) await onBackedUp().catch(() => undefined);
  }

  const share: ExportService['share'] = async (format, onProgress) => {
    if (format !== 'backup') return write(format, onProgress);
    await store.tidy();
    const release = store.hold();
    await write(format, onProgress).finally(release);
  };

  return {
    share,
    async shareEverything() {
      const hasPictures = (await profiles.get()).photoPath || (await book.read(photosToBackUp)).length > 0;
      await share(hasPictures ? 'backup' : 'json');
    },
  };
}
