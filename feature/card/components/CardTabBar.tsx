import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Column } from '@/components/layout/Column';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useOverview } from '../useOverview';

export function CardTabBar({ state, descriptors, navigation }: BottomTabBarProps): ReactNode {
  const { id } = useOverview().client;
  const tabs = state.routes.map(({ key, name }, index) => {
    const selected = index === state.index;
    return (
      <Touchable
        key={key}
        role="tab"
        aria-selected={selected}
        onPress={() => navigation.navigate(name, { id })}
        className={`min-h-11 min-w-11 grow items-center justify-center border-b-[3px] px-1 ${selected ? 'border-accent' : 'border-transparent'}`}>
        <Text variant="label" tone={selected ? 'accent' : 'muted'}>
          {descriptors[key]?.options.title}
        </Text>
      </Touchable>
    );
  });
  // The last two wrap together, so that no tab is left alone on a second row.
  return (
    <View className="bg-card">
      <Column>
        <View role="tablist" className="flex-row flex-wrap px-1">
          {tabs.slice(0, -2)}
          <View className="grow-[2] flex-row">{tabs.slice(-2)}</View>
        </View>
      </Column>
    </View>
  );
}
