import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import { showNativeControl } from '@/components/overlay/nativeControl';
import { Touchable } from '@/components/Touchable';
import { dayOf, noonOf } from '@/helpers/calendarDay';
import type { DayPickerProps } from '@/hooks/useAdapters';
import { useFormat } from '@/hooks/useFormat';
import { usePalette, useScheme } from '@/hooks/usePalette';
import { usePreferences } from '@/store/preferences';
import { useToday } from '@/store/today';

/** Android's date dialog, or iOS's calendar in a sheet. */
export function DayPicker({ label, value, onChange, children }: DayPickerProps): ReactNode {
  const format = useFormat();
  const scheme = useScheme();
  const { accent } = usePalette();
  const locale = usePreferences((state) => state.locale);
  const today = useToday();
  const initial = value || today;

  const openDialog = (): void =>
    DateTimePickerAndroid.open({
      mode: 'date',
      value: noonOf(initial),
      firstDayOfWeek: format.firstWeekday,
      onValueChange: (_, date) => onChange(dayOf(date)),
    });

  const openCalendar = (): void =>
    showNativeControl({
      title: label,
      initial,
      onChange,
      render: (day, change) => (
        <DateTimePicker
          mode="date"
          display="inline"
          locale={locale}
          themeVariant={scheme}
          accentColor={accent}
          style={{ alignSelf: 'center' }}
          value={noonOf(day)}
          onValueChange={(_, date) => change(dayOf(date))}
        />
      ),
    });

  return (
    <Touchable
      aria-label={label}
      aria-valuetext={value && format.day(value)}
      onPress={Platform.OS === 'android' ? openDialog : openCalendar}>
      {children}
    </Touchable>
  );
}
