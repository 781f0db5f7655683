import type { ReactNode, Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/Icon';
import { StoredImage } from '@/components/StoredImage';
import { Text } from '@/components/Text';
import { Zoomable, type Zoom } from '@/components/Zoomable';
import type { ShownPhoto } from '@/db/photoRows';
import { useWords } from '@/hooks/useWords';
import { photoPath } from '@/services/photos/photoStore';
import { usePhotoName } from '../usePhotoName';

/** A whole photo on neutral gray, with nothing laid over it. */
export function PhotoPane({ photo, ref }: { photo: ShownPhoto; ref?: Ref<Zoom> }): ReactNode {
  const t = useWords();
  const name = usePhotoName()(photo).join(', ');
  return (
    <View className="flex-1 justify-center bg-photo-ground">
      {photo.isHere ? (
        <Zoomable key={photo.id} ref={ref}>
          <StoredImage
            accessible
            accessibilityLabel={name}
            path={photoPath(photo.id)}
            contentFit="contain"
            allowDownscaling={false}
            style={StyleSheet.absoluteFill}
          />
        </Zoomable>
      ) : (
        <View className="m-2 max-w-xs items-center gap-1 self-center rounded-2xl bg-card p-3">
          <Icon name="cloud-download-outline" size={28} />
          <Text variant="small" className="text-center">
            {t('photos.waitingHint')}
          </Text>
        </View>
      )}
    </View>
  );
}
