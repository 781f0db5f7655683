import type { ReactNode } from 'react';
import { View } from 'react-native';
import { FormBody } from '@/components/form/FormBody';
import { IconLine } from '@/components/IconLine';
import { Screen } from '@/components/layout/Screen';
import { BackBar } from '@/components/layout/TitleBar';
import { Notice } from '@/components/Notice';
import { MessageCard } from '@/components/states/Message';
import { useAdapters } from '@/hooks/useAdapters';
import { useWords } from '@/hooks/useWords';
import { ManageButton } from './components/ManageButton';
import { PromoCodeSection } from './components/PromoCodeSection';
import { RestoreButton } from './components/RestoreButton';
import { Standing } from './components/Standing';
import { StoreButtons } from './components/StoreButtons';

const BENEFITS = [
  ['sync', 'sync-outline'],
  ['visits', 'stats-chart-outline'],
  ['dyes', 'pie-chart-outline'],
  ['takings', 'cash-outline'],
] as const;

/** What Pro gives, where the user stands, and every way to get it. */
export function Paywall(): ReactNode {
  const t = useWords();
  const { backend, billing, offersPromoCodes } = useAdapters();
  return (
    <FormBody>
      <MessageCard icon="sparkles-outline" tint="violet" title={t('pro.title')} hint={t('pro.alwaysFree')}>
        <Standing />
        <View className="my-2 gap-3">
          {BENEFITS.map(([benefit, icon]) => (
            <IconLine key={benefit} icon={icon} text={t(`pro.benefits.${benefit}`)} />
          ))}
        </View>
        {backend && billing ? (
          <StoreButtons billing={billing} />
        ) : (
          <Notice tint="ink" icon="information-circle-outline" text={t(backend ? 'pro.noStore' : 'pro.noServer')} />
        )}
        {backend && <RestoreButton />}
        <ManageButton />
      </MessageCard>
      {backend && offersPromoCodes && <PromoCodeSection />}
    </FormBody>
  );
}

export function SubscriptionScreen(): ReactNode {
  const t = useWords();
  return (
    <Screen header={<BackBar title={t('pro.subscription')} />}>
      <Paywall />
    </Screen>
  );
}
