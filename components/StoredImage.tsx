import { Image, type ImageProps } from 'expo-image';
import type { ReactNode } from 'react';
import { useAdapters } from '@/hooks/useAdapters';
import { useBookQuery } from '@/hooks/useBookQuery';

/** A picture in the app's own storage. It is never cached on disk, where a copy would outlive its erasing. */
export function StoredImage({ path, ...props }: ImageProps & { path: string }): ReactNode {
  const { photos } = useAdapters();
  const { data: uri } = useBookQuery([[], 'uri', path], () => photos.uriOf(path));
  return uri && <Image source={uri} recyclingKey={path} cachePolicy="memory" {...props} />;
}
