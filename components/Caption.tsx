import type { ReactNode } from 'react';
import type { TextProps } from 'react-native';
import { useFormat } from '@/hooks/useFormat';
import { Text } from './Text';

/** A small title in capitals. The `uppercase` style ignores the app's language, and would turn a Turkish i into I. */
export function Caption({ text, ...props }: TextProps & { text: string }): ReactNode {
  const format = useFormat();
  return (
    <Text variant="caption" tone="muted" {...props}>
      {format.capitals(text)}
    </Text>
  );
}
