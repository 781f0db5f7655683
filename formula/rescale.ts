import { LIMITS } from '@/constants/limits';
import type { Unit } from '@/constants/trade';
import { mixtureTotals, THOUSANDTHS, type MeasuredLine } from './mixture';

/** `tooLittle`: some line would get nothing. `tooMuch`: some line would pass the limit on an amount. */
export type SplitProblem = 'tooLittle' | 'tooMuch';
export type Rescaled<Line> = { lines: Line[] } | { problem: SplitProblem | 'noColor' };

/** What a salon scale shows, in thousandths. A tenth of an ounce is nearly 3 g, too coarse to keep a proportion. */
const STEP: Record<Unit, number> = { g: 100, ml: 100, oz: 10 };

const sum = (values: readonly number[]): number => values.reduce((total, value) => total + value, 0);

/** Splits a total in proportion to the weights, in whole steps that add up exactly. No part is less than one step. */
export function splitAmount(total: number, unit: Unit, weights: readonly number[]): number[] | SplitProblem {
  const exact = Math.round(total * THOUSANDTHS);
  const steps = Math.floor(exact / STEP[unit]);
  if (!(steps >= weights.length)) return 'tooLittle';
  if (total > LIMITS.amount.max * weights.length) return 'tooMuch';

  const shares = weights.map((weight) => (steps * weight) / sum(weights));
  const parts = shares.map((share) => ({ share, steps: Math.max(1, Math.round(share)) }));
  const missing = steps - sum(parts.map((part) => part.steps));
  const change = Math.sign(missing);
  for (let left = Math.abs(missing); left > 0; left--) {
    const furthest = parts
      .filter((part) => part.steps + change > 0)
      .reduce((a, b) => ((b.share - b.steps) * change > (a.share - a.steps) * change ? b : a));
    furthest.steps += change;
  }
  // What a total has beyond whole steps, as 22.25 has, goes to the largest part.
  const largest = shares.indexOf(Math.max(...shares));
  const amounts = parts.map(
    (part, index) => (part.steps * STEP[unit] + (index === largest ? exact % STEP[unit] : 0)) / THOUSANDTHS
  );
  return amounts.some((amount) => amount > LIMITS.amount.max) ? 'tooMuch' : amounts;
}

/** The bowl's amount of color, without additives. Units are never added together, so it is in the first color's. */
export function amountOfColor(lines: readonly MeasuredLine[]): { amount: number; unit: Unit } | undefined {
  const [total] = mixtureTotals(lines.filter((line) => !line.additive));
  return total && { amount: total.color, unit: total.unit };
}

/** The colors of one unit are split together, and each additive is scaled alone. */
function rescale<Line extends MeasuredLine>(lines: readonly Line[], factor: number, color?: number): Rescaled<Line> {
  const scaled = lines.map((line) => ({ ...line }));
  const groups = new Map<Unit | Line | undefined, Line[]>();
  for (const line of scaled) {
    const key = line.additive ? line : line.unit;
    groups.set(key, [...(groups.get(key) ?? []), line]);
  }
  const main = groups.get(amountOfColor(lines)?.unit);
  if (!main) return { problem: 'noColor' };

  for (const group of groups.values()) {
    const [{ unit }] = group as [Line];
    const weights = group.map((line) => line.amount);
    const steps = Math.max(group.length, Math.round((Math.round(sum(weights) * THOUSANDTHS) * factor) / STEP[unit]));
    const total = (group === main ? color : undefined) ?? (steps * STEP[unit]) / THOUSANDTHS;
    const amounts = factor > 0 ? splitAmount(total, unit, weights) : 'tooLittle';
    if (typeof amounts === 'string') return { problem: amounts };
    group.forEach((line, index) => (line.amount = amounts[index] ?? line.amount));
  }
  return { lines: scaled };
}

/** A quarter more is a factor of 1.25. The developer follows by its ratio. */
export function rescaleBy<Line extends MeasuredLine>(lines: readonly Line[], factor: number): Rescaled<Line> {
  return rescale(lines, factor);
}

/** The lines with `amountOfColor` brought to the given amount. */
export function rescaleTo<Line extends MeasuredLine>(lines: readonly Line[], amount: number): Rescaled<Line> {
  return rescale(lines, amount / (amountOfColor(lines)?.amount ?? NaN), amount);
}
