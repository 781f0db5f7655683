import { memo, useId, type ReactNode } from 'react';
import { View } from 'react-native';
import { Defs, LinearGradient, Path, Rect, Stop, Svg } from 'react-native-svg';
import { usePalette } from '@/hooks/usePalette';

const lock = (strand: (shift: number) => string): string => [0, 26, 54, 84, 116, 150, 186].map(strand).join('');
const UPPER_LOCK = lock((shift) => `M${40 + shift} 0C${90 + shift} 150 ${10 + shift} 300 -20 ${330 + shift * 1.4}`);
const LOWER_LOCK = lock(
  (shift) => `M410 ${400 + shift * 1.5}C${190 + shift} 560 ${120 + shift} 720 ${170 + shift} 850`
);

/** Rose to teal, with two faint locks of hair. */
export const Backdrop = memo(function Backdrop(): ReactNode {
  const palette = usePalette();
  const gradient = useId();
  return (
    <View aria-hidden className="absolute inset-0">
      <Svg width="100%" height="100%" viewBox="0 0 390 844" preserveAspectRatio="none">
        <Defs>
          <LinearGradient id={gradient} x1="0" y1="0.15" x2="1" y2="0.85">
            <Stop offset="0" stopColor={palette['backdrop-from']} />
            <Stop offset="1" stopColor={palette['backdrop-to']} />
          </LinearGradient>
        </Defs>
        <Rect width="390" height="844" fill={`url(#${gradient})`} />
        <Path d={UPPER_LOCK} fill="none" stroke={palette.danger} strokeOpacity={0.04} strokeWidth={7} />
        <Path d={LOWER_LOCK} fill="none" stroke={palette.primary} strokeOpacity={0.08} strokeWidth={7} />
      </Svg>
    </View>
  );
});
