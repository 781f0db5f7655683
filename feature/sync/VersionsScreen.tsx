import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button, ButtonRow } from '@/components/Button';
import { Caption } from '@/components/Caption';
import { Screen } from '@/components/layout/Screen';
import { BackBar } from '@/components/layout/TitleBar';
import { attempt } from '@/components/overlay/attempt';
import { askToDelete, toast } from '@/components/overlay/overlays';
import { PagedList } from '@/components/PagedList';
import { Message } from '@/components/states/Message';
import { Text } from '@/components/Text';
import { EARLIER_VERSIONS } from '@/constants/sync';
import { useOfferUndo } from '@/feature/deleted/useOfferUndo';
import { RecordBody } from '@/feature/records/RecordBody';
import { RecordCard } from '@/feature/records/RecordCard';
import { useBookPages } from '@/hooks/useBookQuery';
import { useFormat } from '@/hooks/useFormat';
import { useServices } from '@/hooks/useServices';
import { useWords } from '@/hooks/useWords';
import { isReadable, TABLES } from '@/schemas/records';
import type { EarlierVersion } from '@/services/versions.service';

function VersionCard({ item }: { item: EarlierVersion }): ReactNode {
  const t = useWords();
  const format = useFormat();
  const { versions } = useServices();
  const offerUndo = useOfferUndo();
  const { table, fields, current, id, savedAt } = item;

  async function restore(): Promise<void> {
    await versions.restore(id, t('recovered.unnamed'));
    toast(t('versions.restored'));
  }

  async function discard(): Promise<void> {
    if (await askToDelete(t('versions.discardQuestion')))
      await versions.discard(id).then(() => offerUndo([{ table: EARLIER_VERSIONS, id }]));
  }

  return (
    <RecordCard record={item}>
      <Caption text={t('versions.saved', { when: format.moment(savedAt) })} />
      <RecordBody table={table} id={id} fields={fields} />
      <ButtonRow>
        {isReadable(table, fields) && (
          <Button
            compact
            kind="tinted"
            icon="arrow-undo-outline"
            label={t('versions.restore')}
            onPress={() => attempt(restore)}
            className="grow"
          />
        )}
        <Button
          compact
          kind="neutral"
          label={t('versions.discard')}
          onPress={() => attempt(discard)}
          className="grow"
        />
      </ButtonRow>
      <View className="gap-3 border-t border-divider pt-3">
        <Caption text={t('versions.current')} />
        {current ? (
          <RecordBody table={table} id={id} fields={current} />
        ) : (
          <Text variant="small">{t('versions.deleted')}</Text>
        )}
      </View>
    </RecordCard>
  );
}

export function VersionsScreen(): ReactNode {
  const t = useWords();
  const { versions } = useServices();
  const { clientId } = useLocalSearchParams<{ clientId?: string }>();
  const query = useBookPages([TABLES, 'versions', clientId], 6, (page) => versions.page(page, clientId));
  const empty = <Message icon="git-branch-outline" title={t('versions.empty')} hint={t('versions.emptyHint')} />;
  return (
    <Screen header={<BackBar title={t('versions.title')} />}>
      <PagedList query={query} Row={VersionCard} empty={empty} />
    </Screen>
  );
}
