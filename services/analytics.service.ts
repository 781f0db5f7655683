import { endOfDay } from 'date-fns/endOfDay';
import { startOfDay } from 'date-fns/startOfDay';
import { and, between, count, eq, sql } from 'drizzle-orm';
import type { Unit } from '@/constants/trade';
import type { Book } from '@/db/book';
import { clientIndex, dailyTotals } from '@/db/tables';
import { noonOf } from '@/helpers/calendarDay';
import { splitRange, type DayRange, type Span } from '@/helpers/periods';
import { sumAmounts, type DyeUse } from '@/helpers/rankDyes';

export interface Report {
  visits: number;
  consultations: number;
  newClients: number;
  takings: { currency: string; amount: number }[];
  span: Span;
  bars: (DayRange & { visits: number })[];
  /** The most used first. */
  dyes: DyeUse[];
}

export interface AnalyticsService {
  /** Upcoming visits and additives are not counted. */
  report(range: DayRange): Promise<Report>;
}

export function createAnalyticsService(book: Book): AnalyticsService {
  return {
    report: (range) =>
      book.read(async (db) => {
        const { day, measure, unit, brand, shade } = dailyTotals;
        const amount = sql<number>`total(${dailyTotals.thousandths}) / 1000`;
        const soFar = between(day, range.from, range.to < book.today() ? range.to : book.today());
        const totals = await db
          .select({ measure, unit, brand, shade, amount })
          .from(dailyTotals)
          .where(soFar)
          .groupBy(measure, unit, brand, shade);
        const days = await db
          .select({ day, amount })
          .from(dailyTotals)
          .where(and(soFar, eq(measure, 'visits')))
          .groupBy(day);
        const [first, last] = [startOfDay(noonOf(range.from)), endOfDay(noonOf(range.to))];
        const added = await db
          .select({ clients: count() })
          .from(clientIndex)
          .where(between(clientIndex.addedAt, first.toISOString(), last.toISOString()))
          .get();

        totals.sort((a, b) => b.amount - a.amount);
        const of = (wanted: (typeof totals)[number]['measure']): typeof totals =>
          totals.filter((total) => total.measure === wanted);
        const { span, parts } = splitRange(range);
        return {
          visits: sumAmounts(days),
          consultations: sumAmounts(of('consultations')),
          newClients: added?.clients ?? 0,
          takings: of('takings').map((total) => ({ currency: total.unit, amount: total.amount })),
          span,
          bars: parts.map((part) => ({
            ...part,
            visits: sumAmounts(days.filter((row) => row.day >= part.from && row.day <= part.to)),
          })),
          dyes: of('dye').map((total) => ({ ...total, unit: total.unit as Unit })),
        };
      }),
  };
}
