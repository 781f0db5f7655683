import type { ReactNode } from 'react';
import { QuietRow } from '@/components/Button';
import { DatedCard, RecordTab } from '@/feature/card/components/RecordTab';
import { ShareButton } from '@/feature/card/components/ShareButton';
import type { CareAdvice } from '@/schemas/records';
import { AdviceText } from './AdviceText';

function AdviceCard({ item }: { item: CareAdvice }): ReactNode {
  return (
    <DatedCard table="careAdvice" record={item}>
      <AdviceText advice={item} />
      <QuietRow>
        <ShareButton date={item.date} write={() => [item.product, item.instructions].filter(Boolean).join('\n')} />
      </QuietRow>
    </DatedCard>
  );
}

export function CareScreen(): ReactNode {
  return <RecordTab table="careAdvice" Row={AdviceCard} />;
}
