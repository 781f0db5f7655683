import { and, eq, sql } from 'drizzle-orm';
import type { Fields } from '@/schemas/records';
import type { Db } from './connection';
import { contentOf, type RecordRow } from './rows';
import { among, putAll } from './sqlLists';
import { dailyTotals } from './tables';

type Total = typeof dailyTotals.$inferSelect;

function totalsOf({ date, procedures, price, currency, bowls }: Fields<'visits'>): Total[] {
  const total = (measure: Total['measure'], amount: number, unit = '', brand = '', shade = ''): Total => ({
    day: date,
    measure,
    unit,
    brand,
    shade,
    thousandths: Math.round(amount * 1000),
  });
  const dyes = bowls.flatMap((bowl) => bowl.lines).filter((line) => !line.additive);
  return [
    total('visits', 1),
    total('consultations', Number(procedures.includes('consultation'))),
    total('takings', price ?? 0, currency),
    ...dyes.map(({ amount, unit, brand, shade }) => total('dye', amount, unit, brand, shade)),
  ];
}

/** Takes what some visits were out of the totals, and adds what they are now. */
export async function moveTotals(db: Db, before: readonly RecordRow[], after: readonly RecordRow[]): Promise<void> {
  const changes = new Map<string, Total>();
  function count(row: RecordRow, sign: number): void {
    if (row.table !== 'visits' || row.deletedAt) return;
    for (const { thousandths, ...place } of totalsOf(contentOf(row) as Fields<'visits'>)) {
      const key = JSON.stringify(place);
      changes.set(key, { ...place, thousandths: (changes.get(key)?.thousandths ?? 0) + sign * thousandths });
    }
  }
  before.forEach((row) => count(row, -1));
  after.forEach((row) => count(row, 1));

  const { day, measure, unit, brand, shade, thousandths } = dailyTotals;
  const moved = [...changes.values()].filter((change) => change.thousandths !== 0);
  await putAll(db, dailyTotals, [day, measure, unit, brand, shade], moved, {
    thousandths: sql`${thousandths} + excluded.thousandths`,
  });

  const lowered = moved.filter((change) => change.thousandths < 0).map((change) => change.day);
  if (lowered.length > 0) await db.delete(dailyTotals).where(and(among(day, lowered), eq(thousandths, 0)));
}
