import type { ReactNode } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { Chip } from '@/components/Chip';
import { ChipGroup } from '@/components/form/ChipsField';
import { statedOnce, valuesInEffect, type SharedField } from '@/formula/typedLines';
import type { MixtureHost, MixturePath } from './mixturePath';

interface Props<Value> {
  path: MixturePath;
  field: SharedField;
  title: string;
  values: readonly Value[];
  print(value: Value): string;
  read(typed: string): Value;
}

/** Chips that set the oxidant or ratio of a whole bowl in one tap. A second tap clears it. */
export function UsualValues<Value>({ path, field, title, values, print, read }: Props<Value>): ReactNode {
  const { control, getValues, setValue } = useFormContext<MixtureHost>();
  const inEffect = useWatch({ control, name: `${path}.lines`, compute: (lines) => valuesInEffect(lines, field) });
  const isChosen = (value: Value): boolean => inEffect.length > 0 && inEffect.every((typed) => read(typed) === value);

  function choose(value: Value): void {
    const lines = getValues(`${path}.lines`);
    statedOnce(lines, isChosen(value) ? '' : print(value)).forEach((typed, index) => {
      if (typed === lines[index]?.[field]) return;
      setValue(`${path}.lines.${index}.${field}`, typed, { shouldDirty: true, shouldValidate: true });
    });
  }

  return (
    <ChipGroup label={title}>
      {values.map((value) => (
        <Chip
          key={print(value)}
          role="radio"
          label={print(value)}
          selected={isChosen(value)}
          onPress={() => choose(value)}
        />
      ))}
    </ChipGroup>
  );
}
