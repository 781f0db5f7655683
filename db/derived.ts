import { and, getTableColumns, gt, isNull, sql } from 'drizzle-orm';
import type { Bowl, Fields } from '@/schemas/records';
import { indexRows } from './clientIndex';
import type { Db } from './connection';
import { moveTotals } from './dailyTotals';
import { moveDyeUses } from './dyeUses';
import { contentOf, type NewRow } from './rows';
import { clientIndex, dailyTotals, dyeUses, records } from './tables';
import type { Counted } from './tally';

export const DERIVED_TABLES = [clientIndex, dailyTotals, dyeUses];

/** Brings all that is derived from `records` up to date with a write, in the same transaction. */
export async function derive(
  db: Db,
  before: readonly NewRow[],
  after: readonly NewRow[],
  today: string
): Promise<void> {
  function counted<T extends 'visits' | 'strandTests'>(
    table: T,
    mixturesOf: (fields: Fields<T>) => Bowl[]
  ): Counted<T>[] {
    return [before, after].flatMap((rows) =>
      rows
        .filter((row) => row.table === table && !row.deletedAt)
        .map((row) => (row.content ?? contentOf(row)) as Fields<T>)
        .map((fields) => ({ fields, mixtures: mixturesOf(fields), sign: rows === after ? 1 : -1 }))
    );
  }
  const visits = counted('visits', (visit) => visit.bowls);
  await moveTotals(db, visits);
  await moveDyeUses(db, [...visits, ...counted('strandTests', (test) => test.zones)]);
  await indexRows(db, before, after, today);
}

/** Works it all out anew, so that a migration need only give the tables their shape. */
export async function deriveAfresh(db: Db, today: string): Promise<void> {
  for (const table of DERIVED_TABLES) await db.delete(table);
  const place = sql<number>`rowid`;
  for (let last: number | undefined = 0; last !== undefined;) {
    const rows: (NewRow & { place: number })[] = await db
      .select({ ...getTableColumns(records), place })
      .from(records)
      .where(and(gt(place, last), isNull(records.deletedAt)))
      .orderBy(place)
      .limit(1000);
    await derive(db, [], rows, today);
    last = rows.at(-1)?.place;
  }
}
