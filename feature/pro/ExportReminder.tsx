import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Banner } from '@/components/Banner';
import { useFormat } from '@/hooks/useFormat';
import { useWords } from '@/hooks/useWords';
import { useMembership } from '@/store/membership';
import { usePreferences } from '@/store/preferences';

/** Shown from seven days before Pro ends. If dismissed, it comes back for the last day. */
export function ExportReminder(): ReactNode {
  const t = useWords();
  const format = useFormat();
  const { dueReminder, endsAt } = useMembership();
  const dismissed = usePreferences((state) => state.dismissedReminder);
  if (!endsAt || !dueReminder || dueReminder === dismissed) return null;

  return (
    <Banner
      icon="share-outline"
      tint="amber"
      title={t('pro.reminder')}
      hint={t('pro.activeUntil', { day: format.dayOfMoment(endsAt) })}
      onPress={() => router.navigate('/export')}
      onDismiss={() => usePreferences.setState({ dismissedReminder: dueReminder })}
    />
  );
}
