import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Banner } from '@/components/Banner';
import { attempt } from '@/components/overlay/attempt';
import { useBookQuery } from '@/hooks/useBookQuery';
import { useServices } from '@/hooks/useServices';
import { useWords } from '@/hooks/useWords';
import { useToday } from '@/store/today';

export function BackupReminder(): ReactNode {
  const t = useWords();
  const { isDue, dismiss } = useServices().backupReminder;
  if (!useBookQuery([['backup', 'sync'], 'isDue', useToday()], isDue).data) return null;
  return (
    <Banner
      icon="archive-outline"
      tint="ink"
      title={t('backup.reminder')}
      hint={t('backup.reminderHint')}
      onPress={() => router.navigate('/export')}
      onDismiss={() => attempt(dismiss)}
    />
  );
}
