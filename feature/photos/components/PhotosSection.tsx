import { useEffect, type ReactNode } from 'react';
import { useController, useFormContext, useWatch } from 'react-hook-form';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Button, IconButton } from '@/components/Button';
import { Section } from '@/components/Card';
import { showSheet } from '@/components/overlay/overlays';
import { StoredImage } from '@/components/StoredImage';
import { Text } from '@/components/Text';
import { PHOTO_STAGES, type PhotoStage } from '@/constants/photos';
import type { ShownPhoto } from '@/db/photoRows';
import { useOverviewQuery } from '@/feature/card/useOverview';
import { usePalette } from '@/hooks/usePalette';
import { useServices } from '@/hooks/useServices';
import { useWords } from '@/hooks/useWords';
import type { PhotoChanges } from '@/schemas/forms/photoChanges';
import { photoPath } from '@/services/photos/photoStore';
import { usePhotoName } from '../usePhotoName';
import { useIsPickingPhotos, usePickPhotos } from '../usePickPhotos';
import { Thumbnail } from './Thumbnail';

function PickButtons({ stage, onPicked }: { stage?: PhotoStage; onPicked(ids: string[]): void }): ReactNode {
  const t = useWords();
  const { accent } = usePalette();
  const { pick, busyWith } = usePickPhotos(onPicked);
  const look = { tone: 'accent', disabled: useIsPickingPhotos(), className: 'bg-accent-tint' } as const;
  return (
    <View className="flex-row items-center gap-2">
      {busyWith && <ActivityIndicator color={accent} aria-label={t('common.loading')} />}
      <IconButton
        {...look}
        icon="camera-outline"
        label={t(`photos.take.${stage ?? 'any'}`)}
        onPress={() => pick('camera')}
      />
      <IconButton
        {...look}
        icon="images-outline"
        label={t(`photos.choose.${stage ?? 'any'}`)}
        onPress={() => pick('library')}
      />
    </View>
  );
}

function Thumbnails({ photos, onRemove }: { photos: ShownPhoto[]; onRemove(id: string): void }): ReactNode {
  const t = useWords();
  const nameOf = usePhotoName();
  const open = (photo: ShownPhoto): void =>
    showSheet({
      title: nameOf(photo)[0],
      render: (close) => (
        <View className="gap-3 px-4">
          {photo.isHere && (
            <View className="h-72 overflow-hidden rounded-2xl bg-photo-ground">
              <StoredImage
                path={photoPath(photo.id)}
                contentFit="contain"
                accessibilityLabel={nameOf(photo).join(', ')}
                style={StyleSheet.absoluteFill}
              />
            </View>
          )}
          <Button
            kind="danger"
            icon="trash-outline"
            label={t('photos.remove')}
            onPress={() => {
              close();
              onRemove(photo.id);
            }}
          />
        </View>
      ),
    });
  if (photos.length === 0) return null;
  return (
    <View className="flex-row flex-wrap gap-2">
      {photos.map((photo) => (
        <Thumbnail key={photo.id} photo={photo} onPress={() => open(photo)} />
      ))}
    </View>
  );
}

interface Props {
  clientId: string;
  /** There is none while the record is being created. */
  parentId?: string;
  hasStages?: boolean;
}

/** The photos of the record that a form edits. What is done here takes effect with Save, like the rest of the form. */
export function PhotosSection({ clientId, parentId, hasStages }: Props): ReactNode {
  const t = useWords();
  const { hold, sweep } = useServices().clientPhotos;
  const { control, getValues } = useFormContext<{ date: string; photos: PhotoChanges }>();
  const { value: changes, onChange } = useController({ control, name: 'photos' }).field;
  const date = useWatch({ control, name: 'date' });
  const ofClient = useOverviewQuery(clientId).data?.photos ?? [];
  const photos: ShownPhoto[] = [
    ...ofClient.filter((photo) => photo.parentId === parentId && !changes.removed.includes(photo.id)),
    ...changes.added.map((photo) => ({ ...photo, date, isHere: true })),
  ];

  // On a full disk there may be no draft to speak for the pictures.
  useEffect(() => {
    const release = hold();
    return () => void release();
  }, [hold]);

  function add(ids: string[], stage?: PhotoStage): void {
    const { added, removed } = getValues('photos');
    onChange({ added: [...added, ...ids.map((id) => ({ id, stage }))], removed });
  }

  function remove(id: string): void {
    const { added, removed } = getValues('photos');
    const others = added.filter((photo) => photo.id !== id);
    onChange({ added: others, removed: others.length < added.length ? removed : [...removed, id] });
    void sweep();
  }

  return (
    <Section title={t('photos.title')} aside={!hasStages && <PickButtons onPicked={add} />}>
      {hasStages ? (
        PHOTO_STAGES.map((stage) => (
          <View key={stage} className="gap-2">
            <View className="flex-row items-center justify-between">
              <Text variant="label">{t(`photos.stages.${stage}`)}</Text>
              <PickButtons stage={stage} onPicked={(ids) => add(ids, stage)} />
            </View>
            <Thumbnails photos={photos.filter((photo) => photo.stage === stage)} onRemove={remove} />
          </View>
        ))
      ) : (
        <Thumbnails photos={photos} onRemove={remove} />
      )}
    </Section>
  );
}
