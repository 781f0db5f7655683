import { useLocalSearchParams } from 'expo-router';
import { useRef, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button, IconButton } from '@/components/Button';
import { Column } from '@/components/layout/Column';
import { Screen } from '@/components/layout/Screen';
import { BackBar } from '@/components/layout/TitleBar';
import { attempt } from '@/components/overlay/attempt';
import { askToDelete } from '@/components/overlay/overlays';
import { MissingScreen } from '@/components/states/Found';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import type { Zoom } from '@/components/Zoomable';
import type { ShownPhoto } from '@/db/photoRows';
import { FoundClient } from '@/feature/card/FoundClient';
import { useOfferUndo } from '@/feature/deleted/useOfferUndo';
import { pairOf } from '@/helpers/photoChoice';
import { goBack } from '@/hooks/goBack';
import { useServices } from '@/hooks/useServices';
import { useWords } from '@/hooks/useWords';
import type { ClientOverview } from '@/services/client.service';
import { Filmstrip } from './components/Filmstrip';
import { PhotoPane } from './components/PhotoPane';
import { usePhotoName } from './usePhotoName';

function PhotoCaption({ photo }: { photo: ShownPhoto }): ReactNode {
  const [kind, day] = usePhotoName()(photo);
  return (
    <View className="grow items-center px-1 py-2">
      <Text variant="label">{kind}</Text>
      <Text variant="tiny" tone="muted">
        {day}
      </Text>
    </View>
  );
}

function Viewer({ overview: { client, photos }, firstId }: { overview: ClientOverview; firstId: string }): ReactNode {
  const t = useWords();
  const { clientPhotos } = useServices();
  const { bottom } = useSafeAreaInsets();
  const offerUndo = useOfferUndo();
  const zooms = useRef<(Zoom | null)[]>([]);
  const [ids, setIds] = useState([firstId]);
  /** Of two photos, the one that the row of thumbnails replaces. */
  const [activeId, setActiveId] = useState(firstId);

  const shown = ids.flatMap((id) => photos.find((photo) => photo.id === id) ?? []);
  const active = shown.find(({ id }) => id === activeId) ?? shown[0];
  if (!active) return <MissingScreen title={t('faults.missing.record')} />;
  const isComparing = shown.length > 1;

  const show = (next: ShownPhoto[], nextActive = active): void => {
    setIds(next.map(({ id }) => id));
    setActiveId(nextActive.id);
  };

  /** Choosing the photo of the other side swaps the two. */
  const choose = (chosen: ShownPhoto): void =>
    show(
      shown.map((photo) => (photo === active ? chosen : photo === chosen ? active : photo)),
      chosen
    );

  const compare = (): void => {
    const pair = pairOf(active, photos);
    show(
      pair,
      pair.find((photo) => photo !== active)
    );
  };

  const remove = async (): Promise<void> => {
    if (!(await askToDelete(t('photos.deleteQuestion')))) return;
    await clientPhotos.remove(active.id);
    const neighbor = photos[photos.indexOf(active) + 1] ?? photos[photos.indexOf(active) - 1];
    if (neighbor) choose(neighbor);
    else goBack();
    offerUndo([{ table: 'photos', id: active.id }]);
  };

  const zoomBy = (factor: number): void => zooms.current.forEach((zoom) => zoom?.zoomBy(factor));

  return (
    <Screen
      header={
        <BackBar title={client.name}>
          {!isComparing && (
            <IconButton icon="trash-outline" label={t('photos.delete')} onPress={() => attempt(remove)} />
          )}
        </BackBar>
      }>
      <View className="flex-1 bg-card" style={{ paddingBottom: bottom }}>
        <View className="flex-1 flex-row gap-0.5">
          {shown.map((photo, side) => (
            <PhotoPane key={side} photo={photo} ref={(zoom) => void (zooms.current[side] = zoom)} />
          ))}
        </View>
        {isComparing ? (
          <View role="radiogroup" aria-label={t('photos.side')} className="mb-2 flex-row">
            {shown.map((photo) => (
              <Touchable
                key={photo.id}
                role="radio"
                aria-checked={photo === active}
                onPress={() => setActiveId(photo.id)}
                className={`flex-1 border-b-[3px] ${photo === active ? 'border-accent' : 'border-transparent'}`}>
                <PhotoCaption photo={photo} />
              </Touchable>
            ))}
          </View>
        ) : (
          <View>
            <PhotoCaption photo={active} />
          </View>
        )}
        <View>{photos.length > 1 && <Filmstrip photos={photos} chosen={active} onChoose={choose} />}</View>
        <Column className="flex-row items-center gap-2 px-4 py-2">
          <IconButton icon="remove" label={t('photos.zoomOut')} onPress={() => zoomBy(1 / 2)} className="bg-tile" />
          <IconButton icon="add" label={t('photos.zoomIn')} onPress={() => zoomBy(2)} className="bg-tile" />
          {photos.length > 1 && (
            <Button
              compact
              kind="neutral"
              icon={isComparing ? 'image-outline' : 'git-compare-outline'}
              label={t(isComparing ? 'photos.showOne' : 'photos.compare')}
              onPress={isComparing ? () => show([active]) : compare}
              className="ml-auto shrink px-5"
            />
          )}
        </Column>
      </View>
    </Screen>
  );
}

export function ViewerScreen(): ReactNode {
  const { photoId } = useLocalSearchParams<{ photoId: string }>();
  return <FoundClient>{(overview) => <Viewer key={photoId} overview={overview} firstId={photoId} />}</FoundClient>;
}
