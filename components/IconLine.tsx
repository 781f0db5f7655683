import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, type IconName } from './Icon';
import { Text, type Tone } from './Text';

interface Props {
  icon: IconName;
  text: string;
  tone?: Tone;
}

export function IconLine({ icon, text, tone = 'ink' }: Props): ReactNode {
  return (
    <View className="flex-row gap-2">
      <Icon name={icon} size={18} tone={tone === 'ink' ? 'muted' : tone} />
      <Text variant="small" tone={tone} className="min-w-0 flex-1">
        {text}
      </Text>
    </View>
  );
}
