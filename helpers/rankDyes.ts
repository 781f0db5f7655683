import type { Unit } from '@/constants/trade';
import { fold } from './fold';

export interface DyeUse {
  brand: string;
  shade: string;
  unit: Unit;
  amount: number;
}

export const sumAmounts = (rows: { amount: number }[]): number => rows.reduce((all, row) => all + row.amount, 0);

/** Adds up one unit's dyes by brand or by shade. Spellings that differ only in case or accents are one dye. */
export function rankDyes(dyes: DyeUse[], unit: Unit, by: 'brand' | 'shade'): { name: string; amount: number }[] {
  const ranked = new Map<string, { name: string; amount: number }>();
  for (const dye of dyes.filter((used) => used.unit === unit)) {
    const typed = by === 'brand' ? dye.brand : `${dye.brand} ${dye.shade}`.trim();
    const { name = typed, amount = 0 } = ranked.get(fold(typed)) ?? {};
    ranked.set(fold(typed), { name, amount: amount + dye.amount });
  }
  return [...ranked.values()].sort((a, b) => b.amount - a.amount);
}
