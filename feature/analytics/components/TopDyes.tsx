import { useState, type ReactNode } from 'react';
import { Section } from '@/components/Card';
import { PieChart } from '@/components/charts/PieChart';
import { Segments } from '@/components/Segments';
import { CHART_COLORS } from '@/constants/palette';
import { UNITS, type Unit } from '@/constants/trade';
import { rankDyes, sumAmounts, type DyeUse } from '@/helpers/rankDyes';
import { useFormat } from '@/hooks/useFormat';
import { useWords } from '@/hooks/useWords';

const GROUPINGS = ['shade', 'brand'] as const;

export function TopDyes({ dyes }: { dyes: DyeUse[] }): ReactNode {
  const t = useWords();
  const format = useFormat();
  const [by, setBy] = useState<(typeof GROUPINGS)[number]>('shade');
  const [wanted, setWanted] = useState<Unit>('g');
  const units = UNITS.filter((used) => dyes.some((dye) => dye.unit === used));
  const unit = units.includes(wanted) ? wanted : units[0];
  if (!unit) return null;

  const ranked = rankDyes(dyes, unit, by);
  const named = CHART_COLORS.length - 1;
  const shown =
    ranked.length > CHART_COLORS.length
      ? [...ranked.slice(0, named), { name: t('analytics.other'), amount: sumAmounts(ranked.slice(named)) }]
      : ranked;

  return (
    <Section title={t('analytics.topDyes')}>
      <PieChart
        slices={shown.map(({ name, amount }) => ({
          name: name || t('analytics.unnamed'),
          value: amount,
          text: format.total(amount, unit),
        }))}
      />
      <Segments
        value={by}
        onChange={setBy}
        choices={GROUPINGS.map((value) => ({ value, label: t(`analytics.by.${value}`) }))}
      />
      {units.length > 1 && (
        <Segments
          value={unit}
          onChange={setWanted}
          choices={units.map((value) => ({ value, label: t(`units.${value}`) }))}
        />
      )}
    </Section>
  );
}
