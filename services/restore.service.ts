import { WORK_TABLES } from '@/constants/book';
import type { Book } from '@/db/book';
import { readDeviceValue, writeDeviceValue } from '@/db/deviceValues';
import { isMerged } from '@/db/mergedCards';
import { contentOf, keyOf, rowsAt, type NewRow, type RecordRow } from '@/db/rows';
import { merge } from '@/db/sync/merge';
import { isLostTo } from '@/db/versions';
import type { Writer } from '@/db/writer';
import { countBy } from '@/helpers/countBy';
import { inPages } from '@/helpers/inPages';
import { inTurns } from '@/helpers/inTurns';
import { beats } from '@/helpers/lastWriter';
import { splitProgress } from '@/helpers/splitProgress';
import type { PhotoStore } from './photos/photoStore';
import type { IncomingFile, Photos } from './ports/device';
import { findPictures, unpackBackup, type PackedPicture } from './restore/backupFile';
import { readBackup, type Backup } from './restore/readBackup';

type Outcome = 'added' | 'differing' | 'same' | 'deletedSince';

export interface OpenedBackup extends Backup {
  /** How many records it has of each table, and how many stand in each way to the book's. */
  counts: Record<string, number>;
  outcomes: Record<Outcome, number>;
  deletedNames: string[];
  /** The pictures in it that this device lacks, apart from those of photos that were deleted since. */
  pictures: PackedPicture[];
  deletedPictures: PackedPicture[];
  damagedPictures: number;
}

export interface RestoreService {
  /** Changes nothing. Rejects with a `RestoreError`. */
  open(file: IncomingFile, onProgress?: (share: number) => void): Promise<OpenedBackup>;
  /** Merges all of a backup into the book, or none of it. */
  restore(backup: OpenedBackup, options?: { bringsBack?: boolean; onProgress?(share: number): void }): Promise<void>;
  /** Discards the file that was opened, once a restore that is reading it has ended. So does opening the next. */
  close(): Promise<void>;
}

const isWork = ({ table }: NewRow): boolean => WORK_TABLES.some((name) => name === table);

function outcomeOf(row: NewRow, stored: RecordRow | undefined): Outcome {
  if (!stored) return 'added';
  if (stored.rev === row.rev || row.deletedAt) return 'same';
  if (beats(row, stored)) return 'differing';
  if (!stored.deletedAt) return isLostTo(row, stored) ? 'differing' : 'same';
  return isWork(row) && !isMerged(stored) ? 'deletedSince' : 'same';
}

/** A record comes back as it was when deleted, if that grew out of the backup's and is not purged. */
async function bringBack(writer: Writer, page: NewRow[]): Promise<void> {
  const found = await rowsAt(writer.db, page);
  await writer.put(
    page.flatMap((row) => {
      const stored = found.get(keyOf(row));
      if (outcomeOf(row, stored) !== 'deletedSince') return [];
      return {
        stored,
        row: {
          ...(stored?.data && stored.replaces.includes(row.rev) ? stored : row),
          ...writer.stamp(stored),
          deletedAt: null,
        },
      };
    })
  );
}

export function createRestoreService(book: Book, store: PhotoStore, photos: Photos): RestoreService {
  const inTurn = inTurns();
  /** No picture is swept while a file is open, or one that the preview counted on could be gone at the restore. */
  let opened: { file: IncomingFile; release(): Promise<void> } | undefined;

  function close(): Promise<void> {
    const last = opened;
    opened = undefined;
    return inTurn(async () => last?.release().finally(last.file.discard)).catch(() => undefined);
  }

  const open: RestoreService['open'] = async (file, onProgress) => {
    const { json, entries } = await unpackBackup(file);
    const [ofRecords, ofPictures] = splitProgress(onProgress, entries.size > 1 ? 0.2 : 1);
    const [ofReading, ofComparing] = splitProgress(ofRecords, 0.8);
    const backup = await readBackup(json, ofReading);
    const outcomes = { added: 0, differing: 0, same: 0, deletedSince: 0 };
    const deletedNames: string[] = [];
    const deletedPhotos = new Set<string | undefined>();
    async function compare(page: NewRow[]): Promise<void> {
      const found = await book.read((db) => rowsAt(db, page));
      for (const row of page) {
        const outcome = outcomeOf(row, found.get(keyOf(row)));
        outcomes[outcome] += 1;
        if (outcome === 'deletedSince' && row.table === 'photos') deletedPhotos.add(row.id);
        if (outcome === 'deletedSince' && row.table === 'clients') deletedNames.push(String(contentOf(row).name));
      }
    }
    await inPages(backup.rows, compare, ofComparing);

    const here = await store.idsHere();
    const lacking = backup.rows.filter(({ table, id }) => table === 'photos' && !here.has(id)).map(({ id }) => id);
    const hasProfilePhoto = await book.read((db) => readDeviceValue(db, 'photoPath'));
    const found = await findPictures(entries, hasProfilePhoto ? lacking : [...lacking, undefined], ofPictures);
    return {
      ...backup,
      outcomes,
      deletedNames,
      counts: countBy(backup.rows, 'table'),
      pictures: found.pictures.filter(({ id }) => !deletedPhotos.has(id)),
      deletedPictures: found.pictures.filter(({ id }) => deletedPhotos.has(id)),
      damagedPictures: found.damagedPictures,
    };
  };

  /** The pictures go in first. If the records then fail, nothing names them and they are swept. */
  const restore: RestoreService['restore'] = async (backup, { bringsBack, onProgress } = {}) => {
    const pictures = [...backup.pictures, ...(bringsBack ? backup.deletedPictures : [])];
    const [ofPictures, ofRecords] = splitProgress(onProgress, pictures.length > 0 ? 0.8 : 0);
    const release = store.hold();
    let profilePath: string | undefined;
    try {
      for (const [index, { id, read }] of pictures.entries()) {
        if (id) await store.keep(id, await read());
        else profilePath = await photos.keep(await read());
        ofPictures((index + 1) / pictures.length);
      }
      profilePath = await book.write(async (writer) => {
        async function restorePage(page: NewRow[]): Promise<void> {
          if (bringsBack) await bringBack(writer, page);
          // A recovered client is a deleted one. A restore deletes nobody whom the book has.
          const held = await rowsAt(
            writer.db,
            page.filter((row) => row.deletedAt)
          );
          await merge(
            writer,
            page.filter((row) => !row.deletedAt || !held.has(keyOf(row)))
          );
        }
        await writer.inBulk(() => inPages(backup.rows, restorePage, (share) => ofRecords(share * 0.9)));
        if (!profilePath || (await readDeviceValue(writer.db, 'photoPath'))) return profilePath;
        await writeDeviceValue(writer.db, 'photoPath', profilePath);
        writer.topics.add('profile');
        return undefined;
      });
    } finally {
      // It is still set only if the profile did not take it.
      if (profilePath) await photos.remove(profilePath);
      await release();
    }
  };

  return {
    open(file, onProgress) {
      void close();
      opened = { file, release: store.hold() };
      return inTurn(() => open(file, onProgress));
    },
    restore: (backup, options) => inTurn(() => restore(backup, options)),
    close,
  };
}
