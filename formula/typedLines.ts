import { hasFormula, type LineFormValues } from '@/schemas/forms/mixtureForm';
import { readDecimal, readRatio } from '@/schemas/forms/typedText';
import { formulaLineSchema } from '@/schemas/records';
import { firstStated, type MeasuredLine } from './mixture';
import type { Rescaled } from './rescale';

/** The fields that a line takes from its bowl when it has none of its own. */
export type SharedField = 'developerPct' | 'ratio';

const inEffect = (lines: LineFormValues[], line: LineFormValues, field: SharedField): string =>
  line[field] || (firstStated(lines, line.unit, field) ?? '');

/** What the live totals count while a bowl is being typed. A half-typed ratio gives no developer, never a wrong one. */
export function measureTyped(lines: LineFormValues[]): MeasuredLine[] {
  const { shape } = formulaLineSchema;
  const ratios = lines.map((line) => shape.ratio.safeParse(line.ratio.trim() ? readRatio(line.ratio) : undefined));
  const areReadable = ratios.every((ratio) => ratio.success);
  return lines.map((line, index) => ({
    amount: shape.amount.safeParse(readDecimal(line.amount)).data ?? 0,
    unit: line.unit,
    ratio: areReadable ? ratios[index]?.data : undefined,
    additive: line.additive || undefined,
  }));
}

/** Rescales the lines that are filled in, each of which keeps its place. One without a sound amount stops it. */
export function rescaleTyped(
  lines: LineFormValues[],
  rescale: <Line extends MeasuredLine>(measured: Line[]) => Rescaled<Line>
): Rescaled<{ index: number; amount: number }> {
  const filled = measureTyped(lines)
    .map((line, index) => ({ ...line, index }))
    .filter(({ index }) => lines[index] && hasFormula(lines[index]));
  return filled.every(({ amount }) => amount > 0) ? rescale(filled) : { problem: 'noColor' };
}

/** The oxidant or ratio that each color of the bowl ends up with. */
export function valuesInEffect(lines: LineFormValues[], field: SharedField): string[] {
  return lines.filter((line) => !line.additive).map((line) => inEffect(lines, line, field));
}

/** The text for each line that gives every color of the bowl one oxidant or ratio: stated once for each unit. */
export function statedOnce(lines: LineFormValues[], typed: string): string[] {
  return lines.map((line) =>
    lines.find((first) => !first.additive && first.unit === line.unit) === line ? typed : ''
  );
}

/** The lines without one. An oxidant or ratio that the others took from it passes on, so that their mix stays. */
export function withoutLine(lines: LineFormValues[], index: number): LineFormValues[] {
  const kept = lines.filter((_, place) => place !== index).map((was) => ({ was, line: { ...was } }));
  const rest = kept.map(({ line }) => line);
  const filledFirst = [...kept].sort((a, b) => Number(hasFormula(b.was)) - Number(hasFormula(a.was)));
  for (const { was, line } of filledFirst.filter((pair) => !pair.was.additive)) {
    for (const field of ['developerPct', 'ratio'] as const) {
      const had = inEffect(lines, was, field);
      if (inEffect(rest, line, field) !== had) line[field] = had;
    }
  }
  return rest;
}
