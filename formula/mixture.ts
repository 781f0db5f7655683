import { LIMITS } from '@/constants/limits';
import type { Unit } from '@/constants/trade';
import type { Bowl, FormulaLine } from '@/schemas/records';

export type MeasuredLine = Pick<FormulaLine, 'amount' | 'unit' | 'developerPct' | 'ratio' | 'additive'>;

/** The developer that goes with the lines of one unit, strength and ratio. Without a ratio its amount is unknown. */
interface DeveloperPortion<Line> {
  lines: Line[];
  unit: Unit;
  developerPct?: number;
  ratio?: string;
  amount?: number;
}

interface MixtureTotal {
  unit: Unit;
  color: number;
  developer?: number;
  /** Unknown while an oxidant has no ratio. */
  onScale?: number;
}

// Sums are taken in whole thousandths, so 0.1 + 0.2 is 0.3.
export const THOUSANDTHS = 10 ** LIMITS.amount.decimals;
export const inThousandths = (amounts: number[]): number =>
  amounts.reduce((sum, amount) => sum + Math.round(amount * THOUSANDTHS), 0);
export const sum = (amounts: number[]): number => inThousandths(amounts) / THOUSANDTHS;

export const hasLines = ({ lines }: Pick<Bowl, 'lines'>): boolean => lines.length > 0;

/** How much developer goes with one part of color. */
export function factorOf(ratio: string): number {
  const [color, developer] = ratio.split(':');
  return Number(developer) / Number(color);
}

/** What a line with no oxidant or ratio of its own takes: the first one stated in its bowl in the same unit. */
export function firstStated<Line extends { unit: Unit }, Key extends keyof Line>(
  lines: readonly Line[],
  unit: Unit,
  key: Key
): Line[Key] | undefined {
  return lines.find((line) => line.unit === unit && line[key])?.[key];
}

function developerFor(colorAmounts: number[], ratio: string): number {
  const [color = NaN, developer = NaN] = ratio.split(':').map((side) => Math.round(Number(side) * THOUSANDTHS));
  return Math.round((inThousandths(colorAmounts) * developer) / color) / THOUSANDTHS;
}

export function developerPortions<Line extends MeasuredLine>(lines: readonly Line[]): DeveloperPortion<Line>[] {
  const portions = new Map<string, DeveloperPortion<Line>>();
  for (const line of lines) {
    const { unit } = line;
    const developerPct = line.developerPct ?? firstStated(lines, unit, 'developerPct');
    const ratio = line.ratio ?? firstStated(lines, unit, 'ratio');
    if (line.additive || !(developerPct || ratio)) continue;
    const key = [unit, developerPct, ratio].join();
    const served = [...(portions.get(key)?.lines ?? []), line];
    const amount = ratio
      ? developerFor(
          served.map((color) => color.amount),
          ratio
        )
      : undefined;
    portions.set(key, { unit, developerPct, ratio, amount, lines: served });
  }
  return [...portions.values()];
}

/** One total for each unit in the bowl. Units are never added together or converted. */
export function mixtureTotals(lines: readonly MeasuredLine[]): MixtureTotal[] {
  const portions = developerPortions(lines);
  return [...new Set(lines.map((line) => line.unit))].map((unit) => {
    const amountsOf = (parts: readonly { unit: Unit; amount?: number }[]): number[] =>
      parts.flatMap((part) => (part.unit === unit ? (part.amount ?? []) : []));
    const color = amountsOf(lines);
    const developer = amountsOf(portions);
    return {
      unit,
      color: sum(color),
      developer: developer.length > 0 ? sum(developer) : undefined,
      onScale: portions.some((portion) => portion.unit === unit && !portion.ratio)
        ? undefined
        : sum([...color, ...developer]),
    };
  });
}
