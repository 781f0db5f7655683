import type { ReactNode } from 'react';
import { Notice } from '@/components/Notice';
import { RequestButton } from '@/components/RequestButton';
import { TRUSTED_OFFLINE_DAYS } from '@/helpers/proStanding';
import { useFormat } from '@/hooks/useFormat';
import { useServices } from '@/hooks/useServices';
import { useWords } from '@/hooks/useWords';
import { useMembership } from '@/store/membership';

/** Where the user stands with Pro, unless they have never had it. */
export function Standing(): ReactNode {
  const t = useWords();
  const format = useFormat();
  const { pro } = useServices();
  const { state, until, endsAt } = useMembership();
  const day = until ? format.dayOfMoment(until) : '';

  switch (state) {
    case 'free':
      return null;
    case 'ended':
      return <Notice tint="amber" icon="time-outline" text={t('pro.ended')} />;
    case 'grace':
      return <Notice tint="amber" icon="card-outline" text={t('pro.grace', { day })} />;
    case 'active':
      return (
        <Notice
          tint="accent"
          icon="checkmark-circle-outline"
          text={day ? t(endsAt ? 'pro.activeUntil' : 'pro.renews', { day }) : t('pro.unlocked')}
        />
      );
    case 'unverified':
      return (
        <>
          <Notice
            tint="amber"
            icon="cloud-offline-outline"
            text={t('pro.unverified', { days: TRUSTED_OFFLINE_DAYS })}
          />
          <RequestButton icon="refresh" label={t('pro.checkNow')} send={pro.check} />
        </>
      );
  }
}
