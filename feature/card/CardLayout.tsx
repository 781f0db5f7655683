import { Tabs } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { onlyWhenFocused } from '@/components/layout/onlyWhenFocused';
import { Screen } from '@/components/layout/Screen';
import { useWords } from '@/hooks/useWords';
import { CardHeader } from './components/CardHeader';
import { CardTabBar } from './components/CardTabBar';
import { FoundClient } from './FoundClient';
import { OverviewContext } from './useOverview';

const TAB_OPTIONS = {
  headerShown: false,
  tabBarPosition: 'top',
  sceneStyle: { backgroundColor: 'transparent' },
} as const;

export function CardLayout(): ReactNode {
  const t = useWords();
  return (
    <FoundClient>
      {(overview) => (
        <OverviewContext value={overview}>
          <Screen header={<CardHeader />}>
            <Tabs
              backBehavior="none"
              screenOptions={TAB_OPTIONS}
              screenLayout={onlyWhenFocused}
              tabBar={(props) => <CardTabBar {...props} />}>
              <Tabs.Screen name="index" options={{ title: t('card.overview') }} />
              <Tabs.Screen name="history" options={{ title: t('card.history') }} />
              <Tabs.Screen name="strand-tests" options={{ title: t('card.strandTests') }} />
              <Tabs.Screen name="plan" options={{ title: t('card.plan') }} />
              <Tabs.Screen name="care" options={{ title: t('card.care') }} />
            </Tabs>
          </Screen>
        </OverviewContext>
      )}
    </FoundClient>
  );
}
