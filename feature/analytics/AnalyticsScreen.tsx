import { keepPreviousData } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Button, IconButton } from '@/components/Button';
import { CardColumn, Screen } from '@/components/layout/Screen';
import { TitleBar } from '@/components/layout/TitleBar';
import { Segments } from '@/components/Segments';
import { Loaded } from '@/components/states/Loaded';
import { Paywall } from '@/feature/pro/Paywall';
import { periodAround, PERIODS, shiftDay, type DayRange, type Period } from '@/helpers/periods';
import { useBookQuery } from '@/hooks/useBookQuery';
import { useFormat } from '@/hooks/useFormat';
import { useServices } from '@/hooks/useServices';
import { useWords } from '@/hooks/useWords';
import { LANGUAGES } from '@/locales';
import { useMembership } from '@/store/membership';
import { usePreferences } from '@/store/preferences';
import { useToday } from '@/store/today';
import { RangeFields } from './components/RangeFields';
import { ReportCards } from './components/ReportCards';

function Analytics(): ReactNode {
  const t = useWords();
  const format = useFormat();
  const today = useToday();
  const isNarrow = useWindowDimensions().width < 360;
  const { analytics } = useServices();
  const locale = usePreferences((state) => state.locale);
  const [{ period, back, custom }, setView] = useState<{ period: Period; back: number; custom?: DayRange }>({
    period: 'month',
    back: 0,
  });
  const range = custom ?? periodAround(shiftDay(today, period, -back), period, LANGUAGES[locale].dates());
  const query = useBookQuery([['clients', 'visits'], 'report', range], () => analytics.report(range), {
    placeholderData: keepPreviousData,
    enabled: useIsFocused(),
  });

  const header = (
    <>
      <TitleBar title={t('analytics.title')} />
      <View className="px-4">
        <Segments
          choices={PERIODS.map((value) => ({ value, label: t(`analytics.periods.${value}`) }))}
          value={custom ? undefined : period}
          onChange={(chosen) => setView({ period: chosen, back: 0 })}
        />
      </View>
      <View className="flex-row items-center justify-between px-2 py-2">
        <IconButton
          icon="chevron-back"
          label={t('analytics.earlier')}
          disabled={!!custom}
          onPress={() => setView({ period, back: back + 1 })}
        />
        <Button
          kind="neutral"
          compact
          icon={isNarrow ? undefined : 'calendar-outline'}
          label={format.range(range)}
          aria-label={`${t('analytics.range')}: ${format.range(range)}`}
          onPress={() => setView({ period, back, custom: custom ? undefined : range })}
          className="shrink"
        />
        <IconButton
          icon="chevron-forward"
          label={t('analytics.later')}
          disabled={!!custom || back === 0}
          onPress={() => setView({ period, back: back - 1 })}
        />
      </View>
      {custom && <RangeFields range={custom} onChange={(changed) => setView({ period, back, custom: changed })} />}
    </>
  );

  return (
    <Screen header={header}>
      <Loaded query={query}>{(report) => <CardColumn>{report && <ReportCards report={report} />}</CardColumn>}</Loaded>
    </Screen>
  );
}

export function AnalyticsScreen(): ReactNode {
  const t = useWords();
  const isPro = useMembership((state) => state.isPro);
  if (isPro) return <Analytics />;
  return (
    <Screen header={<TitleBar title={t('analytics.title')} />}>
      <Paywall />
    </Screen>
  );
}
