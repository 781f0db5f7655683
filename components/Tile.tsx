import type { PropsWithChildren, ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Text } from './Text';
import { TINTS, type Tint } from './tints';

interface Props extends PropsWithChildren {
  label: string;
  value: string;
  tint?: Tint;
}

/** One figure over its label. Children take the figure's place on screen. */
export function Tile({ label, value, tint = 'ink', children }: Props): ReactNode {
  return (
    <View
      accessible
      role="group"
      aria-label={`${label}: ${value}`}
      className={`grow items-center justify-center rounded-2xl py-2 ${TINTS[tint]}`}
      style={{ flexBasis: 74 * useWindowDimensions().fontScale }}>
      <View className="min-h-8 justify-center">
        {children ?? (
          <Text variant={tint === 'ink' ? 'strong' : 'title'} tone={tint} className="text-center">
            {value}
          </Text>
        )}
      </View>
      <Text variant="tiny" tone={tint === 'ink' ? 'muted' : tint} className="mt-0.5 text-center">
        {label}
      </Text>
    </View>
  );
}

export function TileRow({ children }: PropsWithChildren): ReactNode {
  return <View className="flex-row flex-wrap gap-2">{children}</View>;
}
