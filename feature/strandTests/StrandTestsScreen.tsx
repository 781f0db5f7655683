import type { ReactNode } from 'react';
import { DatedCard, RecordTab } from '@/feature/card/components/RecordTab';
import type { StrandTest } from '@/schemas/records';
import { StrandTestFacts } from './StrandTestFacts';

function StrandTestCard({ item: test }: { item: StrandTest }): ReactNode {
  return (
    <DatedCard table="strandTests" record={test}>
      <StrandTestFacts test={test} />
    </DatedCard>
  );
}

export function StrandTestsScreen(): ReactNode {
  return <RecordTab table="strandTests" Row={StrandTestCard} />;
}
