import type { ReactNode } from 'react';
import { Text } from '@/components/Text';
import { MixtureSummary } from '@/feature/formula/MixtureSummary';
import { useWords } from '@/hooks/useWords';
import type { Fields } from '@/schemas/records';

export function StrandTestFacts({ test }: { test: Fields<'strandTests'> }): ReactNode {
  const t = useWords();
  return (
    <>
      {test.zones.map(({ zone, lines, minutes, result }) => (
        <MixtureSummary key={zone} title={t(`zones.${zone}`)} lines={lines} minutes={minutes} note={result} />
      ))}
      {!!test.notes && <Text variant="small">{test.notes}</Text>}
    </>
  );
}
