import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Swatch } from '@/components/Swatch';
import { Text } from '@/components/Text';
import { useOpenCard } from '@/feature/card/useOpenCard';
import { useFormat } from '@/hooks/useFormat';
import type { ListedClient } from '@/db/clientSearch';
import { useWords } from '@/hooks/useWords';

export function ClientRow({ item, onPress }: { item: ListedClient; onPress?(): unknown }): ReactNode {
  const t = useWords();
  const format = useFormat();
  const openCard = useOpenCard();
  const { id, name, phone, level, lastVisit, nextVisit, alert, found } = item;
  const notInYet = (): string =>
    nextVisit ? t('clients.due', { day: format.shortDay(nextVisit) }) : t('clients.noVisits');

  return (
    <Card onPress={onPress ?? (() => openCard(id))} className="flex-row items-center gap-3 py-2.5 pl-3 pr-2">
      <Swatch text={format.initials(name)} level={level} />
      <View className="flex-1 flex-row flex-wrap items-center gap-x-2">
        <Text variant="strong" numberOfLines={1} className="w-full">
          {name}
        </Text>
        {alert && (
          <View className="w-full flex-row items-center gap-1">
            <Icon name="warning" tone="danger" size={14} />
            <Text variant="tinyLabel" tone="danger">
              {t(alert === 'reaction' ? 'allergy.results.reaction' : 'allergy.kinds.allergy')}
            </Text>
          </View>
        )}
        {phone && (
          <Text variant="small" tone="muted" numberOfLines={1}>
            {phone}
          </Text>
        )}
        <Text variant="tiny" tone="muted" className="ml-auto leading-5">
          {lastVisit ? format.shortDay(lastVisit) : notInYet()}
        </Text>
        {found && (
          <Text variant="tiny" tone="accent" numberOfLines={1} className="w-full">
            {t(`clients.found.${found.in}`, { text: found.text })}
          </Text>
        )}
      </View>
      <Icon name="chevron-forward" size={18} />
    </Card>
  );
}
