import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { toast } from '@/components/overlay/overlays';
import { Text } from '@/components/Text';
import { useRequest } from '@/hooks/useRequest';
import { useServices } from '@/hooks/useServices';
import { useWords } from '@/hooks/useWords';
import type { Billing } from '@/services/ports/billing';
import { useMembership } from '@/store/membership';
import { useWelcomeToPro } from '../useWelcomeToPro';

type Way = 'purchase' | 'redeemOfferCode';

export function StoreButtons({ billing }: { billing: Billing }): ReactNode {
  const t = useWords();
  const { pro } = useServices();
  const canBuy = useMembership(({ state }) => state === 'free' || state === 'ended');
  const isWaiting = useMembership((state) => state.unsentReceipts.length > 0);
  const request = useRequest();
  const welcome = useWelcomeToPro();
  const { plan } = useQuery({ queryKey: ['billing'], queryFn: () => billing.getStatus(), enabled: canBuy }).data ?? {};

  async function go(way: Way): Promise<void> {
    const receipt = await billing[way]();
    if (!receipt) return toast(t('pro.cancelled'));
    await pro.submitReceipt(receipt);
    welcome();
  }

  const button = (way: Way): { label: string; busy: boolean; onPress(): void } => ({
    label: t(`pro.${way}`),
    busy: request.isRunning(way),
    onPress: () => request.run(() => go(way), way),
  });
  if (isWaiting) return <Notice tint="amber" icon="time-outline" text={t('pro.receiptKept')} />;
  if (!canBuy) return null;
  return (
    <>
      {request.failure && <Notice text={request.failure} />}
      <Button icon="sparkles-outline" {...button('purchase')} />
      {plan && (
        <Text variant="small" tone="muted" className="text-center">
          {t(`pro.per.${plan.period}`, { price: plan.price })}
        </Text>
      )}
      <Button kind="tinted" compact {...button('redeemOfferCode')} />
    </>
  );
}
