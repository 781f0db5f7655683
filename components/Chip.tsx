import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from './Icon';
import { Text } from './Text';
import { TINTS, type Tint } from './tints';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  selected?: boolean;
  /** A radio chip is one of a row of values. It fills its share of the row, and is ringed when chosen. */
  role: 'checkbox' | 'radio' | 'button';
  /** For a radio chip with words in it. */
  roomy?: boolean;
  onPress(): void;
}

export function Chip({ label, selected, role, roomy, onPress }: ChipProps): ReactNode {
  const look = selected ? 'border-accent bg-accent-tint' : 'border-tile bg-tile';
  return (
    <Touchable
      role={role}
      aria-checked={selected}
      onPress={onPress}
      className={`min-h-11 min-w-11 max-w-full flex-row items-center justify-center gap-1 rounded-full border ${look} ${role === 'radio' ? 'grow' : ''} ${role === 'radio' && !roomy ? 'px-1' : 'px-3'}`}>
      {selected && role === 'checkbox' && <Icon name="checkmark" tone="accent" size={16} />}
      <Text variant="label" tone={selected ? 'accent' : 'ink'} className="shrink">
        {label}
      </Text>
    </Touchable>
  );
}

/** A chip that only tells. */
export function Tag({ label, tint = 'accent' }: { label: string; tint?: Tint }): ReactNode {
  return (
    <View className={`max-w-full rounded-2xl px-3 py-1.5 ${TINTS[tint]}`}>
      <Text variant="tinyLabel" tone={tint}>
        {label}
      </Text>
    </View>
  );
}
