import type { ReactNode } from 'react';
import { Button } from '@/components/Button';
import { attempt } from '@/components/overlay/attempt';
import { onForeground } from '@/hooks/asTimePasses';
import { useAdapters } from '@/hooks/useAdapters';
import { useServices } from '@/hooks/useServices';
import { useWords } from '@/hooks/useWords';
import { useMembership } from '@/store/membership';

export function ManageButton(): ReactNode {
  const t = useWords();
  const { billing, links, subscriptionsUrl } = useAdapters();
  const { pro } = useServices();

  /** The store's page is either a sheet that closes or another app that is come back from. */
  async function open(): Promise<void> {
    const recheck = (): unknown => useMembership.getState().state !== 'free' && pro.check().catch(() => undefined);
    await (billing ? billing.openManage() : links.open(subscriptionsUrl));
    recheck();
    const stop = onForeground(() => {
      stop();
      recheck();
    });
  }

  return (
    <Button
      kind="plain"
      compact
      icon="open-outline"
      label={t('pro.manage')}
      onPress={() => attempt(open, t('card.noApp'))}
    />
  );
}
