import Ionicons from '@expo/vector-icons/Ionicons';
import { memo, type ReactNode } from 'react';
import { Text, View } from 'react-native';
import type { ColorToken } from '@/constants/palette';
import { usePalette } from '@/hooks/usePalette';
import { TINTS, type Tint } from './tints';

export type IconName = keyof typeof Ionicons.glyphMap;

interface Props {
  name: IconName;
  tone?: ColorToken;
  size?: number;
}

/** Decoration only: the control or the text beside it carries the label. */
export const Icon = memo(function Icon({ name, tone = 'muted', size = 20 }: Props): ReactNode {
  // The font is loaded before any screen, so the glyph needs none of the icon set's own wrappers.
  const style = { fontFamily: Ionicons.getFontFamily(), fontSize: size, color: usePalette()[tone] };
  return (
    <Text aria-hidden allowFontScaling={false} selectable={false} style={style}>
      {String.fromCodePoint(Number(Ionicons.glyphMap[name]))}
    </Text>
  );
});

export function IconDisc({ name, tint, square }: { name: IconName; tint: Tint; square?: boolean }): ReactNode {
  return (
    <View className={`h-14 w-14 items-center justify-center ${square ? 'rounded-2xl' : 'rounded-full'} ${TINTS[tint]}`}>
      <Icon name={name} tone={tint} size={26} />
    </View>
  );
}
