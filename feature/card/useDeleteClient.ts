import { attempt } from '@/components/overlay/attempt';
import { askToDelete } from '@/components/overlay/overlays';
import { useOfferUndo } from '@/feature/deleted/useOfferUndo';
import { useRecordCounts } from '@/feature/records/useRecordCounts';
import { countBy } from '@/helpers/countBy';
import { useServices } from '@/hooks/useServices';
import { useWords } from '@/hooks/useWords';
import type { Client } from '@/schemas/records';

/** Deletes a client, after a question that counts what goes with them. */
export function useDeleteClient(onDeleted?: () => void): (client: Pick<Client, 'id' | 'name'>) => Promise<void> {
  const t = useWords();
  const { clients } = useServices();
  const describe = useRecordCounts();
  const offerUndo = useOfferUndo();
  return ({ id, name }) =>
    attempt(async () => {
      const seen = await clients.contents(id);
      const records = describe({ ...countBy(seen, 'table'), clients: undefined });
      const kept = t('deleted.keptHint', { place: t('deleted.title') });
      const hint = records ? `${t('card.deleteHint', { records })} ${kept}` : kept;
      if (!(await askToDelete(t('card.deleteQuestion', { name }), hint))) return;
      await clients.remove(id, seen);
      onDeleted?.();
      offerUndo(seen, t('card.deleted', { name }));
    });
}
