import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Circle, Svg } from 'react-native-svg';
import { CHART_COLORS } from '@/constants/palette';
import { Text } from '../Text';

export interface Slice {
  name: string;
  value: number;
  text: string;
}

const SIZE = 112;
const THICKNESS = 24;
const RADIUS = (SIZE - THICKNESS) / 2;
const AROUND = 2 * Math.PI * RADIUS;

const sum = (slices: Slice[]): number => slices.reduce((all, slice) => all + slice.value, 0);

/** A ring of slices from twelve o'clock. The legend beside it says the same in words. */
export function PieChart({ slices }: { slices: Slice[] }): ReactNode {
  const scale = AROUND / sum(slices);
  const gap = slices.length > 1 ? 1.5 : 0;
  return (
    <View className="flex-row flex-wrap items-center justify-center gap-4">
      <View aria-hidden>
        <Svg width={SIZE} height={SIZE}>
          {slices.map(({ value }, index) => (
            <Circle
              key={index}
              cx={SIZE / 2}
              cy={SIZE / 2}
              r={RADIUS}
              fill="none"
              stroke={CHART_COLORS[index]}
              strokeWidth={THICKNESS}
              strokeDasharray={[Math.max(0.5, value * scale - gap), AROUND]}
              transform={`rotate(${(sum(slices.slice(0, index)) / sum(slices)) * 360 - 90} ${SIZE / 2} ${SIZE / 2})`}
            />
          ))}
        </Svg>
      </View>
      <View role="list" className="grow basis-48 gap-1.5">
        {slices.map(({ name, text }, index) => (
          <View key={index} accessible role="listitem" className="flex-row items-center gap-2">
            <View className="h-2.5 w-2.5 rounded-full" style={{ backgroundColor: CHART_COLORS[index] }} />
            <Text variant="small" className="flex-1">
              {name}
            </Text>
            <Text variant="label">{text}</Text>
          </View>
        ))}
      </View>
    </View>
  );
}
