import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { IconButton } from '@/components/Button';
import { BackBar } from '@/components/layout/TitleBar';
import { MenuButton } from '@/components/MenuButton';
import { Swatch } from '@/components/Swatch';
import { Text } from '@/components/Text';
import { useFormat } from '@/hooks/useFormat';
import { useWords } from '@/hooks/useWords';
import { openEditor } from '../routes';
import { useDeleteClient } from '../useDeleteClient';
import { useOverview } from '../useOverview';
import { useReach } from '../useReach';

const NO_BREAK_SPACE = '\u00a0';

export function CardHeader(): ReactNode {
  const t = useWords();
  const format = useFormat();
  const reach = useReach();
  const deleteClient = useDeleteClient(() => router.dismissTo('/'));
  const { client, level, visitCount, lastVisit } = useOverview();
  const { id: clientId, name, phone } = client;

  return (
    <BackBar>
      <Swatch text={format.initials(name)} level={level} />
      <View className="flex-1 pl-3">
        <Text role="heading" variant="title" numberOfLines={2} maxFontSizeMultiplier={1.2} className="leading-6">
          {name}
        </Text>
        <Text variant="tiny" tone="muted">
          {lastVisit
            ? t('card.visitSummary', { count: visitCount, ago: format.ago(lastVisit).replaceAll(' ', NO_BREAK_SPACE) })
            : t('clients.noVisits')}
        </Text>
      </View>
      {phone && (
        <IconButton
          icon="call-outline"
          tone="accent"
          label={t('card.callName', { name })}
          onPress={() => reach('tel', phone)}
        />
      )}
      <MenuButton
        label={t('card.actions')}
        items={[
          { label: t('records.visits.new'), icon: 'add', onPress: () => openEditor('visits', { clientId }) },
          {
            label: t('records.strandTests.new'),
            icon: 'flask-outline',
            onPress: () => openEditor('strandTests', { clientId }),
          },
          {
            label: t('clients.edit'),
            icon: 'create-outline',
            onPress: () => router.navigate(`/clients/${clientId}/edit`),
          },
          {
            label: t('merge.title'),
            icon: 'git-merge-outline',
            onPress: () => router.navigate(`/clients/${clientId}/merge`),
          },
          { label: t('card.delete'), icon: 'trash-outline', danger: true, onPress: () => deleteClient(client) },
        ]}
      />
    </BackBar>
  );
}
