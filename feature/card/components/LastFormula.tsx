import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { Section } from '@/components/Card';
import { IconLine } from '@/components/IconLine';
import { Text } from '@/components/Text';
import { BowlSummaries } from '@/feature/formula/MixtureSummary';
import { useFormat } from '@/hooks/useFormat';
import { openEditor } from '../routes';
import { useOverview } from '../useOverview';

export function LastFormula(): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { client, formulaVisit, nextTimeNotes } = useOverview();
  const clientId = client.id;
  return (
    <Section title={t('card.lastFormula')} aside={formulaVisit && format.day(formulaVisit.date)}>
      {formulaVisit ? (
        <BowlSummaries bowls={formulaVisit.bowls} />
      ) : (
        <Text variant="small" tone="muted">
          {t('card.noFormula')}
        </Text>
      )}
      {nextTimeNotes.map((note) => (
        <IconLine key={note} icon="bulb-outline" tone="muted" text={t('visit.nextTimeIs', { note })} />
      ))}
      <View className="flex-row flex-wrap gap-2">
        <Button
          icon="add"
          label={t('records.visits.new')}
          onPress={() => openEditor('visits', { clientId })}
          className="grow"
        />
        <Button
          kind="tinted"
          icon="flask-outline"
          label={t('card.newTest')}
          onPress={() => openEditor('strandTests', { clientId })}
          className="grow"
        />
      </View>
    </Section>
  );
}
