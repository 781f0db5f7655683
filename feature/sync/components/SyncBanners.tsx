import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Banner } from '@/components/Banner';
import { useWords } from '@/hooks/useWords';
import { holdOf } from '@/services/sync/status';
import { useMembership } from '@/store/membership';
import { usePreferences } from '@/store/preferences';
import { useRecovered } from '../useRecovered';
import { useSyncProgress } from '../useSyncStatus';

function ProEndedBanner(): ReactNode {
  const t = useWords();
  const hold = useMembership(holdOf);
  const entitlements = useMembership((state) => state.entitlements);
  const dismissed = usePreferences((state) => state.dismissedReminder);
  const endedAt = entitlements.map(({ expiresAt }) => expiresAt).join();
  if (hold !== 'proEnded' || dismissed === endedAt) return null;
  return (
    <Banner
      icon="pause-circle-outline"
      tint="amber"
      title={t('sync.states.proEnded')}
      hint={t('sync.hints.proEnded')}
      onPress={() => router.navigate('/sync')}
      onDismiss={() => usePreferences.setState({ dismissedReminder: endedAt })}
    />
  );
}

/** Halfway through a transfer a client can be deleted and their records not yet, so nobody is called recovered then. */
export function SyncBanners(): ReactNode {
  const t = useWords();
  const progress = useSyncProgress();
  const count = useRecovered().data?.length;
  if (progress) {
    return (
      <Banner
        icon="sync-outline"
        tint="blue"
        title={t('sync.states.syncing')}
        hint={progress.label}
        onPress={() => router.navigate('/sync')}
      />
    );
  }
  if (!count) return <ProEndedBanner />;
  return (
    <Banner
      icon="person-add-outline"
      tint="amber"
      title={t('recovered.count', { count })}
      hint={t('recovered.hint')}
      onPress={() => router.navigate('/sync/recovered')}
    />
  );
}
