import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Tag } from '@/components/Chip';
import { IconLine } from '@/components/IconLine';
import { Text } from '@/components/Text';
import { DatedCard, RecordTab } from '@/feature/card/components/RecordTab';
import { BowlSummaries } from '@/feature/formula/MixtureSummary';
import { useFormat } from '@/hooks/useFormat';
import type { Visit } from '@/schemas/records';
import { useToday } from '@/store/today';
import { DiagnosticTiles } from './components/DiagnosticTiles';

function VisitCard({ item: visit }: { item: Visit }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const isUpcoming = visit.date > useToday();
  const { procedures, price, currency, diagnostic, resultNotes, nextTime } = visit;
  return (
    <DatedCard table="visits" record={visit}>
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
      {diagnostic && <DiagnosticTiles diagnostic={diagnostic} />}
      {resultNotes && <Text variant="small">{resultNotes}</Text>}
      {nextTime && <IconLine icon="bulb-outline" tone="muted" text={t('visit.nextTimeIs', { note: nextTime })} />}
    </DatedCard>
  );
}

export function HistoryScreen(): ReactNode {
  return <RecordTab table="visits" Row={VisitCard} />;
}
