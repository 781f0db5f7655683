import type { ReactNode } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { Chip } from '@/components/Chip';
import { Text } from '@/components/Text';
import type { LineFormValues } from '@/schemas/forms/mixtureForm';
import type { MixtureHost, MixturePath } from './mixturePath';

interface Props<Value> {
  path: MixturePath;
  field: 'developerPct' | 'ratio';
  title: string;
  values: readonly Value[];
  print(value: Value): string;
  read(typed: string): Value;
}

/** Chips that set a bowl's oxidant or ratio in one tap, on the line that states it or else on the first color. */
export function UsualValues<Value>({ path, field, title, values, print, read }: Props<Value>): ReactNode {
  const { control, getValues, setValue } = useFormContext<MixtureHost>();
  const stated = useWatch({
    control,
    name: `${path}.lines`,
    compute: (lines) => lines.find((line) => line[field])?.[field] ?? '',
  });

  function choose(value: Value): void {
    const lines: LineFormValues[] = getValues(`${path}.lines`);
    const target = lines.find((line) => line[field]) ?? lines.find((line) => !line.additive);
    const index = target ? lines.indexOf(target) : 0;
    const typed = read(stated) === value ? '' : print(value);
    setValue(`${path}.lines.${index}.${field}`, typed, { shouldDirty: true, shouldValidate: true });
  }

  return (
    <View role="radiogroup" aria-label={title} className="gap-1">
      <Text aria-hidden variant="tiny" tone="muted" className="px-1">
        {title}
      </Text>
      <View className="flex-row flex-wrap gap-1.5">
        {values.map((value) => (
          <Chip
            key={print(value)}
            role="radio"
            label={print(value)}
            selected={read(stated) === value}
            onPress={() => choose(value)}
          />
        ))}
      </View>
    </View>
  );
}
