import { useLocalSearchParams } from 'expo-router';
import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { Button, ButtonRow, EditButton } from '@/components/Button';
import { Section } from '@/components/Card';
import { CardColumn, Screen } from '@/components/layout/Screen';
import { BackBar } from '@/components/layout/TitleBar';
import { attempt } from '@/components/overlay/attempt';
import { Text } from '@/components/Text';
import { FoundClient } from '@/feature/card/FoundClient';
import { openEditor } from '@/feature/card/routes';
import { useServices } from '@/hooks/useServices';
import { useWords } from '@/hooks/useWords';
import type { AllergyTest } from '@/schemas/records';
import { AllergyTestFacts, CautionFacts } from './components/AllergyFacts';
import { AllergyNotices } from './components/AllergyNotices';

interface Place {
  table: 'allergyTests' | 'cautions';
  clientId: string;
}

function Entries({ table, clientId, title, children }: PropsWithChildren<Place & { title: string }>): ReactNode {
  const t = useWords();
  return (
    <Section title={title}>
      <Text variant="small" tone="muted">
        {t(`records.${table}.emptyHint`)}
      </Text>
      <Button
        kind="tinted"
        icon="add"
        label={t(`records.${table}.new`)}
        onPress={() => openEditor(table, { clientId })}
      />
      {children}
    </Section>
  );
}

function Entry({ table, clientId, id, children }: PropsWithChildren<Place & { id: string }>): ReactNode {
  const t = useWords();
  return (
    <View className="flex-row gap-3 border-t border-divider pt-3">
      <View className="flex-1 gap-2">{children}</View>
      <EditButton label={t(`records.${table}.edit`)} onPress={() => openEditor(table, { clientId, id })} />
    </View>
  );
}

function ResultButtons({ id }: Pick<AllergyTest, 'id'>): ReactNode {
  const t = useWords();
  const { card } = useServices();
  return (
    <ButtonRow>
      {(['noReaction', 'reaction'] as const).map((result) => (
        <Button
          key={result}
          compact
          kind={result === 'reaction' ? 'danger' : 'neutral'}
          label={t(`allergy.results.${result}`)}
          onPress={() => attempt(() => card.save('allergyTests', { id, fields: { result } }))}
          className="grow"
        />
      ))}
    </ButtonRow>
  );
}

export function AllergiesScreen(): ReactNode {
  const t = useWords();
  const { id: clientId } = useLocalSearchParams<{ id: string }>();
  return (
    <FoundClient>
      {({ client, allergyTests, cautions }) => (
        <Screen header={<BackBar title={t('allergy.title')} />}>
          <CardColumn>
            <Section title={client.name}>
              <AllergyNotices clientId={clientId} />
            </Section>
            <Entries table="allergyTests" clientId={clientId} title={t('allergy.tests')}>
              {allergyTests.map((test) => (
                <Entry key={test.id} table="allergyTests" clientId={clientId} id={test.id}>
                  <AllergyTestFacts fields={test} />
                  {test.result === 'pending' && <ResultButtons id={test.id} />}
                </Entry>
              ))}
            </Entries>
            <Entries table="cautions" clientId={clientId} title={t('allergy.cautions')}>
              {cautions.map((caution) => (
                <Entry key={caution.id} table="cautions" clientId={clientId} id={caution.id}>
                  <CautionFacts fields={caution} />
                </Entry>
              ))}
            </Entries>
          </CardColumn>
        </Screen>
      )}
    </FoundClient>
  );
}
