import type { ReactNode } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { View } from 'react-native';
import { Swatch } from '@/components/Swatch';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { LEVELS } from '@/constants/trade';
import { useWords } from '@/hooks/useWords';
import type { VisitFormValues } from '@/schemas/forms/visitForm';

/** Five swatches to a row on a phone, where ten would be too narrow for a gloved thumb. A second tap clears. */
export function LevelField({ name }: { name: 'naturalLevel' | 'currentLevel' }): ReactNode {
  const t = useWords();
  const { control } = useFormContext<VisitFormValues>();
  const { value, onChange } = useController({ control, name: `diagnostic.${name}` }).field;
  const title = t(`diagnostic.${name}`);
  return (
    <View role="radiogroup" aria-label={title} className="gap-1">
      <View aria-hidden className="flex-row flex-wrap justify-between gap-x-2">
        <Text variant="strong">{title}</Text>
        <Text variant="small" tone="muted">
          {value && `${value} · ${t(`levels.${value}`)}`}
        </Text>
      </View>
      <View className="-mx-1 flex-row flex-wrap">
        {LEVELS.map((level) => (
          <Touchable
            key={level}
            role="radio"
            aria-checked={level === value}
            aria-label={`${title} ${level}, ${t(`levels.${level}`)}`}
            onPress={() => onChange(level === value ? null : level)}
            className={`w-[19.9%] rounded-2xl border-2 p-0.5 sm:w-[9.9%] ${level === value ? 'border-accent' : 'border-transparent'}`}>
            <Swatch text={String(level)} level={level} className="h-9 rounded-xl" />
          </Touchable>
        ))}
      </View>
    </View>
  );
}
