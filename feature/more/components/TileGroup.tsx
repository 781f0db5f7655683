import type { PropsWithChildren, ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Caption } from '@/components/Caption';
import { IconDisc, type IconName } from '@/components/Icon';
import { Text } from '@/components/Text';
import type { Tint } from '@/components/tints';
import { Touchable } from '@/components/Touchable';

export function TileGroup({ title, children }: PropsWithChildren<{ title: string }>): ReactNode {
  return (
    <View>
      <Caption role="heading" aria-level={2} aria-label={title} text={title} />
      <View className="-mx-4 flex-row flex-wrap">{children}</View>
    </View>
  );
}

export interface GridTileProps {
  label: string;
  /** What the setting is now. */
  value?: string;
  icon: IconName;
  tint: Tint;
  onPress(): unknown;
}

export function GridTile({ label, value, icon, tint, onPress }: GridTileProps): ReactNode {
  const { width, fontScale } = useWindowDimensions();
  const columns = Math.max(2, Math.min(5, Math.floor(width / fontScale / 96)));
  return (
    <Touchable onPress={onPress} className="items-center pb-1 pt-3" style={{ width: `${99.9 / columns}%` }}>
      <IconDisc square name={icon} tint={tint} />
      <Text variant="tinyLabel" className="mt-1.5 text-center">
        {label}
      </Text>
      {value && (
        <Text variant="tiny" tone="muted" className="text-center">
          {value}
        </Text>
      )}
    </Touchable>
  );
}
