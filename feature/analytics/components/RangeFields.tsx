import type { ReactNode } from 'react';
import { View } from 'react-native';
import { DayInput } from '@/components/form/DayField';
import type { DayRange } from '@/helpers/periods';
import { useWords } from '@/hooks/useWords';

/** Moving one end past the other takes the other along, so the range is never backwards. */
export function RangeFields({
  range: { from, to },
  onChange,
}: {
  range: DayRange;
  onChange(range: DayRange): void;
}): ReactNode {
  const t = useWords();
  return (
    <View className="flex-row flex-wrap gap-2 px-4 pb-3">
      <DayInput
        label={t('analytics.from')}
        day={from}
        onChange={(day) => onChange({ from: day, to: day > to ? day : to })}
        className="grow basis-40"
      />
      <DayInput
        label={t('analytics.to')}
        day={to}
        onChange={(day) => onChange({ from: day < from ? day : from, to: day })}
        className="grow basis-40"
      />
    </View>
  );
}
