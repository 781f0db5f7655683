import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

/** Keeps content at a readable width on a tablet. */
export const COLUMN = { width: '100%', maxWidth: 672, alignSelf: 'center' } as const;

export function Column({ style, ...props }: ViewProps): ReactNode {
  return <View style={[COLUMN, style]} {...props} />;
}
