import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { Button, ButtonRow } from '@/components/Button';
import { IconLine } from '@/components/IconLine';
import { FloatingBar } from '@/components/layout/FloatingBar';
import { Screen } from '@/components/layout/Screen';
import { BackBar } from '@/components/layout/TitleBar';
import { attempt } from '@/components/overlay/attempt';
import { askToDelete, toast } from '@/components/overlay/overlays';
import { PagedList } from '@/components/PagedList';
import { Message } from '@/components/states/Message';
import { WORK_TABLES } from '@/constants/book';
import { RecordBody } from '@/feature/records/RecordBody';
import { RecordCard } from '@/feature/records/RecordCard';
import { useRecordCounts } from '@/feature/records/useRecordCounts';
import { useBookPages } from '@/hooks/useBookQuery';
import { useFormat } from '@/hooks/useFormat';
import { useServices } from '@/hooks/useServices';
import { useWords } from '@/hooks/useWords';
import type { DeletedRecord } from '@/services/deleted.service';

const EVERY_ONE = { offset: 0, limit: Number.MAX_SAFE_INTEGER };

function DeletedCard({ item }: { item: DeletedRecord }): ReactNode {
  const t = useWords();
  const format = useFormat();
  const { deleted } = useServices();
  const records = useRecordCounts()(item.alongWith);

  async function bringBack(): Promise<void> {
    await deleted.bringBack([item]);
    toast(t('deleted.broughtBack'));
  }

  async function erase(): Promise<void> {
    if (await askToDelete(t('deleted.eraseQuestion'), t('deletion.forGood'), t('deleted.erase')))
      await deleted.erase(item);
  }

  return (
    <RecordCard record={item}>
      <RecordBody {...item} />
      {!!records && <IconLine icon="albums-outline" text={t('deleted.with', { records })} />}
      <IconLine
        icon="time-outline"
        tone="muted"
        text={t('deleted.until', { day: format.dayOfMoment(item.keptUntil) })}
      />
      <ButtonRow>
        <Button
          compact
          kind="tinted"
          icon="arrow-undo-outline"
          label={t('deleted.bringBack')}
          onPress={() => attempt(bringBack)}
          className="grow"
        />
        <Button compact kind="danger" label={t('deleted.erase')} onPress={() => attempt(erase)} className="grow" />
      </ButtonRow>
    </RecordCard>
  );
}

export function DeletedScreen(): ReactNode {
  const t = useWords();
  const { deleted } = useServices();
  const { clientId } = useLocalSearchParams<{ clientId?: string }>();
  const query = useBookPages([WORK_TABLES, 'deleted', clientId], 6, (page) => deleted.page(page, clientId));
  const bringAll = async (): Promise<void> => deleted.bringBack(await deleted.page(EVERY_ONE, clientId));
  return (
    <Screen header={<BackBar title={t('deleted.title')} />}>
      <PagedList
        query={query}
        Row={DeletedCard}
        empty={<Message icon="trash-outline" title={t('deleted.empty')} hint={t('deleted.emptyHint')} />}
      />
      {clientId && (query.data?.length ?? 0) > 1 && (
        <FloatingBar>
          <Button afloat icon="arrow-undo-outline" label={t('deleted.bringAll')} onPress={() => attempt(bringAll)} />
        </FloatingBar>
      )}
    </Screen>
  );
}
