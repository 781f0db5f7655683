import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

/** Keeps content at a readable width on a tablet. */
export function Column({ className = '', ...props }: ViewProps): ReactNode {
  return <View className={`w-full max-w-2xl self-center ${className}`} {...props} />;
}
