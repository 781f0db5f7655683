import type { ReactNode } from 'react';
import { View } from 'react-native';
import { levelColors } from '@/constants/palette';
import { Text } from './Text';

interface Props {
  text: string;
  level?: number | null;
  className?: string;
}

/** A few characters on the color of a hair level, or on a plain tile when there is none. */
export function Swatch({ text, level, className = 'h-11 w-11 rounded-2xl' }: Props): ReactNode {
  const colors = level ? levelColors(level) : undefined;
  return (
    <View
      aria-hidden
      className={`items-center justify-center border border-transparent bg-tile dark:border-divider ${className}`}
      style={colors && { backgroundColor: colors.ground }}>
      <Text variant="strong" maxFontSizeMultiplier={1.2} numberOfLines={1} style={colors && { color: colors.text }}>
        {text}
      </Text>
    </View>
  );
}
