import type { ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { View } from 'react-native';
import { Chip } from '../Chip';
import type { Choice } from '../overlay/choices';
import { Text } from '../Text';
import type { FieldProps } from './FieldFrame';

export function ChipGroup({ label, children }: { label: string; children: ReactNode }): ReactNode {
  return (
    <View role="radiogroup" aria-label={label} className="gap-1">
      <Text aria-hidden variant="tiny" tone="muted" className="px-1">
        {label}
      </Text>
      <View className="flex-row flex-wrap gap-1.5">{children}</View>
    </View>
  );
}

/** One of a few values, all in sight. */
export function ChipsField<Values extends FieldValues>({
  control,
  name,
  label,
  choices,
}: FieldProps<Values> & { choices: Choice[] }): ReactNode {
  const { field } = useController({ control, name });
  return (
    <ChipGroup label={label}>
      {choices.map((choice) => (
        <Chip
          key={choice.value}
          role="radio"
          roomy
          label={choice.label}
          selected={field.value === choice.value}
          onPress={() => field.onChange(choice.value)}
        />
      ))}
    </ChipGroup>
  );
}
