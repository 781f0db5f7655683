import { PHOTO_SIZES, PHOTOS_IN_A_PICK } from '@/constants/photos';
import type { Book } from '@/db/book';
import { readDeviceValue, writeDeviceValue } from '@/db/deviceValues';
import { savePhotos } from './photos/photoRecords';
import type { PhotoStore } from './photos/photoStore';
import type { Photos, PhotoSource } from './ports/device';

/** One picture that fails does not cost the others that were picked with it. */
export interface Picked {
  ids: string[];
  problem?: 'denied' | 'noCamera' | 'unreadable' | 'noRoom';
}

export interface PhotoService extends Pick<PhotoStore, 'hold' | 'sweep' | 'tidy' | 'idsHere'> {
  /** Stores the pictures that the colorist takes or chooses. The caller keeps a `hold` until the book names them. */
  pick(source: PhotoSource, clientId?: string): Promise<Picked>;
  /** Puts a picture on its client's card if the app was ended while it was being taken. */
  recoverShot(): Promise<void>;
  addToCard(clientId: string, ids: string[]): Promise<void>;
  remove(id: string): Promise<void>;
}

export function createPhotoService(book: Book, store: PhotoStore, photos: Photos): PhotoService {
  const { keep, ...upkeep } = store;
  const setCameraFor = (clientId: string | undefined): Promise<void> =>
    book.write(({ db }) => writeDeviceValue(db, 'cameraFor', clientId));
  const addToCard: PhotoService['addToCard'] = (clientId, ids) =>
    book.write((writer) => savePhotos(writer, { added: ids.map((id) => ({ id })), removed: [] }, { clientId }));
  return {
    ...upkeep,

    async pick(source, clientId) {
      if (source === 'camera') await setCameraFor(clientId);
      const pictures = await photos.pick(source, PHOTO_SIZES.full, PHOTOS_IN_A_PICK).catch(() => undefined);
      if (source === 'camera') await setCameraFor(undefined);
      if (!pictures) return { ids: [], problem: source === 'camera' ? 'noCamera' : 'unreadable' };
      if (pictures === 'denied') return { ids: [], problem: 'denied' };
      const picked: Picked = { ids: [] };
      for (const bytes of pictures) {
        const id = book.newId();
        try {
          if (bytes) await keep(id, bytes).then(() => picked.ids.push(id));
          else picked.problem ??= 'unreadable';
        } catch {
          picked.problem = 'noRoom';
        }
      }
      return picked;
    },

    addToCard,

    async recoverShot() {
      const clientId = await book.read((db) => readDeviceValue(db, 'cameraFor'));
      if (!clientId) return;
      // Android keeps an interrupted pick from the library too, and the next one may be of someone else.
      await setCameraFor(undefined);
      const bytes = await photos.takeInterrupted(PHOTO_SIZES.full);
      if (!bytes) return;
      const [id, release] = [book.newId(), store.hold()];
      await keep(id, bytes)
        .then(() => addToCard(clientId, [id]))
        .finally(release);
    },

    remove: (id) => book.write((writer) => writer.remove('photos', id)),
  };
}
