import { and, eq, sql } from 'drizzle-orm';
import type { Db } from './connection';
import { among, putAll } from './sqlLists';
import { dailyTotals } from './tables';
import { tally, type Counted } from './tally';

type Place = [
  day: string,
  measure: typeof dailyTotals.$inferSelect.measure,
  unit?: string,
  brand?: string,
  shade?: string,
];

/** Takes what some visits were out of the totals, and adds what they are now. */
export async function moveTotals(db: Db, visits: readonly Counted<'visits'>[]): Promise<void> {
  const moved = tally<Place>((add) => {
    for (const { fields, sign } of visits) {
      const { date, procedures, price, currency, bowls } = fields;
      const count = (amount: number, ...place: Place): void => add(place, sign * Math.round(amount * 1000));
      count(1, date, 'visits');
      if (procedures.includes('consultation')) count(1, date, 'consultations');
      if (price) count(price, date, 'takings', currency);
      for (const { lines } of bowls) {
        for (const { amount, unit, brand, shade, additive } of lines)
          if (!additive) count(amount, date, 'dye', unit, brand, shade);
      }
    }
  }).map(([[day, measure, unit = '', brand = '', shade = ''], thousandths]) => ({
    day,
    measure,
    unit,
    brand,
    shade,
    thousandths,
  }));

  const { day, measure, unit, brand, shade, thousandths } = dailyTotals;
  await putAll(db, dailyTotals, [day, measure, unit, brand, shade], moved, {
    thousandths: sql`${thousandths} + excluded.thousandths`,
  });

  const lowered = moved.filter((change) => change.thousandths < 0).map((change) => change.day);
  if (lowered.length > 0) await db.delete(dailyTotals).where(and(among(day, lowered), eq(thousandths, 0)));
}
