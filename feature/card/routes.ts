import { router } from 'expo-router';
import type { CardTable } from '@/schemas/records';

const SEGMENTS: Record<CardTable, string> = {
  visits: 'visit',
  strandTests: 'strand-test',
  planSteps: 'step',
  careAdvice: 'advice',
  allergyTests: 'allergy-test',
  cautions: 'caution',
};

/** `from` is the id of a visit or strand test that a new visit starts as a copy of. */
export function openEditor(
  table: CardTable,
  { clientId, id = 'new' }: { clientId: string; id?: string },
  from?: string
): void {
  router.navigate(`/clients/${clientId}/${SEGMENTS[table]}/${id}${from ? `?from=${from}` : ''}`);
}

export function repeat({ clientId, id }: { clientId: string; id: string }): void {
  openEditor('visits', { clientId }, id);
}
