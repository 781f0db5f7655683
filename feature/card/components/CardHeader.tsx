import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '@/components/Button';
import { BackBar } from '@/components/layout/TitleBar';
import { MenuButton } from '@/components/MenuButton';
import { attempt } from '@/components/overlay/attempt';
import { askToDelete, toast } from '@/components/overlay/overlays';
import { Swatch } from '@/components/Swatch';
import { Text } from '@/components/Text';
import { CARD_TABLES } from '@/constants/book';
import { useFormat } from '@/hooks/useFormat';
import { useServices } from '@/hooks/useServices';
import { openEditor } from '../routes';
import { useOverview } from '../useOverview';
import { useReach } from '../useReach';

const NO_BREAK_SPACE = '\u00a0';

export function CardHeader(): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const reach = useReach();
  const { clients } = useServices();
  const { client, level, visitCount, lastVisit } = useOverview();
  const { id: clientId, name, phone } = client;

  async function deleteClient(): Promise<void> {
    const counts = await clients.recordCounts(clientId);
    const records = format.list(CARD_TABLES.map((table) => t(`records.${table}.count`, { count: counts[table] ?? 0 })));
    if (!(await askToDelete(t('card.deleteQuestion', { name }), t('card.deleteHint', { records })))) return;
    await clients.remove(clientId);
    router.dismissTo('/');
    toast(t('card.deleted', { name }));
  }

  return (
    <BackBar>
      <Swatch text={format.initials(name)} level={level} />
      <View className="flex-1 pl-3">
        <Text role="heading" variant="title" numberOfLines={2} className="leading-6">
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
          { label: t('card.delete'), icon: 'trash-outline', danger: true, onPress: () => attempt(deleteClient) },
        ]}
      />
    </BackBar>
  );
}
