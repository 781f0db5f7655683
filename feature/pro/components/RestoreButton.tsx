import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { toast } from '@/components/overlay/overlays';
import { useRequest } from '@/feature/account/useRequest';
import { useServices } from '@/hooks/useServices';
import { useMembership } from '@/store/membership';

export function RestoreButton(): ReactNode {
  const { t } = useTranslation();
  const { pro } = useServices();
  const request = useRequest();

  async function restore(): Promise<void> {
    await pro.restore();
    toast(t(useMembership.getState().isPro ? 'pro.restored' : 'pro.nothingToRestore'));
  }

  return (
    <>
      {request.failure && <Notice text={request.failure} />}
      <Button
        kind="tinted"
        compact
        label={t('pro.restore')}
        busy={request.isRunning()}
        onPress={() => request.run(restore)}
      />
    </>
  );
}
