import { z } from 'zod';
import { recordSchemas, type CareAdvice } from '../records';
import { field } from './field';

const { shape } = recordSchemas.careAdvice;

export const careAdviceForm = z.object({
  date: shape.date,
  product: field(shape.product),
  instructions: shape.instructions,
});

export function careAdviceToForm(today: string, advice?: CareAdvice): z.input<typeof careAdviceForm> {
  return { date: advice?.date ?? today, product: advice?.product ?? '', instructions: advice?.instructions ?? '' };
}
