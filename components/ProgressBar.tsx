import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from './Text';

/** `share` runs from 0 to 1. */
export function ProgressBar({ label, share }: { label: string; share: number }): ReactNode {
  const percent = Math.round(share * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      className="gap-1.5">
      <View className="h-2 overflow-hidden rounded-full bg-tile">
        <View className="h-2 bg-primary" style={{ width: `${percent}%` }} />
      </View>
      <Text variant="tiny" tone="muted" className="text-center">
        {label}
      </Text>
    </View>
  );
}
