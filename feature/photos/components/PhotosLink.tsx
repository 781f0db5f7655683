import type { ReactNode } from 'react';
import { LinkRow } from '@/components/LinkRow';
import { useOverview } from '@/feature/card/useOverview';
import { useWords } from '@/hooks/useWords';
import { openGallery } from '../routes';

export function PhotosLink(): ReactNode {
  const t = useWords();
  const { client, photos } = useOverview();
  return (
    <LinkRow
      icon="images-outline"
      tint="violet"
      title={t('photos.title')}
      count={photos.length}
      onPress={() => openGallery(client.id)}
    />
  );
}
