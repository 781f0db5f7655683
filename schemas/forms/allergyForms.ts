import { z } from 'zod';
import { problem } from '../problem';
import { recordSchemas, type AllergyTest, type Caution, type Fields } from '../records';
import { field } from './field';

type AllergyTestValues = Required<Omit<Fields<'allergyTests'>, 'clientId'>>;

export function allergyTestForm(today: string): z.ZodType<Omit<Fields<'allergyTests'>, 'clientId'>, AllergyTestValues> {
  const { date, time, product, result, notes } = recordSchemas.allergyTests.shape;
  return z.object({
    date: date.refine((day) => day <= today, problem('notYet')),
    time,
    product,
    result,
    notes: field(notes),
  });
}

export function allergyTestToForm(test: Pick<AllergyTest, 'date' | 'time'> & Partial<AllergyTest>): AllergyTestValues {
  const { date, time, product = '', result = 'pending', notes = '' } = test;
  return { date, time, product, result, notes };
}

const { shape } = recordSchemas.cautions;

/** An allergy has to say to what, and so does whatever has no name of its own. */
export const cautionForm = z
  .object({ kind: shape.kind, text: field(shape.text), date: field(shape.date) })
  .refine(({ kind, text }) => text || (kind !== 'allergy' && kind !== 'other'), {
    path: ['text'],
    error: problem('required'),
  });

export function cautionToForm(caution?: Caution): z.input<typeof cautionForm> {
  return { kind: caution?.kind ?? 'allergy', text: caution?.text ?? '', date: caution?.date ?? '' };
}
