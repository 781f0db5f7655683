import { and, isNotNull, lte, sql } from 'drizzle-orm';
import type { Level } from '@/constants/trade';
import type { Book } from '@/db/book';
import type { Db } from '@/db/connection';
import {
  currentLevel,
  hasFormula,
  listOnCard,
  liveOnCard,
  newestFirst,
  storedColumns,
  toStored,
  type Page,
} from '@/db/rows';
import { records } from '@/db/tables';
import { formulaChanges, type FormulaChange } from '@/formula/changes';
import { hasLines } from '@/formula/mixture';
import type { Visit } from '@/schemas/records';

/** `changes` is absent for a visit with no formula, and for the first that has one. */
export type VisitInHistory = Visit & { changes?: FormulaChange[] };

export interface HistoryService {
  page(clientId: string, page: Page): Promise<VisitInHistory[]>;
  /** The levels that the latest visits left the hair at, the oldest first. */
  levels(clientId: string, most: number): Promise<{ id: string; date: string; level: Level }[]>;
}

async function formulaBefore(db: Db, { clientId, date, createdAt, id }: Visit): Promise<Visit[]> {
  const isOlder = sql`${[records.date, records.createdAt, records.id]} < ${[date, createdAt ?? '', id]}`;
  const rows = await db
    .select(storedColumns)
    .from(records)
    .where(and(liveOnCard(clientId, 'visits'), isOlder, hasFormula))
    .orderBy(...newestFirst)
    .limit(1);
  return rows.map(toStored<'visits'>);
}

export function createHistoryService(book: Book): HistoryService {
  return {
    page: (clientId, page) =>
      book.read(async (db) => {
        const visits = await listOnCard(db, 'visits', clientId, page);
        const formulas = visits.filter(({ bowls }) => bowls.some(hasLines));
        const oldest = formulas.at(-1);
        if (oldest) formulas.push(...(await formulaBefore(db, oldest)));
        return visits.map((visit) => {
          const previous = formulas.includes(visit) && formulas[formulas.indexOf(visit) + 1];
          return previous ? { ...visit, changes: formulaChanges(previous.bowls, visit.bowls) } : visit;
        });
      }),

    async levels(clientId, most) {
      const rows = await book.read((db) =>
        db
          .select({ id: records.id, date: sql<string>`${records.date}`, level: currentLevel })
          .from(records)
          .where(and(liveOnCard(clientId, 'visits'), lte(records.date, book.today()), isNotNull(currentLevel)))
          .orderBy(...newestFirst)
          .limit(most)
      );
      return rows.reverse();
    },
  };
}
