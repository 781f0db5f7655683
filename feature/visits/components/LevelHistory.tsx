import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Section } from '@/components/Card';
import { Swatch } from '@/components/Swatch';
import { Text } from '@/components/Text';
import type { Level } from '@/constants/trade';
import { useFormat } from '@/hooks/useFormat';
import { useWords } from '@/hooks/useWords';

/** A swatch for each visit, as tall as its level is light. */
export function LevelHistory({ levels }: { levels: { id: string; date: string; level: Level }[] }): ReactNode {
  const t = useWords();
  const format = useFormat();
  return (
    <View className="pb-2">
      <Section title={t('history.levels')}>
        <View className="flex-row items-end gap-1">
          {levels.map(({ id, date, level }) => (
            <View key={id} className="max-w-16 flex-1">
              <View
                accessible
                role="img"
                aria-label={t('history.levelOn', { level, day: format.day(date) })}
                style={{ height: 26 + level * 3 }}>
                <Swatch text={String(level)} level={level} className="flex-1 rounded-xl" />
              </View>
              <Text
                aria-hidden
                variant="tiny"
                tone="muted"
                maxFontSizeMultiplier={1.1}
                className="-mx-1 mt-1 text-center">
                {format.monthAndYear(date).join('\n')}
              </Text>
            </View>
          ))}
        </View>
      </Section>
    </View>
  );
}
