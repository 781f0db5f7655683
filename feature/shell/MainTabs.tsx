import { Tabs, type BottomTabNavigationOptions } from 'expo-router/js-tabs';
import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon, type IconName } from '@/components/Icon';
import { onlyWhenFocused } from '@/components/layout/onlyWhenFocused';
import { OnceOpen } from '@/components/states/OnceOpen';
import { FONTS } from '@/constants/palette';
import { usePalette } from '@/hooks/usePalette';
import { useWords } from '@/hooks/useWords';

function tab(title: string, icon: IconName, restingIcon: IconName): BottomTabNavigationOptions {
  return {
    title,
    tabBarIcon: ({ focused }) => (
      <Icon name={focused ? icon : restingIcon} tone={focused ? 'accent' : 'muted'} size={24} />
    ),
  };
}

/** The client list waits for the book further down, under its header. */
function scene({ route, children }: PropsWithChildren<{ route: { name: string } }>): ReactElement {
  return onlyWhenFocused({ children: route.name === 'index' ? children : <OnceOpen>{children}</OnceOpen> });
}

export function MainTabs(): ReactNode {
  const t = useWords();
  const { muted } = usePalette();
  const { bottom } = useSafeAreaInsets();
  return (
    <Tabs
      screenLayout={scene}
      screenOptions={{
        headerShown: false,
        tabBarInactiveTintColor: muted,
        tabBarAllowFontScaling: false,
        tabBarLabelStyle: { fontFamily: FONTS.semibold, fontWeight: 'normal', fontSize: 12, lineHeight: 16 },
        tabBarStyle: { height: 58 + bottom },
      }}>
      <Tabs.Screen name="index" options={tab(t('clients.title'), 'people', 'people-outline')} />
      <Tabs.Screen name="analytics" options={tab(t('analytics.title'), 'stats-chart', 'stats-chart-outline')} />
      <Tabs.Screen name="more" options={tab(t('more.title'), 'ellipsis-horizontal', 'ellipsis-horizontal-outline')} />
    </Tabs>
  );
}
