import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/Icon';
import { StoredImage } from '@/components/StoredImage';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import type { ShownPhoto } from '@/db/photoRows';
import { useWords } from '@/hooks/useWords';
import { photoPath } from '@/services/photos/photoStore';
import { usePhotoName } from '../usePhotoName';

interface Props {
  photo: ShownPhoto;
  onPress?(): void;
  /** Makes it one of a row to choose from. */
  isChosen?: boolean;
}

export const THUMBNAIL_FRAME =
  'h-[72px] w-[72px] shrink items-center justify-center overflow-hidden rounded-2xl bg-tile';

export function Thumbnail({ photo, onPress, isChosen }: Props): ReactNode {
  const t = useWords();
  const { id, stage, isHere } = photo;
  const label = [...usePhotoName()(photo), ...(isHere ? [] : [t('photos.waiting')])].join(', ');
  const face = (
    <>
      {isHere ? (
        <StoredImage path={photoPath(id, 'thumbnail')} accessibilityLabel="" style={StyleSheet.absoluteFill} />
      ) : (
        <View className="pb-4">
          <Icon name="cloud-download-outline" size={24} />
        </View>
      )}
      {(stage || !isHere) && (
        <Text
          variant="tinyLabel"
          numberOfLines={1}
          maxFontSizeMultiplier={1.1}
          className="absolute bottom-0 w-full bg-tile py-0.5 text-center">
          {stage && isHere ? t(`photos.stages.${stage}`) : t('photos.waiting')}
        </Text>
      )}
      {isChosen && <View className="absolute inset-0 rounded-2xl border-[3px] border-accent" />}
    </>
  );
  const frame = { 'aria-label': label, className: THUMBNAIL_FRAME, children: face };
  if (!onPress) return <View accessible role="img" {...frame} />;
  return (
    <Touchable
      role={isChosen === undefined ? 'button' : 'radio'}
      aria-checked={isChosen}
      onPress={onPress}
      {...frame}
    />
  );
}
