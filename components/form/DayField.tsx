import type { ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAdapters } from '@/hooks/useAdapters';
import { useFormat } from '@/hooks/useFormat';
import { IconButton } from '../Button';
import { FieldFace, FieldFrame, type FieldProps } from './FieldFrame';

export function DayField<Values extends FieldValues>(props: FieldProps<Values> & { optional?: boolean }): ReactNode {
  const { control, name, label, className, optional } = props;
  const { t } = useTranslation();
  const { DayPicker } = useAdapters();
  const format = useFormat();
  const { field, fieldState } = useController({ control, name });
  const day: string = field.value;

  return (
    <FieldFrame label={label} invalid={fieldState.invalid} error={fieldState.error?.message} className={className}>
      <View className="flex-row items-center">
        <View className="flex-1">
          <DayPicker label={label} value={day} onChange={field.onChange}>
            <FieldFace text={day && format.day(day)} icon="calendar-outline" invalid={fieldState.invalid} />
          </DayPicker>
        </View>
        {optional && day !== '' && (
          <IconButton icon="close-circle" tone="muted" label={t('form.clearDate')} onPress={() => field.onChange('')} />
        )}
      </View>
    </FieldFrame>
  );
}
