import type { ReactNode } from 'react';
import { toast } from '@/components/overlay/overlays';
import { RequestButton } from '@/components/RequestButton';
import { useServices } from '@/hooks/useServices';
import { useWords } from '@/hooks/useWords';
import { useMembership } from '@/store/membership';

export function RestoreButton(): ReactNode {
  const t = useWords();
  const { pro } = useServices();

  async function restore(): Promise<void> {
    await pro.restore();
    toast(t(useMembership.getState().isPro ? 'pro.restored' : 'pro.nothingToRestore'));
  }

  return <RequestButton kind="tinted" compact label={t('pro.restore')} send={restore} />;
}
