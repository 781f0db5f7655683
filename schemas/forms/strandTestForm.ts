import { z } from 'zod';
import { ZONES, type Zone } from '@/constants/trade';
import { recordSchemas, strandZoneSchema, type Fields, type StrandTest } from '../records';
import { field } from './field';
import {
  linesForm,
  minutesForm,
  mixtureToForm,
  NOTHING_TYPED,
  typedFormulaForm,
  type TypedFormula,
  type EditorContext,
  type MixtureFormValues,
} from './mixtureForm';
import { NO_PHOTO_CHANGES, type WithPhotoChanges } from './photoChanges';
import { dayWithinAYearOf } from './visitForm';

export interface StrandTestFormValues extends WithPhotoChanges {
  date: string;
  zones: (MixtureFormValues & { zone: Zone; result: string })[];
  notes: string;
  typed: TypedFormula;
}

export function strandTestForm(
  context: EditorContext
): z.ZodType<Omit<Fields<'strandTests'>, 'clientId'>, StrandTestFormValues> {
  const zone = strandZoneSchema.extend({
    minutes: minutesForm,
    lines: linesForm(context.oxidantScale),
    result: field(strandZoneSchema.shape.result),
  });
  return z
    .object({
      date: dayWithinAYearOf(context.today),
      zones: z.array(zone),
      notes: field(recordSchemas.strandTests.shape.notes),
      typed: typedFormulaForm,
    })
    .transform(({ typed, ...fields }) => fields);
}

export function strandTestToForm(context: EditorContext, test?: StrandTest): StrandTestFormValues {
  return {
    date: test?.date ?? context.today,
    zones: ZONES.map((zone, index) => ({
      ...mixtureToForm(test?.zones[index], context),
      zone,
      result: test?.zones[index]?.result ?? '',
    })),
    notes: test?.notes ?? '',
    typed: NOTHING_TYPED,
    photos: NO_PHOTO_CHANGES,
  };
}
