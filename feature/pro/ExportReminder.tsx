import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '@/components/Button';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useFormat } from '@/hooks/useFormat';
import { useMembership } from '@/store/membership';
import { usePreferences } from '@/store/preferences';

/** Shown from seven days before Pro ends. If dismissed, it comes back for the last day. */
export function ExportReminder(): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { dueReminder, endsAt } = useMembership();
  const dismissed = usePreferences((state) => state.dismissedReminder);
  if (!endsAt || !dueReminder || dueReminder === dismissed) return null;

  return (
    <View className="mx-4 mb-3 flex-row items-center rounded-2xl bg-amber-tint">
      <Touchable onPress={() => router.navigate('/export')} className="flex-1 flex-row items-center gap-3 py-2.5 pl-3">
        <Icon name="share-outline" tone="amber" size={22} />
        <View className="flex-1">
          <Text variant="label" tone="amber">
            {t('pro.reminder')}
          </Text>
          <Text variant="tiny" tone="amber">
            {t('pro.activeUntil', { day: format.dayOfMoment(endsAt) })}
          </Text>
        </View>
      </Touchable>
      <IconButton
        icon="close"
        tone="amber"
        label={t('pro.dismiss')}
        onPress={() => usePreferences.setState({ dismissedReminder: dueReminder })}
      />
    </View>
  );
}
