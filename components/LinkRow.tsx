import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from './Card';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { TINTS, type Tint } from './tints';

interface Props {
  icon: IconName;
  tint?: Tint;
  title: string;
  hint?: string;
  count?: number | null;
  onPress(): unknown;
}

/** A slim card that leads to another screen. */
export function LinkRow({ icon, tint = 'ink', title, hint, count, onPress }: Props): ReactNode {
  return (
    <Card onPress={onPress} className="flex-row items-center gap-3 py-2.5 pl-3 pr-2">
      <View className={`h-11 w-11 items-center justify-center rounded-2xl ${TINTS[tint]}`}>
        <Icon name={icon} tone={tint} size={22} />
      </View>
      <View className="flex-1">
        <Text variant="strong">{title}</Text>
        {!!hint && (
          <Text variant="small" tone="muted">
            {hint}
          </Text>
        )}
      </View>
      {!!count && (
        <Text variant="label" tone={tint}>
          {count}
        </Text>
      )}
      <Icon name="chevron-forward" size={18} />
    </Card>
  );
}
