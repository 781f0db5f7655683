import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { LinkRow } from '@/components/LinkRow';
import { useOverview } from '@/feature/card/useOverview';
import { openGallery } from '../routes';

export function PhotosLink(): ReactNode {
  const { t } = useTranslation();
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
