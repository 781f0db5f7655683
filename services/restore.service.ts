import { BOOK_TABLES } from '@/constants/book';
import { BACKUP_RECORD_BYTES } from '@/constants/import';
import type { Book } from '@/db/book';
import { isMerged } from '@/db/mergedCards';
import { contentOf, keyOf, rowsAt, type NewRow, type RecordRow } from '@/db/rows';
import { merge } from '@/db/sync/merge';
import { isLostTo } from '@/db/versions';
import type { Writer } from '@/db/writer';
import { countBy } from '@/helpers/countBy';
import { inPages } from '@/helpers/inPages';
import { beats } from '@/helpers/lastWriter';
import type { IncomingFile } from './ports/device';
import { readBackup, RestoreError, type Backup } from './restore/readBackup';

type Outcome = 'added' | 'differing' | 'same' | 'deletedSince';

export interface OpenedBackup extends Backup {
  /** How many records it has of each table, and how many stand in each way to the book's. */
  counts: Record<string, number>;
  outcomes: Record<Outcome, number>;
  deletedNames: string[];
}

export interface RestoreService {
  /** Changes nothing. Rejects with a `RestoreError`. */
  open(file: IncomingFile, onProgress?: (share: number) => void): Promise<OpenedBackup>;
  /** Merges all of a backup into the book, or none of it. */
  restore(backup: Backup, options?: { bringsBack?: boolean; onProgress?(share: number): void }): Promise<void>;
}

const isWork = ({ table }: NewRow): boolean => BOOK_TABLES.some((name) => name === table);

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

export function createRestoreService(book: Book): RestoreService {
  return {
    async open({ size, bytes }, onProgress) {
      if (size > BACKUP_RECORD_BYTES) throw new RestoreError('tooLarge');
      const backup = await readBackup(await bytes(), (share) => onProgress?.(share * 0.8));
      const outcomes = { added: 0, differing: 0, same: 0, deletedSince: 0 };
      const deletedNames: string[] = [];
      async function compare(page: NewRow[]): Promise<void> {
        const found = await book.read((db) => rowsAt(db, page));
        for (const row of page) {
          const outcome = outcomeOf(row, found.get(keyOf(row)));
          outcomes[outcome] += 1;
          if (outcome === 'deletedSince' && row.table === 'clients') deletedNames.push(String(contentOf(row).name));
        }
      }
      await inPages(backup.rows, compare, (share) => onProgress?.(0.8 + share * 0.2));
      return { ...backup, outcomes, deletedNames, counts: countBy(backup.rows, 'table') };
    },

    restore: ({ rows }, { bringsBack, onProgress } = {}) =>
      book.write((writer) => {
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
        return inPages(rows, restorePage, onProgress);
      }),
  };
}
