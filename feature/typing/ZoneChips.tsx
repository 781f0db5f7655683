import type { ReactNode } from 'react';
import { useFormContext } from 'react-hook-form';
import { View } from 'react-native';
import { Chip } from '@/components/Chip';
import { ZONES, type Zone } from '@/constants/trade';
import { useWords } from '@/hooks/useWords';
import type { TypingHost } from './useTyping';

export function ZoneChips({ bowlKey, zones }: { bowlKey: string; zones: Zone[] }): ReactNode {
  const t = useWords();
  const { setValue } = useFormContext<TypingHost>();
  const toggle = (pressed: Zone): void =>
    setValue(
      `typed.zones.${bowlKey}`,
      ZONES.filter((zone) => zones.includes(zone) !== (zone === pressed))
    );
  return (
    <View className="flex-row flex-wrap gap-1.5">
      {ZONES.map((zone) => (
        <Chip
          key={zone}
          role="checkbox"
          label={t(`zones.${zone}`)}
          selected={zones.includes(zone)}
          onPress={() => toggle(zone)}
        />
      ))}
    </View>
  );
}
