import { and, eq, isNull, type SQL } from 'drizzle-orm';
import { dayOf } from '@/helpers/calendarDay';
import { mergeFields } from '@/helpers/mergeFields';
import { recordSchemas, type Fields, type Stored, type Table } from '@/schemas/records';
import { indexRows } from './clientIndex';
import type { Db } from './connection';
import { moveTotals } from './dailyTotals';
import { contentOf, toStored, type RecordRow } from './rows';
import { among, putAll } from './sqlLists';
import { records } from './tables';

export interface Stamper {
  now(): Date;
  newId(): string;
}

export interface Edit<T extends Table> {
  id: string;
  /** Fields that are left out keep their stored value, and `undefined` clears one. */
  fields: Partial<Fields<T>>;
  /** The rev that the editor loaded. */
  baseRev?: string;
}

/** Holds what a save overwrote without its editor having seen it. */
export const EARLIER_VERSIONS = 'earlierVersions';

/** Forgetting a rev can only make another device keep an earlier version that it did not need. */
const MOST_REPLACED = 20;

/** The revs that other devices may hold: the last one that was synced, and those written here since. */
function replacedBy(stored: RecordRow | undefined): string[] {
  if (!stored) return [];
  const revs = stored.pending ? [...stored.replaces, stored.rev] : [stored.rev];
  return revs.filter((_, index) => index === 0 || index > revs.length - MOST_REPLACED);
}

function withContent(content: Record<string, unknown>): Pick<RecordRow, 'data' | 'clientId' | 'date' | 'createdAt'> {
  const { clientId = null, date = null, createdAt = null } = content as Partial<RecordRow>;
  return { data: JSON.stringify(content), clientId, date, createdAt };
}

/** The one way in which records change. A writer lives for one transaction, and all that it writes shares a moment. */
export class Writer {
  readonly changedTables = new Set<string>();
  private readonly now: Date;

  constructor(
    readonly db: Db,
    private readonly stamper: Stamper
  ) {
    this.now = stamper.now();
  }

  /** Creates or edits records. One that comes out as it was keeps its stamp, so it cannot beat newer work. */
  async saveAll<T extends Table>(table: T, edits: readonly Edit<T>[]): Promise<Stored<T>[]> {
    const ids = edits.map((edit) => edit.id);
    const found = await this.rowsWhere(and(eq(records.table, table), among(records.id, ids)));
    const storedById = new Map(found.map((row) => [row.id, row]));
    const changed: RecordRow[] = [];

    const saved = edits.map(({ id, fields, baseRev }) => {
      const stored = storedById.get(id);
      const content = mergeFields(contentOf(stored), fields);
      content.createdAt ??= this.now.toISOString();
      recordSchemas[table].parse(content);
      const columns = withContent(content);
      if (stored && !stored.deletedAt && stored.data === columns.data) return stored;

      if (stored?.data && baseRev && baseRev !== stored.rev && stored.data !== columns.data) {
        changed.push(this.earlierVersionOf(stored));
      }
      const row = { table, id, deletedAt: null, ...columns, ...this.stampAfter(stored) };
      changed.push(row);
      return row;
    });
    await this.put(
      changed,
      changed.flatMap((row) => storedById.get(row.id) ?? [])
    );
    return saved.map(toStored<T>);
  }

  async save<T extends Table>(table: T, edit: Edit<T>): Promise<Stored<T>> {
    const [saved] = await this.saveAll(table, [edit]);
    return saved as Stored<T>;
  }

  remove(table: Table, id: string): Promise<void> {
    return this.removeWhere(and(eq(records.table, table), eq(records.id, id)));
  }

  /** Marks the matching records as deleted. They keep their content until the purge. */
  async removeWhere(which: SQL | undefined): Promise<void> {
    const rows = await this.rowsWhere(and(which, isNull(records.deletedAt)));
    await this.put(
      rows.map((row) => ({ ...row, ...this.stampAfter(row), deletedAt: this.now.toISOString() })),
      rows
    );
  }

  private rowsWhere(condition: SQL | undefined): Promise<RecordRow[]> {
    return this.db.select().from(records).where(condition);
  }

  /** A record's stamp always moves forward, even when the clock has gone back. */
  private stampAfter(stored: RecordRow | undefined): Pick<RecordRow, 'updatedAt' | 'rev' | 'replaces' | 'pending'> {
    const moment = Math.max(this.now.getTime(), stored ? Date.parse(stored.updatedAt) + 1 : 0);
    return {
      updatedAt: new Date(moment).toISOString(),
      rev: this.stamper.newId(),
      replaces: replacedBy(stored),
      pending: true,
    };
  }

  /** Its id is the overwritten rev, so two devices that keep the same version keep one record. */
  private earlierVersionOf(row: RecordRow): RecordRow {
    const content = { table: row.table, recordId: row.id, savedAt: row.updatedAt, fields: contentOf(row) };
    return {
      table: EARLIER_VERSIONS,
      id: row.rev,
      deletedAt: null,
      ...withContent(content),
      ...this.stampAfter(undefined),
    };
  }

  private async put(rows: RecordRow[], overwritten: RecordRow[]): Promise<void> {
    await putAll(this.db, records, [records.table, records.id], rows);
    await indexRows(this.db, rows, dayOf(this.now));
    await moveTotals(this.db, overwritten, rows);
    for (const row of rows) this.changedTables.add(row.table);
  }
}
