import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button, ButtonRow } from '@/components/Button';
import { Caption } from '@/components/Caption';
import { Section } from '@/components/Card';
import { CardColumn, Screen } from '@/components/layout/Screen';
import { BackBar } from '@/components/layout/TitleBar';
import { attempt } from '@/components/overlay/attempt';
import { Loaded } from '@/components/states/Loaded';
import { MessageCard } from '@/components/states/Message';
import { Text } from '@/components/Text';
import { useDeleteClient } from '@/feature/card/useDeleteClient';
import { kindOf, RecordBody } from '@/feature/records/RecordBody';
import { useServices } from '@/hooks/useServices';
import { useWords } from '@/hooks/useWords';
import type { RecoveredClient } from '@/services/recovered.service';
import { useRecovered } from './useRecovered';

function RecoveredCard({ client }: { client: RecoveredClient }): ReactNode {
  const t = useWords();
  const { recovered } = useServices();
  const deleteClient = useDeleteClient();
  const name = client.name ?? t('recovered.unnamed');
  return (
    <Section title={name}>
      <Text variant="small" tone="muted">
        {t('recovered.hint')}
      </Text>
      <ButtonRow>
        <Button
          label={t('recovered.keep')}
          onPress={() => attempt(() => recovered.keep(client.id, name))}
          className="grow"
        />
        <Button
          kind="danger"
          label={t('common.delete')}
          onPress={() => deleteClient({ id: client.id, name })}
          className="grow"
        />
      </ButtonRow>
      {client.records.map(({ id, table, fields }) => (
        <View key={id} className="gap-3 border-t border-divider pt-3">
          <Caption text={t(`records.${kindOf(table)}.name`)} />
          <RecordBody table={table} id={id} fields={fields} />
        </View>
      ))}
    </Section>
  );
}

export function RecoveredScreen(): ReactNode {
  const t = useWords();
  return (
    <Screen header={<BackBar title={t('recovered.title')} />}>
      <Loaded query={useRecovered()}>
        {(clients) => (
          <CardColumn>
            {clients?.map((client) => (
              <RecoveredCard key={client.id} client={client} />
            ))}
            {!clients?.length && (
              <MessageCard icon="person-add-outline" title={t('recovered.empty')} hint={t('recovered.emptyHint')} />
            )}
          </CardColumn>
        )}
      </Loaded>
    </Screen>
  );
}
