import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Button, ButtonRow } from '@/components/Button';
import { IconLine } from '@/components/IconLine';
import { CardColumn, Screen } from '@/components/layout/Screen';
import { BackBar } from '@/components/layout/TitleBar';
import { attempt } from '@/components/overlay/attempt';
import { Loaded } from '@/components/states/Loaded';
import { MessageCard } from '@/components/states/Message';
import { keyOf } from '@/db/rows';
import { RecordDate } from '@/feature/records/RecordBody';
import { RecordCard } from '@/feature/records/RecordCard';
import { useBookQuery } from '@/hooks/useBookQuery';
import { useServices } from '@/hooks/useServices';
import { useWords } from '@/hooks/useWords';
import { clientOf } from '@/services/namedRecords';
import type { SetAsideRecord } from '@/services/setAside.service';

function SetAsideCard({ record }: { record: SetAsideRecord }): ReactNode {
  const t = useWords();
  const { setAside } = useServices();
  const button = { compact: true, kind: 'tinted', className: 'grow' } as const;
  return (
    <RecordCard record={record}>
      <RecordDate fields={record.fields} />
      <IconLine icon="alert-circle-outline" tone="danger" text={t(`setAside.reasons.${record.reason}`)} />
      {record.reason === 'unreadable' ? (
        <Button {...button} label={t('setAside.dismiss')} onPress={() => attempt(() => setAside.dismiss(record))} />
      ) : (
        <ButtonRow>
          {record.clientName && (
            <Button
              {...button}
              label={t('common.open')}
              onPress={() => router.navigate(`/clients/${clientOf(record).id}`)}
            />
          )}
          <Button {...button} label={t('common.retry')} onPress={() => attempt(() => setAside.sendAgain(record))} />
        </ButtonRow>
      )}
    </RecordCard>
  );
}

export function SetAsideScreen(): ReactNode {
  const t = useWords();
  const query = useBookQuery([['queue', 'sync'], 'setAside'], useServices().setAside.list);
  return (
    <Screen header={<BackBar title={t('setAside.title')} />}>
      <Loaded query={query}>
        {(records) => (
          <CardColumn>
            {records?.map((record) => (
              <SetAsideCard key={keyOf(record) + record.reason} record={record} />
            ))}
            {!records?.length && (
              <MessageCard icon="file-tray-outline" title={t('setAside.empty')} hint={t('setAside.emptyHint')} />
            )}
          </CardColumn>
        )}
      </Loaded>
    </Screen>
  );
}
