import { usePrefetchQuery, useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { Button, QuietRow } from '@/components/Button';
import { DatedCard, RecordTab } from '@/feature/card/components/RecordTab';
import { repeat } from '@/feature/card/routes';
import { useOverview } from '@/feature/card/useOverview';
import { ShareFormulaButton } from '@/feature/formula/ShareFormulaButton';
import { PhotoStrip } from '@/feature/photos/components/PhotoStrip';
import { bookQuery } from '@/hooks/useBookQuery';
import { useServices } from '@/hooks/useServices';
import { useWords } from '@/hooks/useWords';
import type { VisitInHistory } from '@/services/history.service';
import { FormulaChanges } from './components/FormulaChanges';
import { LevelHistory } from './components/LevelHistory';
import { VisitFacts } from './components/VisitFacts';

const LEVELS_IN_A_ROW = 6;

function VisitCard({ item: visit }: { item: VisitInHistory }): ReactNode {
  const t = useWords();
  return (
    <DatedCard table="visits" record={visit}>
      <VisitFacts visit={visit}>
        {visit.changes && <FormulaChanges changes={visit.changes} namesBowls={visit.bowls.length > 1} />}
      </VisitFacts>
      <PhotoStrip parentId={visit.id} />
      {visit.bowls.length + visit.procedures.length > 0 && (
        <QuietRow>
          <Button kind="plain" compact icon="repeat" label={t('visit.repeat')} onPress={() => repeat(visit)} />
          {visit.bowls.length > 0 && <ShareFormulaButton date={visit.date} bowls={visit.bowls} />}
        </QuietRow>
      )}
    </DatedCard>
  );
}

export function HistoryScreen(): ReactNode {
  const { history } = useServices();
  const { id } = useOverview().client;
  const levelsQuery = bookQuery([['visits'], 'levels', id], () => history.levels(id, LEVELS_IN_A_ROW));
  // Read ahead of the visits, which would otherwise be drawn first and then pushed down.
  usePrefetchQuery(levelsQuery);
  const { data: levels } = useQuery(levelsQuery);
  return (
    <RecordTab
      table="visits"
      Row={VisitCard}
      read={history.page}
      header={levels && levels.length > 1 ? <LevelHistory levels={levels} /> : undefined}
    />
  );
}
