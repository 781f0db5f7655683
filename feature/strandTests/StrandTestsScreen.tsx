import type { ReactNode } from 'react';
import { Button, QuietRow } from '@/components/Button';
import { DatedCard, RecordTab } from '@/feature/card/components/RecordTab';
import { repeat } from '@/feature/card/routes';
import { ShareFormulaButton } from '@/feature/formula/ShareFormulaButton';
import { PhotoStrip } from '@/feature/photos/components/PhotoStrip';
import { bowlsOfTest } from '@/formula/repeat';
import { useFormat } from '@/hooks/useFormat';
import { useWords } from '@/hooks/useWords';
import type { StrandTest } from '@/schemas/records';
import { StrandTestFacts } from './StrandTestFacts';

function StrandTestCard({ item: test }: { item: StrandTest }): ReactNode {
  const t = useWords();
  const bowls = bowlsOfTest(test, useFormat().zones);
  return (
    <DatedCard table="strandTests" record={test}>
      <StrandTestFacts test={test} />
      <PhotoStrip parentId={test.id} />
      {bowls.length > 0 && (
        <QuietRow>
          <Button
            kind="plain"
            compact
            icon="color-palette-outline"
            label={t('strandTest.toVisit')}
            onPress={() => repeat(test)}
          />
          <ShareFormulaButton date={test.date} bowls={bowls} />
        </QuietRow>
      )}
    </DatedCard>
  );
}

export function StrandTestsScreen(): ReactNode {
  return <RecordTab table="strandTests" Row={StrandTestCard} />;
}
