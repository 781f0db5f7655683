import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { Chip } from '@/components/Chip';
import { Text } from '@/components/Text';
import { useSwitches, type Switches } from '../switches';

export function Group({ title, children }: PropsWithChildren<{ title: string }>): ReactNode {
  return (
    <View className="gap-2 px-5 pb-4">
      <Text variant="caption" tone="muted">
        {title}
      </Text>
      <View className="flex-row flex-wrap items-end gap-2">{children}</View>
    </View>
  );
}

type Flag = { [Name in keyof Switches]: Switches[Name] extends boolean ? Name : never }[keyof Switches];

export function Toggle({ name, label }: { name: Flag; label: string }): ReactNode {
  const isOn = useSwitches((switches) => switches[name]);
  return <Chip role="checkbox" label={label} selected={isOn} onPress={() => useSwitches.setState({ [name]: !isOn })} />;
}
