import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { toast } from '@/components/overlay/overlays';
import { Text } from '@/components/Text';
import { useRequest } from '@/feature/account/useRequest';
import { useServices } from '@/hooks/useServices';
import type { Billing } from '@/services/ports/billing';
import { useMembership } from '@/store/membership';
import { useWelcomeToPro } from '../useWelcomeToPro';

type Way = 'purchase' | 'restore' | 'redeemOfferCode';

export function StoreButtons({ billing }: { billing: Billing }): ReactNode {
  const { t } = useTranslation();
  const { pro } = useServices();
  const isPro = useMembership((state) => state.isPro);
  const isWaiting = useMembership((state) => state.unsentReceipts.length > 0);
  const request = useRequest();
  const welcome = useWelcomeToPro();
  const { plan } = useQuery({ queryKey: ['billing'], queryFn: () => billing.getStatus(), enabled: !isPro }).data ?? {};

  async function go(way: Way): Promise<void> {
    const answer = await billing[way]();
    if (!answer) return toast(t('pro.cancelled'));
    const receipts = [answer].flat();
    if (receipts.length === 0) return toast(t('pro.nothingToRestore'));
    await pro.submitReceipts(receipts);
    if (way === 'restore') toast(t('pro.restored'));
    else welcome();
  }

  const button = (way: Way): { label: string; busy: boolean; onPress(): void } => ({
    label: t(`pro.${way}`),
    busy: request.isRunning(way),
    onPress: () => request.run(() => go(way), way),
  });
  return (
    <>
      {request.failure && <Notice text={isWaiting ? `${request.failure} ${t('pro.receiptKept')}` : request.failure} />}
      {!isPro && (
        <>
          <Button icon="sparkles-outline" {...button('purchase')} />
          {plan && (
            <Text variant="small" tone="muted" className="text-center">
              {t(`pro.per.${plan.period}`, { price: plan.price })}
            </Text>
          )}
          <Button kind="tinted" compact {...button('redeemOfferCode')} />
        </>
      )}
      <Button kind="tinted" compact {...button('restore')} />
    </>
  );
}
