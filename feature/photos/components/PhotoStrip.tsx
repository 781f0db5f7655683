import { useDeferredValue, type ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useOverview } from '@/feature/card/useOverview';
import { fewOf } from '@/helpers/photoChoice';
import { useWords } from '@/hooks/useWords';
import { openViewer } from '../routes';
import { Thumbnail, THUMBNAIL_FRAME } from './Thumbnail';

const IN_A_ROW = 4;

/** A row of the photos of a visit or a strand test on the open card. */
export function PhotoStrip({ parentId }: { parentId: string }): ReactNode {
  const t = useWords();
  const { client, photos } = useOverview();
  const own = photos.filter((photo) => photo.parentId === parentId);
  // The formula is what the colorist came for. The row holds its place, and is filled a moment later.
  const isDrawn = useDeferredValue(true, own.length === 0);
  if (own.length === 0) return null;
  if (!isDrawn) return <View className={THUMBNAIL_FRAME} />;

  const shown = own.length > IN_A_ROW ? fewOf(own, IN_A_ROW - 1) : own;
  const rest = own.filter((photo) => !shown.includes(photo));
  const [next] = rest;
  return (
    <View className="flex-row gap-2">
      {shown.map((photo) => (
        <Thumbnail key={photo.id} photo={photo} onPress={() => openViewer(client.id, photo.id)} />
      ))}
      {next && (
        <Touchable
          aria-label={t('photos.more', { count: rest.length })}
          onPress={() => openViewer(client.id, next.id)}
          className={THUMBNAIL_FRAME}>
          <Text variant="strong">{`+${rest.length}`}</Text>
        </Touchable>
      )}
    </View>
  );
}
