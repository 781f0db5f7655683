import type { Book } from '@/db/book';
import type { Db } from '@/db/connection';
import { listOnCard } from '@/db/rows';
import type { Edit } from '@/db/writer';
import type { PlanStep } from '@/schemas/records';

export interface PlanService {
  steps(clientId: string): Promise<PlanStep[]>;
  /** A new step goes to the end of the plan, not done. */
  save(edit: Edit<'planSteps'> & { fields: { clientId: string } }): Promise<PlanStep>;
  setDone(id: string, done: boolean): Promise<PlanStep>;
  /** Moves a step one place up or down. */
  move(step: Pick<PlanStep, 'id' | 'clientId'>, by: -1 | 1): Promise<void>;
}

/** Two devices can give the same order to different steps. Every device then shows the older one first. */
export function inPlanOrder(steps: PlanStep[]): PlanStep[] {
  return steps.sort((a, b) => a.order - b.order || (a.createdAt + a.id < b.createdAt + b.id ? -1 : 1));
}

export async function readPlan(db: Db, clientId: string): Promise<PlanStep[]> {
  return inPlanOrder(await listOnCard(db, 'planSteps', clientId));
}

export function createPlanService(book: Book): PlanService {
  return {
    steps: (clientId) => book.read((db) => readPlan(db, clientId)),

    save: (edit) =>
      book.write(async (writer) => {
        const steps = await readPlan(writer.db, edit.fields.clientId);
        const isNew = !steps.some((step) => step.id === edit.id);
        const start = isNew ? { done: false, order: (steps.at(-1)?.order ?? -1) + 1 } : {};
        return writer.save('planSteps', { ...edit, fields: { ...start, ...edit.fields } });
      }),

    setDone: (id, done) => book.write((writer) => writer.save('planSteps', { id, fields: { done } })),

    move: ({ id, clientId }, by) =>
      book.write(async (writer) => {
        const steps = await readPlan(writer.db, clientId);
        const from = steps.findIndex((step) => step.id === id);
        if (from < 0 || !steps[from + by]) return;
        const passed = steps[from + by]?.order ?? 0;
        const order = (passed + (steps[from + 2 * by]?.order ?? passed + 2 * by)) / 2;
        // Only the moved step is written: a new stamp on the others would undo what another device did to them.
        if (order !== passed) return void (await writer.save('planSteps', { id, fields: { order } }));
        steps.splice(from + by, 0, ...steps.splice(from, 1));
        await writer.saveAll(
          'planSteps',
          steps.map((step, place) => ({ id: step.id, fields: { order: place } }))
        );
      }),
  };
}
