import type { ReactNode } from 'react';
import { Switch, View } from 'react-native';
import { usePalette } from '@/hooks/usePalette';
import { Text } from './Text';

interface Props {
  label: string;
  isOn: boolean;
  onChange(isOn: boolean): unknown;
}

export function SwitchRow({ label, isOn, onChange }: Props): ReactNode {
  const { primary, outline } = usePalette();
  return (
    <View className="min-h-11 flex-row items-center gap-3">
      <Text aria-hidden variant="strong" className="flex-1">
        {label}
      </Text>
      <Switch
        aria-label={label}
        value={isOn}
        onValueChange={(value) => void onChange(value)}
        trackColor={{ true: primary, false: outline }}
        hitSlop={12}
      />
    </View>
  );
}
