import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/Text';
import type { Fields } from '@/schemas/records';

export function AdviceText({ advice }: { advice: Fields<'careAdvice'> }): ReactNode {
  return (
    <View className="gap-1">
      {advice.product && (
        <Text variant="label" tone="accent">
          {advice.product}
        </Text>
      )}
      <Text variant="small">{advice.instructions}</Text>
    </View>
  );
}
