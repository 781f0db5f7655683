import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Swatch } from '@/components/Swatch';
import { Text } from '@/components/Text';
import { useFormat } from '@/hooks/useFormat';
import type { ListedClient } from '@/services/clientList.service';

export function ClientRow({ item }: { item: ListedClient }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { id, name, phone, level, lastVisit, nextVisit } = item;
  const notInYet = (): string =>
    nextVisit ? t('clients.due', { day: format.shortDay(nextVisit) }) : t('clients.noVisits');

  return (
    <Card onPress={() => router.navigate(`/clients/${id}`)} className="flex-row items-center gap-3 py-2.5 pl-3 pr-2">
      <Swatch text={format.initials(name)} level={level} />
      <View className="flex-1">
        <Text variant="strong" numberOfLines={1}>
          {name}
        </Text>
        <View className="flex-row flex-wrap items-center justify-between gap-x-2">
          {phone && (
            <Text variant="small" tone="muted" numberOfLines={1}>
              {phone}
            </Text>
          )}
          <Text variant="tiny" tone="muted" className="leading-5">
            {lastVisit ? format.shortDay(lastVisit) : notInYet()}
          </Text>
        </View>
      </View>
      <Icon name="chevron-forward" size={18} />
    </Card>
  );
}
