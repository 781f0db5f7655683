import { useState, type ReactNode } from 'react';
import { FlatList, useWindowDimensions, View } from 'react-native';
import { Text } from '@/components/Text';
import type { ShownPhoto } from '@/db/photoRows';
import { useFormat } from '@/hooks/useFormat';
import { useWords } from '@/hooks/useWords';
import { Thumbnail } from './Thumbnail';

interface Props {
  photos: ShownPhoto[];
  chosen: ShownPhoto;
  onChoose(photo: ShownPhoto): void;
}

const STEP = 80;

/** All of a client's photos in a row that scrolls, and starts with the chosen one in view. */
export function Filmstrip({ photos, chosen, onChoose }: Props): ReactNode {
  const t = useWords();
  const format = useFormat();
  const inView = Math.ceil(useWindowDimensions().width / STEP);
  const [first] = useState(Math.max(0, Math.min(photos.indexOf(chosen) - 1, photos.length - inView)));
  return (
    <FlatList
      horizontal
      role="radiogroup"
      aria-label={t('photos.title')}
      data={photos}
      extraData={chosen}
      initialScrollIndex={first}
      windowSize={5}
      getItemLayout={(_, index) => ({ index, length: STEP, offset: STEP * index })}
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={{ flexGrow: 1, justifyContent: 'center' }}
      renderItem={({ item }) => (
        <View className="items-center gap-1" style={{ width: STEP }}>
          <Thumbnail photo={item} isChosen={item === chosen} onPress={() => onChoose(item)} />
          <Text aria-hidden variant="tiny" tone="muted" numberOfLines={1} maxFontSizeMultiplier={1.1}>
            {format.monthAndYear(item.date).join(' ')}
          </Text>
        </View>
      )}
    />
  );
}
