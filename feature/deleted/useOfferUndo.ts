import { attempt } from '@/components/overlay/attempt';
import { toast } from '@/components/overlay/overlays';
import type { RecordKey } from '@/db/rows';
import { useServices } from '@/hooks/useServices';
import { useWords } from '@/hooks/useWords';

/** Says that records were deleted, beside a button that brings them back. */
export function useOfferUndo(): (keys: readonly RecordKey[], text?: string) => void {
  const t = useWords();
  const { deleted } = useServices();
  return (keys, text) =>
    toast(text ?? t('deleted.done'), {
      label: t('common.undo'),
      onPress: () => attempt(() => deleted.bringBack(keys)),
    });
}
