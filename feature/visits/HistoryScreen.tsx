import type { ReactNode } from 'react';
import { DatedCard, RecordTab } from '@/feature/card/components/RecordTab';
import type { Visit } from '@/schemas/records';
import { VisitFacts } from './components/VisitFacts';

function VisitCard({ item: visit }: { item: Visit }): ReactNode {
  return (
    <DatedCard table="visits" record={visit}>
      <VisitFacts visit={visit} />
    </DatedCard>
  );
}

export function HistoryScreen(): ReactNode {
  return <RecordTab table="visits" Row={VisitCard} />;
}
