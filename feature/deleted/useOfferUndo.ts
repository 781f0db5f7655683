import { useTranslation } from 'react-i18next';
import { attempt } from '@/components/overlay/attempt';
import { toast } from '@/components/overlay/overlays';
import type { RecordKey } from '@/db/rows';
import { useServices } from '@/hooks/useServices';

/** Says that records were deleted, beside a button that brings them back. */
export function useOfferUndo(): (keys: readonly RecordKey[], text?: string) => void {
  const { t } = useTranslation();
  const { deleted } = useServices();
  return (keys, text) =>
    toast(text ?? t('deleted.done'), {
      label: t('common.undo'),
      onPress: () => attempt(() => deleted.bringBack(keys)),
    });
}
