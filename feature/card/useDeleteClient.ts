import { useTranslation } from 'react-i18next';
import { attempt } from '@/components/overlay/attempt';
import { askToDelete, toast } from '@/components/overlay/overlays';
import { CARD_TABLES } from '@/constants/book';
import { useFormat } from '@/hooks/useFormat';
import { useServices } from '@/hooks/useServices';
import type { Client } from '@/schemas/records';

const ALWAYS_COUNTED = ['visits', 'strandTests', 'planSteps', 'careAdvice'];

/** Deletes a client, after a question that counts what goes with them. */
export function useDeleteClient(onDeleted?: () => void): (client: Pick<Client, 'id' | 'name'>) => Promise<void> {
  const { t } = useTranslation();
  const format = useFormat();
  const { clients } = useServices();
  return ({ id, name }) =>
    attempt(async () => {
      const counts = await clients.recordCounts(id);
      const tables = CARD_TABLES.filter((table) => counts[table] ?? ALWAYS_COUNTED.includes(table));
      const records = format.list(tables.map((table) => t(`records.${table}.count`, { count: counts[table] ?? 0 })));
      if (!(await askToDelete(t('card.deleteQuestion', { name }), t('card.deleteHint', { records })))) return;
      await clients.remove(id);
      onDeleted?.();
      toast(t('card.deleted', { name }));
    });
}
