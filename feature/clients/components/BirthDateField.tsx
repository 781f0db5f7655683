import { useEffect, type ReactNode } from 'react';
import { useFormContext, useFormState, useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { Section } from '@/components/Card';
import { RowErrors } from '@/components/form/FieldError';
import { PickerField } from '@/components/form/PickerField';
import { TextField } from '@/components/form/TextField';
import { NOTHING } from '@/constants/signs';
import { useFormat } from '@/hooks/useFormat';
import { useWords } from '@/hooks/useWords';
import type { ClientFormValues } from '@/schemas/forms/clientForm';

const MONTHS = Array.from({ length: 12 }, (_, index) => String(index + 1).padStart(2, '0'));

/** Three fields and no calendar, because many clients give the day and keep the year to themselves. */
export function BirthDateField(): ReactNode {
  // react-hook-form changes its errors in place.
  'use no memo';
  const t = useWords();
  const format = useFormat();
  const { control, getFieldState, trigger } = useFormContext<ClientFormValues>();

  // The error belongs to the three fields together, so a change to any of them checks it again.
  const typed = useWatch({ control, name: 'birthDate', compute: (parts) => Object.values(parts).join() });
  useEffect(() => {
    if (getFieldState('birthDate').invalid) void trigger('birthDate');
  }, [typed, getFieldState, trigger]);

  const invalid = !!useFormState({ control, name: 'birthDate' }).errors.birthDate;
  const digits = { control, invalid, narrow: true, inputMode: 'numeric' } as const;
  const fields = {
    day: <TextField key="day" {...digits} name="birthDate.day" label={t('clientForm.day')} className="flex-1" />,
    month: (
      <PickerField
        key="month"
        control={control}
        name="birthDate.month"
        invalid={invalid}
        label={t('clientForm.month')}
        choices={[{ value: '', label: NOTHING }, ...MONTHS.map((value) => ({ value, label: format.monthName(value) }))]}
        className="flex-[2]"
      />
    ),
    year: <TextField key="year" {...digits} name="birthDate.year" label={t('clientForm.year')} className="flex-1" />,
  };
  return (
    <Section title={t('clientForm.birthDate')} aside={t('clientForm.yearOptional')}>
      <View className="flex-row gap-2">{format.dayParts.map((part) => fields[part])}</View>
      <RowErrors names={['birthDate']} />
    </Section>
  );
}
