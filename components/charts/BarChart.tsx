import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Rect, Svg } from 'react-native-svg';
import { usePalette } from '@/hooks/usePalette';
import { Text } from '../Text';

export interface Bar {
  value: number;
  /** Short enough to fit under the bar. */
  label: string;
  /** The bar in words, for screen readers. */
  description: string;
}

const TALLEST = 120;
const BASELINE = 2;
/** Past this many digits in a row of bars, their figures are set smaller so that none wraps. */
const ROOMY_DIGITS = 30;

/** Bars from zero, each with its figure above it. */
export function BarChart({ bars }: { bars: Bar[] }): ReactNode {
  const { primary } = usePalette();
  const most = Math.max(1, ...bars.map((bar) => bar.value));
  const fontSize = Math.min(12, (12 * ROOMY_DIGITS) / (String(most).length * bars.length));
  return (
    <View className="flex-row">
      {bars.map(({ value, label, description }) => {
        const height = Math.max(BASELINE, (value / most) * TALLEST);
        return (
          <View key={description} accessible role="img" aria-label={description} className="flex-1">
            <View className="justify-end" style={{ height: TALLEST + 20 }}>
              <Text variant="tinyLabel" maxFontSizeMultiplier={1} className="mb-0.5 text-center" style={{ fontSize }}>
                {value}
              </Text>
              <Svg width="100%" height={height}>
                <Rect x="10%" width="80%" height={height} rx={Math.min(6, height / 2)} fill={primary} />
              </Svg>
            </View>
            <Text variant="tiny" tone="muted" maxFontSizeMultiplier={1.2} className="mt-1 text-center">
              {label}
            </Text>
          </View>
        );
      })}
    </View>
  );
}
