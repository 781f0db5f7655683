import { z } from 'zod';
import type { OxidantScale, Unit, Zone } from '@/constants/trade';
import { bowlSchema, formulaLineSchema, type Bowl, type FormulaLine } from '../records';
import { problem } from '../problem';
import { field } from './field';
import { readDecimal, readOxidant, readRatio } from './typedText';

export interface LineFormValues {
  id: string;
  brand: string;
  shade: string;
  amount: string;
  unit: Unit;
  developerPct: string;
  ratio: string;
  additive: boolean;
}

/** What a bowl and a strand zone have in common. */
export interface MixtureFormValues {
  id: string;
  minutes: string;
  lines: LineFormValues[];
}

/** A formula that is being typed as text, with the answers given for each of its bowls. */
export interface TypedFormula {
  isOpen: boolean;
  text: string;
  amounts: Record<string, string>;
  zones: Record<string, Zone[]>;
}

export const NOTHING_TYPED: TypedFormula = { isOpen: false, text: '', amounts: {}, zones: {} };

/** Text that has not become bowls would be lost by a save. */
export const typedFormulaForm: z.ZodType<unknown, TypedFormula> = z
  .custom<TypedFormula>()
  .refine(({ text }) => !text.trim(), { path: ['text'], error: problem('unusedText') });

/** What an editor needs to know about the colorist to turn a record into text and back. */
export interface EditorContext {
  today: string;
  defaultUnit: Unit;
  oxidantScale: OxidantScale;
  currency: string;
  decimalMark: string;
  newId: () => string;
  print: { typed: (value: number | string) => string; oxidant: (pct: number) => string };
}

export function hasFormula({ shade, amount, developerPct, ratio }: LineFormValues): boolean {
  return [shade, amount, developerPct, ratio].some((typed) => typed.trim() !== '');
}

/** A new line starts with the brand of the line above. Any other brand was typed, and is not dropped unasked. */
function wasLeftBlank(line: LineFormValues, bowl: LineFormValues[]): boolean {
  if (hasFormula(line)) return false;
  return line.brand.trim() === '' || bowl.some((other) => other.brand === line.brand && hasFormula(other));
}

export function linesForm(scale: OxidantScale): z.ZodType<FormulaLine[], LineFormValues[]> {
  const { shape } = formulaLineSchema;
  const line = formulaLineSchema.extend({
    amount: field(shape.amount, readDecimal),
    developerPct: field(shape.developerPct, (typed) => readOxidant(typed, scale)),
    ratio: field(shape.ratio, readRatio),
    additive: z.boolean().transform((isAdditive) => isAdditive || undefined),
  });
  return z
    .custom<LineFormValues[]>()
    .transform((lines) => lines.map((typed) => (wasLeftBlank(typed, lines) ? undefined : typed)))
    .pipe(z.array(line.optional()))
    .transform((lines) => lines.filter((kept) => kept !== undefined));
}

export const minutesForm = field(bowlSchema.shape.minutes, readDecimal);

export function blankLine(id: string, { brand = '', unit }: { brand?: string; unit: Unit }): LineFormValues {
  return { id, brand, shade: '', amount: '', unit, developerPct: '', ratio: '', additive: false };
}

export function mixtureToForm(mixture: Bowl | undefined, context: EditorContext): MixtureFormValues {
  const { print, newId, defaultUnit } = context;
  const lines = (mixture?.lines ?? []).map((line) => ({
    id: line.id,
    brand: line.brand,
    shade: line.shade,
    amount: print.typed(line.amount),
    unit: line.unit,
    developerPct: line.developerPct === undefined ? '' : print.oxidant(line.developerPct),
    ratio: print.typed(line.ratio ?? ''),
    additive: line.additive ?? false,
  }));
  return {
    id: mixture?.id ?? newId(),
    minutes: String(mixture?.minutes ?? ''),
    lines: lines.length > 0 ? lines : [blankLine(newId(), { unit: defaultUnit })],
  };
}
