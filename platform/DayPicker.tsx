import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import { showNativeControl } from '@/components/overlay/nativeControl';
import { Touchable } from '@/components/Touchable';
import { dayOf, momentOf, noonOf, timeOf } from '@/helpers/calendarDay';
import type { DayPickerProps } from '@/hooks/useAdapters';
import { useFormat } from '@/hooks/useFormat';
import { usePalette, useScheme } from '@/hooks/usePalette';
import { usePreferences } from '@/store/preferences';
import { useToday } from '@/store/today';

/** Android's dialog, or iOS's calendar or wheels in a sheet. */
export function DayPicker({ label, mode, value, onChange, children }: DayPickerProps): ReactNode {
  const format = useFormat();
  const scheme = useScheme();
  const { accent } = usePalette();
  const locale = usePreferences((state) => state.locale);
  const today = useToday();
  const initial = value || today;
  const toDate = (text: string): Date => (mode === 'date' ? noonOf(text) : momentOf(today, text));
  const toText = mode === 'date' ? dayOf : timeOf;

  const openDialog = (): void =>
    DateTimePickerAndroid.open({
      mode,
      value: toDate(initial),
      is24Hour: format.time('23:00').includes('23'),
      firstDayOfWeek: format.firstWeekday,
      onValueChange: (_, date) => onChange(toText(date)),
    });

  const openCalendar = (): void =>
    showNativeControl({
      title: label,
      initial,
      onChange,
      render: (chosen, change) => (
        <DateTimePicker
          mode={mode}
          display={mode === 'date' ? 'inline' : 'spinner'}
          locale={locale}
          themeVariant={scheme}
          accentColor={accent}
          style={{ alignSelf: 'center' }}
          value={toDate(chosen)}
          onValueChange={(_, date) => change(toText(date))}
        />
      ),
    });

  return (
    <Touchable
      aria-label={label}
      aria-valuetext={value && (mode === 'date' ? format.day : format.time)(value)}
      onPress={Platform.OS === 'android' ? openDialog : openCalendar}>
      {children}
    </Touchable>
  );
}
