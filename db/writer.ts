import { EARLIER_VERSIONS } from '@/constants/sync';
import { dayOf } from '@/helpers/calendarDay';
import { mergeFields } from '@/helpers/mergeFields';
import { recordSchemas, type Fields, type Stored, type Table } from '@/schemas/records';
import type { Db } from './connection';
import { derive } from './derived';
import { followUndeletes } from './photoRows';
import { columnsOf, contentOf, keyOf, rowsAt, toStored, type NewRow, type RecordKey, type RecordRow } from './rows';
import { putAll } from './sqlLists';
import { records } from './tables';
import { earlierVersionOf, isLostTo, stampAfter } from './versions';

export interface Stamper {
  now(): Date;
  newId(): string;
}

export interface Edit<T extends Table> {
  id: string;
  /** Fields that are left out keep their stored value, and `undefined` clears one. */
  fields: Partial<Fields<T>>;
  /** The rev that the editor loaded. A change that has arrived since is kept as an earlier version. */
  baseRev?: string;
}

/**
 * What a commit announces: its tables, `queue` when it left something to send, `sync` when sync got further, and
 * `erased` when something is gone for good.
 */
export type Topic = Table | 'drafts' | 'backup' | 'queue' | 'sync' | 'photoFiles' | 'erased';

/** A record as the colorist saw it. */
export type Seen = RecordKey & { rev?: string };

export interface Change {
  row: NewRow;
  /** The row that it overwrites. */
  stored?: RecordRow;
}

/** The one way in which records change. A writer lives for one transaction, and all that it writes shares a moment. */
export class Writer {
  readonly topics = new Set<string>();
  readonly now: Date;
  readonly newId: () => string;
  private bulk?: Record<'before' | 'after', NewRow[]>[];

  constructor(
    readonly db: Db,
    { now, newId }: Stamper
  ) {
    this.now = now();
    this.newId = newId;
  }

  /** Creates or edits records. One that comes out as it was keeps its stamp, so it cannot beat newer work. */
  async saveAll<T extends Table>(table: T, edits: readonly Edit<T>[]): Promise<Stored<T>[]> {
    const found = await rowsAt(
      this.db,
      edits.map(({ id }) => ({ table, id }))
    );
    const changes: Change[] = [];
    const saved = edits.map(({ id, fields, baseRev }) => {
      const stored = found.get(keyOf({ table, id }));
      const content = mergeFields(contentOf(stored), fields);
      content.createdAt ??= this.now.toISOString();
      recordSchemas[table].parse(content);
      const columns = columnsOf(content);
      if (stored && !stored.deletedAt && stored.data === columns.data) return stored;

      const row = { table, id, deletedAt: null, ...columns, ...this.stamp(stored, baseRev) };
      changes.push({ row, stored });
      return row;
    });
    await this.put(changes);
    return saved.map(toStored<T>);
  }

  async save<T extends Table>(table: T, edit: Edit<T>): Promise<Stored<T>> {
    const [saved] = await this.saveAll(table, [edit]);
    return saved as Stored<T>;
  }

  remove(table: Table, id: string, baseRev?: string): Promise<void> {
    return this.removeAll([{ table, id, rev: baseRev }]);
  }

  /** Marks records as deleted. They keep their content until the purge. */
  async removeAll(seen: readonly Seen[], deletedAt = this.now.toISOString()): Promise<void> {
    const found = await rowsAt(this.db, seen);
    await this.put(
      seen.flatMap((key) => {
        const stored = found.get(keyOf(key));
        return stored && !stored.deletedAt
          ? { stored, row: { ...stored, ...this.stamp(stored, key.rev), deletedAt } }
          : [];
      })
    );
  }

  async undelete(rows: readonly RecordRow[]): Promise<void> {
    if (rows.length === 0) return;
    await this.put(rows.map((stored) => ({ stored, row: { ...stored, ...this.stamp(stored), deletedAt: null } })));
  }

  stamp(stored: RecordRow | undefined, seenRev = stored?.rev): ReturnType<typeof stampAfter> {
    return stampAfter(stored, this.newId(), this.now.getTime(), seenRev === stored?.rev);
  }

  /** Writes rows as they are stamped, with all that derives from them. What one overwrites unseen is kept. */
  async put(changes: readonly Change[]): Promise<void> {
    const now = this.now.toISOString();
    const rows = changes.map(({ row }) =>
      Object.assign(row, { keptSince: row.deletedAt || row.table === EARLIER_VERSIONS ? now : null, rejection: null })
    );
    await putAll(this.db, records, [records.table, records.id], rows);
    const before = changes.flatMap(({ stored }) => stored ?? []);
    if (this.bulk) this.bulk.push({ before, after: rows });
    else await derive(this.db, before, rows, dayOf(this.now));
    for (const { table, pending, data } of rows) {
      this.topics.add(table);
      if (pending) this.topics.add('queue');
      if (!data) this.topics.add('erased');
    }
    await this.undelete(await followUndeletes(this.db, changes));
    await this.keepVersions(changes.flatMap(({ row, stored }) => (stored && isLostTo(stored, row) ? stored : [])));
  }

  /** For many pages of changes: what derives from them is worked out once, after the last. */
  async inBulk(work: () => Promise<void>): Promise<void> {
    const pages: typeof this.bulk = (this.bulk = []);
    await work();
    this.bulk = undefined;
    await derive(
      this.db,
      pages.flatMap(({ before }) => before),
      pages.flatMap(({ after }) => after),
      dayOf(this.now)
    );
  }

  /** A version that is kept already, or was restored or discarded, is left as it is. */
  async keepVersions(losers: readonly NewRow[]): Promise<void> {
    if (losers.length === 0) return;
    const versions = losers.map(earlierVersionOf);
    const known = await rowsAt(this.db, versions);
    await this.put(versions.filter((row) => !known.has(keyOf(row))).map((row) => ({ row })));
  }
}
