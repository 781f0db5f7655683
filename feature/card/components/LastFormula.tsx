import type { ReactNode } from 'react';
import { Button, ButtonRow, QuietRow } from '@/components/Button';
import { Section } from '@/components/Card';
import { IconLine } from '@/components/IconLine';
import { Text } from '@/components/Text';
import { BowlSummaries } from '@/feature/formula/MixtureSummary';
import { ShareFormulaButton } from '@/feature/formula/ShareFormulaButton';
import { PhotoStrip } from '@/feature/photos/components/PhotoStrip';
import { useFormat } from '@/hooks/useFormat';
import { useWords } from '@/hooks/useWords';
import { openEditor, repeat } from '../routes';
import { useOverview } from '../useOverview';

export function LastFormula(): ReactNode {
  const t = useWords();
  const format = useFormat();
  const { client, formulaVisit, nextTimeNotes } = useOverview();
  const clientId = client.id;
  const newTest = {
    icon: 'flask-outline',
    label: t('records.strandTests.new'),
    onPress: () => openEditor('strandTests', { clientId }),
  } as const;
  return (
    <Section title={t('card.lastFormula')} aside={formulaVisit && format.day(formulaVisit.date)}>
      {formulaVisit ? (
        <BowlSummaries bowls={formulaVisit.bowls} />
      ) : (
        <Text variant="small" tone="muted">
          {t('card.noFormula')}
        </Text>
      )}
      {formulaVisit && <PhotoStrip parentId={formulaVisit.id} />}
      {nextTimeNotes.map((note) => (
        <IconLine key={note} icon="bulb-outline" tone="muted" text={t('visit.nextTimeIs', { note })} />
      ))}
      <ButtonRow>
        {formulaVisit && (
          <Button icon="repeat" label={t('visit.repeat')} onPress={() => repeat(formulaVisit)} className="grow" />
        )}
        <Button
          kind={formulaVisit ? 'tinted' : 'primary'}
          icon="add"
          label={t('records.visits.new')}
          onPress={() => openEditor('visits', { clientId })}
          className="grow"
        />
        {!formulaVisit && <Button kind="tinted" {...newTest} className="grow" />}
      </ButtonRow>
      {formulaVisit && (
        <QuietRow>
          <Button kind="plain" compact {...newTest} />
          <ShareFormulaButton date={formulaVisit.date} bowls={formulaVisit.bowls} />
        </QuietRow>
      )}
    </Section>
  );
}
