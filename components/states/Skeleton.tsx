import { useEffect, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import Animated from 'react-native-reanimated';
import { useWords } from '@/hooks/useWords';
import { Card } from '../Card';
import { Column } from '../layout/Column';

/** Most reads end sooner than this, and a skeleton that flashes by only looks like a fault. */
const SHOW_AFTER_MS = 150;

const PULSE = {
  animationName: { from: { opacity: 0.4 }, to: { opacity: 1 } },
  animationDuration: 700,
  animationDirection: 'alternate',
  animationIterationCount: 'infinite',
} as const;

export function Skeleton(): ReactNode {
  const t = useWords();
  const [isLate, setIsLate] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setIsLate(true), SHOW_AFTER_MS);
    return () => clearTimeout(timer);
  }, []);
  if (!isLate) return null;

  return (
    <Animated.View accessible role="progressbar" aria-label={t('common.loading')} style={PULSE}>
      <Column className="gap-2 px-4 pt-3">
        {['w-2/3', 'w-1/2', 'w-3/5'].map((width) => (
          <Card key={width} className="flex-row items-center gap-3 p-3">
            <View className="h-11 w-11 rounded-2xl bg-tile" />
            <View className={`h-4 rounded-full bg-tile ${width}`} />
          </Card>
        ))}
      </Column>
    </Animated.View>
  );
}
