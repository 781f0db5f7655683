import { z } from 'zod';
import { isBuiltInProcedure, type Level } from '@/constants/trade';
import { problem } from '../problem';
import { bowlSchema, diagnosticSchema, recordSchemas, type Bowl, type Fields, type Visit } from '../records';
import { day } from '../values';
import { field } from './field';
import {
  linesForm,
  minutesForm,
  mixtureToForm,
  NOTHING_TYPED,
  typedFormulaForm,
  type TypedFormula,
  hasFormula,
  type EditorContext,
  type MixtureFormValues,
} from './mixtureForm';
import { NO_PHOTO_CHANGES, type WithPhotoChanges } from './photoChanges';
import { readDecimal, readPrice } from './typedText';

export interface BowlFormValues extends MixtureFormValues {
  label: string;
  note: string;
}

export interface VisitFormValues extends WithPhotoChanges {
  date: string;
  price: string;
  procedures: string[];
  otherProcedure: string;
  diagnostic: {
    naturalLevel: Level | null;
    currentLevel: Level | null;
    grayPct: string;
    undertone: string;
    porosity: string;
  };
  typed: TypedFormula;
  bowls: BowlFormValues[];
  resultNotes: string;
  nextTime: string;
}

export function dayWithinAYearOf(today: string): typeof day {
  const latest = `${Number(today.slice(0, 4)) + 1}${today.slice(4)}`;
  return day.refine((date) => date <= latest, problem('tooFarAhead'));
}

const level = diagnosticSchema.shape.naturalLevel
  .unwrap()
  .nullable()
  .transform((chosen) => chosen ?? undefined);

const diagnosticForm = z.object({
  naturalLevel: level,
  currentLevel: level,
  grayPct: field(diagnosticSchema.shape.grayPct, (typed) => readDecimal(typed.replace('%', ''))),
  undertone: field(diagnosticSchema.shape.undertone),
  porosity: field(diagnosticSchema.shape.porosity),
});

const isUsed = ({ lines, label, minutes, note }: Bowl): boolean =>
  lines.length > 0 || (label ?? minutes ?? note) !== undefined;

/** A visit that has a price keeps its currency when the setting changes. */
export function currencyOf(visit: Visit | undefined, context: EditorContext): string {
  return visit?.currency ?? context.currency;
}

export function visitForm(
  context: EditorContext,
  visit?: Visit
): z.ZodType<Omit<Fields<'visits'>, 'clientId'>, VisitFormValues> {
  const { shape } = recordSchemas.visits;
  const currency = currencyOf(visit, context);
  const bowl = bowlSchema.extend({
    label: field(bowlSchema.shape.label),
    note: field(bowlSchema.shape.note),
    minutes: minutesForm,
    lines: linesForm(context.oxidantScale),
  });
  return z
    .object({
      date: dayWithinAYearOf(context.today),
      price: field(shape.price, (typed) => readPrice(typed, currency, context.decimalMark)),
      procedures: shape.procedures,
      otherProcedure: shape.procedures.element,
      diagnostic: diagnosticForm,
      typed: typedFormulaForm,
      bowls: z.array(bowl),
      resultNotes: field(shape.resultNotes),
      nextTime: field(shape.nextTime),
    })
    .transform(({ otherProcedure, typed, ...fields }) => ({
      ...fields,
      procedures: [...new Set([...fields.procedures, otherProcedure])].filter(Boolean),
      bowls: fields.bowls.filter(isUsed),
      currency: fields.price === undefined ? undefined : currency,
    }));
}

export function bowlToForm(bowl: Bowl | undefined, context: EditorContext): BowlFormValues {
  return { ...mixtureToForm(bowl, context), label: bowl?.label ?? '', note: bowl?.note ?? '' };
}

export function isBlankBowl({ lines, label, note, minutes }: BowlFormValues): boolean {
  return !lines.some(hasFormula) && !label && !note && !minutes;
}

export function visitToForm(context: EditorContext, visit?: Partial<Visit>): VisitFormValues {
  const { diagnostic = {}, bowls = [], procedures = [] } = visit ?? {};
  const otherProcedure = procedures.find((procedure) => !isBuiltInProcedure(procedure)) ?? '';
  return {
    date: visit?.date ?? context.today,
    price: context.print.typed(visit?.price ?? ''),
    procedures: procedures.filter((procedure) => procedure !== otherProcedure),
    otherProcedure,
    diagnostic: {
      naturalLevel: diagnostic.naturalLevel ?? null,
      currentLevel: diagnostic.currentLevel ?? null,
      grayPct: String(diagnostic.grayPct ?? ''),
      undertone: diagnostic.undertone ?? '',
      porosity: diagnostic.porosity ?? '',
    },
    typed: NOTHING_TYPED,
    photos: NO_PHOTO_CHANGES,
    bowls: (bowls.length > 0 ? bowls : [undefined]).map((bowl) => bowlToForm(bowl, context)),
    resultNotes: visit?.resultNotes ?? '',
    nextTime: visit?.nextTime ?? '',
  };
}
