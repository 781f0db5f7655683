import { router } from 'expo-router';
import type { CardTable } from '@/schemas/records';

const SEGMENTS: Record<CardTable, string> = {
  visits: 'visit',
  strandTests: 'strand-test',
  planSteps: 'step',
  careAdvice: 'advice',
};

export function openEditor(table: CardTable, { clientId, id = 'new' }: { clientId: string; id?: string }): void {
  router.navigate(`/clients/${clientId}/${SEGMENTS[table]}/${id}`);
}
