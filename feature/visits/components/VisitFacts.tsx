import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { Tag } from '@/components/Chip';
import { IconLine } from '@/components/IconLine';
import { Text } from '@/components/Text';
import { BowlSummaries } from '@/feature/formula/MixtureSummary';
import { useFormat } from '@/hooks/useFormat';
import { useWords } from '@/hooks/useWords';
import type { Fields } from '@/schemas/records';
import { useToday } from '@/store/today';
import { DiagnosticTiles } from './DiagnosticTiles';

/** Children go under the formula. */
export function VisitFacts({ visit, children }: PropsWithChildren<{ visit: Fields<'visits'> }>): ReactNode {
  const t = useWords();
  const format = useFormat();
  const isUpcoming = visit.date > useToday();
  const { procedures, price, currency, diagnostic, resultNotes, nextTime } = visit;
  return (
    <>
      {(isUpcoming || procedures.length > 0 || price !== undefined) && (
        <View className="flex-row flex-wrap gap-1.5">
          {isUpcoming && <Tag tint="amber" label={t('visit.upcoming')} />}
          {procedures.map((procedure) => (
            <Tag key={procedure} label={format.procedure(procedure)} />
          ))}
          {price !== undefined && currency && <Tag tint="ink" label={format.money(price, currency)} />}
        </View>
      )}
      <BowlSummaries bowls={visit.bowls} />
      {children}
      {diagnostic && <DiagnosticTiles diagnostic={diagnostic} />}
      {!!resultNotes && <Text variant="small">{resultNotes}</Text>}
      {!!nextTime && <IconLine icon="bulb-outline" tone="muted" text={t('visit.nextTimeIs', { note: nextTime })} />}
    </>
  );
}
