import { LIMITS } from '@/constants/limits';
import type { Unit } from '@/constants/trade';
import type { FormulaLine } from '@/schemas/records';

export type MeasuredLine = Pick<FormulaLine, 'amount' | 'unit' | 'developerPct' | 'ratio' | 'additive'>;

/** The developer that goes with the lines of one unit, strength and ratio. Without a ratio its amount is unknown. */
export interface DeveloperPortion {
  unit: Unit;
  developerPct?: number;
  ratio?: string;
  amount?: number;
}

export interface MixtureTotal {
  unit: Unit;
  color: number;
  developer?: number;
  onScale: number;
}

// Sums are taken in whole thousandths, so 0.1 + 0.2 is 0.3.
const STEPS = 10 ** LIMITS.amount.decimals;
const sumInSteps = (amounts: number[]): number => amounts.reduce((sum, amount) => sum + Math.round(amount * STEPS), 0);
const sum = (amounts: number[]): number => sumInSteps(amounts) / STEPS;

/** What a line with no oxidant or ratio of its own takes: the first one stated in its bowl in the same unit. */
export function firstStated<Line extends { unit: Unit }, Key extends keyof Line>(
  lines: readonly Line[],
  unit: Unit,
  key: Key
): Line[Key] | undefined {
  return lines.find((line) => line.unit === unit && line[key])?.[key];
}

function developerFor(colorAmounts: number[], ratio: string): number {
  const [color = NaN, developer = NaN] = ratio.split(':').map((side) => Math.round(Number(side) * STEPS));
  return Math.round((sumInSteps(colorAmounts) * developer) / color) / STEPS;
}

export function developerPortions(lines: readonly MeasuredLine[]): DeveloperPortion[] {
  const groups = new Map<string, DeveloperPortion & { colorAmounts: number[] }>();
  for (const { unit, amount, additive, ...own } of lines) {
    const developerPct = own.developerPct ?? firstStated(lines, unit, 'developerPct');
    const ratio = own.ratio ?? firstStated(lines, unit, 'ratio');
    if (additive || !(developerPct || ratio)) continue;
    const key = [unit, developerPct, ratio].join();
    groups.set(key, { unit, developerPct, ratio, colorAmounts: [...(groups.get(key)?.colorAmounts ?? []), amount] });
  }
  return [...groups.values()].map(({ colorAmounts, ...portion }) => ({
    ...portion,
    amount: portion.ratio ? developerFor(colorAmounts, portion.ratio) : undefined,
  }));
}

/** One total for each unit in the bowl. Units are never added together or converted. */
export function mixtureTotals(lines: readonly MeasuredLine[]): MixtureTotal[] {
  const portions = developerPortions(lines);
  return [...new Set(lines.map((line) => line.unit))].map((unit) => {
    const amountsOf = (parts: readonly DeveloperPortion[]): number[] =>
      parts.flatMap((part) => (part.unit === unit ? (part.amount ?? []) : []));
    const color = amountsOf(lines);
    const developer = amountsOf(portions);
    return {
      unit,
      color: sum(color),
      developer: developer.length > 0 ? sum(developer) : undefined,
      onScale: sum([...color, ...developer]),
    };
  });
}
