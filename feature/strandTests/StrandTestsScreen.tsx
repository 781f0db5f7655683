import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from '@/components/Text';
import { DatedCard, RecordTab } from '@/feature/card/components/RecordTab';
import { MixtureSummary } from '@/feature/formula/MixtureSummary';
import type { StrandTest } from '@/schemas/records';

function StrandTestCard({ item: test }: { item: StrandTest }): ReactNode {
  const { t } = useTranslation();
  return (
    <DatedCard table="strandTests" record={test}>
      {test.zones.map(({ zone, lines, minutes, result }) => (
        <MixtureSummary key={zone} title={t(`zones.${zone}`)} lines={lines} minutes={minutes} note={result} />
      ))}
      {test.notes && <Text variant="small">{test.notes}</Text>}
    </DatedCard>
  );
}

export function StrandTestsScreen(): ReactNode {
  return <RecordTab table="strandTests" Row={StrandTestCard} />;
}
