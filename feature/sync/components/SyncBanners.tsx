import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/Banner';
import { useRecovered } from '../useRecovered';
import { useSyncProgress } from '../useSyncStatus';

/** Halfway through a transfer a client can be deleted and their records not yet, so nobody is called recovered then. */
export function SyncBanners(): ReactNode {
  const { t } = useTranslation();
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
  if (!count) return null;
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
