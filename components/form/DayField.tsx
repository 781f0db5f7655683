import type { ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { View } from 'react-native';
import { useAdapters } from '@/hooks/useAdapters';
import { useFormat } from '@/hooks/useFormat';
import { useWords } from '@/hooks/useWords';
import { IconButton } from '../Button';
import { FieldFace, FieldFrame, type FieldProps } from './FieldFrame';

interface InputProps {
  label: string;
  mode?: 'date' | 'time';
  day: string;
  onChange(day: string): void;
  error?: string;
  optional?: boolean;
  className?: string;
}

export function DayInput({ label, mode = 'date', day, onChange, error, optional, className }: InputProps): ReactNode {
  const t = useWords();
  const { DayPicker } = useAdapters();
  const format = useFormat();
  return (
    <FieldFrame label={label} invalid={!!error} error={error} className={className}>
      <View className="flex-row items-center">
        <View className="flex-1">
          <DayPicker label={label} mode={mode} value={day} onChange={onChange}>
            <FieldFace
              text={day && (mode === 'date' ? format.day : format.time)(day)}
              icon={mode === 'date' ? 'calendar-outline' : 'time-outline'}
              invalid={!!error}
            />
          </DayPicker>
        </View>
        {optional && day !== '' && (
          <IconButton icon="close-circle" tone="muted" label={t('form.clearDate')} onPress={() => onChange('')} />
        )}
      </View>
    </FieldFrame>
  );
}

export function DayField<Values extends FieldValues>({
  control,
  name,
  ...look
}: FieldProps<Values> & Pick<InputProps, 'optional' | 'mode'>): ReactNode {
  const { field, fieldState } = useController({ control, name });
  return <DayInput {...look} day={field.value} onChange={field.onChange} error={fieldState.error?.message} />;
}
