import { z } from 'zod';
import { recordSchemas, type PlanStep } from '../records';
import { field } from './field';

const { shape } = recordSchemas.planSteps;

export const planStepForm = z.object({ text: shape.text, targetDate: field(shape.targetDate) });

export function planStepToForm(step?: PlanStep): z.input<typeof planStepForm> {
  return { text: step?.text ?? '', targetDate: step?.targetDate ?? '' };
}
