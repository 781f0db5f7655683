import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Card, Section } from '@/components/Card';
import { BarChart } from '@/components/charts/BarChart';
import { MessageCard } from '@/components/states/Message';
import { Text } from '@/components/Text';
import { TINTS, type Tint } from '@/components/tints';
import { UNITS } from '@/constants/trade';
import { sumAmounts } from '@/helpers/rankDyes';
import { useFormat } from '@/hooks/useFormat';
import { useWords } from '@/hooks/useWords';
import type { Report } from '@/services/analytics.service';
import { TopDyes } from './TopDyes';

/** Units and currencies are never added together, so a figure can have several lines. */
function Figure({ label, values, tint }: { label: string; values: string[]; tint: Tint }): ReactNode {
  const { fontScale } = useWindowDimensions();
  if (values.length === 0) return null;
  return (
    <View
      accessible
      role="group"
      aria-label={`${label}: ${values.join(', ')}`}
      style={{ minWidth: 112 * fontScale }}
      className={`grow basis-[45%] rounded-2xl p-3 ${TINTS[tint]}`}>
      <Text variant="tinyLabel" tone={tint}>
        {label}
      </Text>
      <Text variant="screenTitle" tone={tint}>
        {values.join('\n')}
      </Text>
    </View>
  );
}

export function ReportCards({ report }: { report: Report }): ReactNode {
  const t = useWords();
  const format = useFormat();
  const { visits, newClients, consultations, takings, dyes, bars, span } = report;
  const added = <Figure tint="blue" label={t('analytics.newClients')} values={[format.number(newClients)]} />;

  if (visits === 0) {
    return (
      <>
        <MessageCard icon="stats-chart-outline" title={t('analytics.empty')} hint={t('analytics.emptyHint')} />
        {newClients > 0 && <Card>{added}</Card>}
      </>
    );
  }

  const used = UNITS.flatMap((unit) => {
    const amount = sumAmounts(dyes.filter((dye) => dye.unit === unit));
    return amount > 0 ? format.total(amount, unit) : [];
  });
  return (
    <>
      <Card className="flex-row flex-wrap gap-2 p-4">
        <Figure tint="accent" label={t('analytics.visits')} values={[format.number(visits)]} />
        {added}
        <Figure tint="amber" label={t('analytics.consultations')} values={[format.number(consultations)]} />
        <Figure tint="danger" label={t('analytics.colorUsed')} values={used} />
        <Figure
          tint="violet"
          label={t('analytics.takings')}
          values={takings.map(({ amount, currency }) => format.money(amount, currency))}
        />
      </Card>
      <Section title={t('analytics.visits')}>
        <BarChart
          bars={bars.map((bar) => ({
            value: bar.visits,
            label: format.barLabel(bar, span),
            description: `${format.range(bar)}: ${t('records.visits.count', { count: bar.visits })}`,
          }))}
        />
      </Section>
      <TopDyes dyes={dyes} />
    </>
  );
}
