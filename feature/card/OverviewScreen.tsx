import type { ReactNode } from 'react';
import { Section } from '@/components/Card';
import { BelowTheFold } from '@/components/layout/BelowTheFold';
import { CardColumn } from '@/components/layout/Screen';
import { LinkRow } from '@/components/LinkRow';
import { AllergyLink } from '@/feature/allergy/components/AllergyLink';
import { AdviceText } from '@/feature/care/AdviceText';
import { DeletedLink } from '@/feature/deleted/DeletedLink';
import { PhotosLink } from '@/feature/photos/components/PhotosLink';
import { StepRow } from '@/feature/plan/StepRow';
import { VersionsLink } from '@/feature/sync/components/VersionsLink';
import { DiagnosticTiles } from '@/feature/visits/components/DiagnosticTiles';
import { useFormat } from '@/hooks/useFormat';
import { useWords } from '@/hooks/useWords';
import { ClientDetails } from './components/ClientDetails';
import { LastFormula } from './components/LastFormula';
import { useDraftOffers } from './useDraftOffers';
import { useOverview } from './useOverview';

export function OverviewScreen(): ReactNode {
  const t = useWords();
  const format = useFormat();
  const { client, alert, diagnosticVisit, openSteps, latestCare } = useOverview();
  const drafts = useDraftOffers().filter(({ clientId }) => clientId === client.id);
  return (
    <CardColumn>
      {drafts.map(({ id, title, open }) => (
        <LinkRow key={id} icon="create-outline" tint="blue" title={title} onPress={open} />
      ))}
      {alert && <AllergyLink clientId={client.id} />}
      <LastFormula />
      {!alert && <AllergyLink clientId={client.id} />}
      {diagnosticVisit?.diagnostic && (
        <Section title={t('diagnostic.title')} aside={format.day(diagnosticVisit.date)}>
          <DiagnosticTiles diagnostic={diagnosticVisit.diagnostic} />
        </Section>
      )}
      {openSteps.length > 0 && (
        <Section title={t('card.plan')}>
          {openSteps.map((step) => (
            <StepRow key={step.id} step={step} />
          ))}
        </Section>
      )}
      <BelowTheFold>
        {latestCare && (
          <Section title={t('card.homeCare')} aside={format.day(latestCare.date)}>
            <AdviceText advice={latestCare} />
          </Section>
        )}
        <ClientDetails />
        <PhotosLink />
        <VersionsLink clientId={client.id} />
        <DeletedLink clientId={client.id} />
      </BelowTheFold>
    </CardColumn>
  );
}
