import type { ReactNode } from 'react';
import { DatedCard, RecordTab } from '@/feature/card/components/RecordTab';
import type { CareAdvice } from '@/schemas/records';
import { AdviceText } from './AdviceText';

function AdviceCard({ item }: { item: CareAdvice }): ReactNode {
  return (
    <DatedCard table="careAdvice" record={item}>
      <AdviceText advice={item} />
    </DatedCard>
  );
}

export function CareScreen(): ReactNode {
  return <RecordTab table="careAdvice" Row={AdviceCard} />;
}
