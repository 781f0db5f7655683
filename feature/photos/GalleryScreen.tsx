import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { Section } from '@/components/Card';
import { FloatingBar } from '@/components/layout/FloatingBar';
import { Screen } from '@/components/layout/Screen';
import { BackBar } from '@/components/layout/TitleBar';
import { PagedList } from '@/components/PagedList';
import { Found } from '@/components/states/Found';
import { Message } from '@/components/states/Message';
import type { ShownPhoto } from '@/db/photoRows';
import { useOverviewQuery } from '@/feature/card/useOverview';
import { useFormat } from '@/hooks/useFormat';
import { useServices } from '@/hooks/useServices';
import { useWords } from '@/hooks/useWords';
import { Thumbnail } from './components/Thumbnail';
import { openViewer } from './routes';
import { usePickPhotos } from './usePickPhotos';

/** The photos of one visit or strand test, or those that were added to the card on one day. */
interface Occasion extends Pick<ShownPhoto, 'id' | 'date' | 'parentTable'> {
  clientId: string;
  photos: ShownPhoto[];
}

function occasionsOf(photos: ShownPhoto[], clientId: string): Occasion[] {
  const occasions = new Map<string, Occasion>();
  for (const photo of photos) {
    const { parentId, parentTable, date } = photo;
    const id = parentId ?? date;
    occasions.set(id, { id, date, parentTable, clientId, photos: [...(occasions.get(id)?.photos ?? []), photo] });
  }
  return [...occasions.values()];
}

function OccasionCard({ item: { date, parentTable, clientId, photos } }: { item: Occasion }): ReactNode {
  const t = useWords();
  return (
    <Section title={useFormat().day(date)} aside={parentTable ? t(`records.${parentTable}.name`) : t('photos.onCard')}>
      <View className="flex-row flex-wrap gap-2">
        {photos.map((photo) => (
          <Thumbnail key={photo.id} photo={photo} onPress={() => openViewer(clientId, photo.id)} />
        ))}
      </View>
    </Section>
  );
}

export function GalleryScreen(): ReactNode {
  const t = useWords();
  const { id } = useLocalSearchParams<{ id: string }>();
  const { clientPhotos } = useServices();
  const query = useOverviewQuery(id);
  const { pick, busyWith } = usePickPhotos((ids) => clientPhotos.addToCard(id, ids));
  return (
    <Found query={query} missingTitle={t('faults.missing.client')}>
      {({ client, photos }) => (
        <Screen header={<BackBar title={t('photos.of', { name: client.name })} />}>
          <PagedList
            query={{ data: occasionsOf(photos, id), isError: false, refetch: query.refetch }}
            Row={OccasionCard}
            empty={
              <Message icon="images-outline" tint="violet" title={t('photos.empty')} hint={t('photos.emptyHint')} />
            }
          />
          <FloatingBar>
            <Button
              afloat
              kind="raised"
              icon="images-outline"
              label={t('photos.library')}
              busy={busyWith === 'library'}
              disabled={busyWith === 'camera'}
              onPress={() => pick('library')}
            />
            <Button
              afloat
              icon="camera-outline"
              label={t('photos.camera')}
              busy={busyWith === 'camera'}
              disabled={busyWith === 'library'}
              onPress={() => pick('camera')}
            />
          </FloatingBar>
        </Screen>
      )}
    </Found>
  );
}
