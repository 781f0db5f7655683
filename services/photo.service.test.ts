import { randomUUID } from 'node:crypto';
import { addToVisit, jpegOf, photosOf, pick, picturesOf } from '@/test/support/photos';
import { memoryPhotos, openSalon } from '@/test/support/salon';

let salon, mira, visit, id;
const picture = jpegOf();
const listed = () => salon.deleted.page({ offset: 0, limit: 9 });
const visitKey = () => ({ table: 'visits', id: visit.id });
/** Once the sweeps that are under way have ended. */
const fileCount = () => salon.clientPhotos.idsHere().then(() => salon.photos.files.size);

beforeEach(async () => {
  salon = await openSalon();
  mira = await salon.addClient('Mira');
  visit = await salon.addVisit(mira, '2027-01-05');
  [id] = await addToVisit(salon, visit, picture);
});

test('a card lists the newest day first, and before ahead of after', async () => {
  const [before, onCard] = await pick(salon, jpegOf(), jpegOf());
  const changes = { added: [{ id: before, stage: 'before' }], removed: [] };
  await salon.card.save('visits', { id: visit.id, fields: { date: '2027-01-02' } }, changes);
  await salon.clientPhotos.addToCard(mira.id, [onCard]);
  expect(await photosOf(salon, mira)).toEqual([
    { id: onCard, date: '2027-01-07', stage: null, parentId: null, parentTable: null, isHere: true },
    { id: before, date: '2027-01-02', stage: 'before', parentId: visit.id, parentTable: 'visits', isHere: true },
    { id, date: '2027-01-02', stage: 'after', parentId: visit.id, parentTable: 'visits', isHere: true },
  ]);
});

test('a card without photos asks for none', async () => {
  const noor = await salon.addClient('Noor');
  const query = jest.spyOn(salon.driver, 'query');
  await salon.clients.overview(noor.id);
  expect(query).not.toHaveBeenCalledWith(expect.stringContaining('photo_files'), expect.anything());
  await salon.clients.overview(mira.id);
  expect(query).toHaveBeenCalledWith(expect.stringContaining('photo_files'), expect.anything());
});

test.each([
  ['Undo', () => salon.deleted.bringBack([visitKey()])],
  ['an editor that was still open', () => salon.card.save('visits', { id: visit.id, fields: {} })],
])('%s brings a visit back with its photos, but not one that was deleted earlier', async (_, bringBack) => {
  const [earlier] = await addToVisit(salon, visit, jpegOf());
  await salon.clientPhotos.remove(earlier);
  salon.setClock('2027-01-07T12:01');
  await salon.card.remove('visits', visit.id);
  expect(await photosOf(salon, mira)).toEqual([]);
  expect(await listed()).toMatchObject([{ table: 'visits', alongWith: { photos: 1 } }, { id: earlier }]);
  await salon.clientPhotos.tidy();
  await bringBack();
  expect(await picturesOf(salon, mira)).toEqual([picture]);
});

test('they come back with their client, and move in a merge', async () => {
  await salon.clients.remove(mira.id);
  expect(await listed()).toMatchObject([{ alongWith: { visits: 1, photos: 1 } }]);
  await salon.deleted.bringBack([{ table: 'clients', id: mira.id }]);
  const twin = await salon.addClient('Mira');
  await salon.merge.merge(twin.id, mira.id, String);
  await salon.deleted.erase({ table: 'clients', id: mira.id });
  expect(await fileCount()).toBe(2);
  expect(await photosOf(salon, twin)).toMatchObject([{ id, parentId: visit.id, isHere: true }]);
});

test.each([
  ['erasing the visit', () => salon.deleted.erase(visitKey())],
  [
    'erasing the client',
    () => salon.clients.remove(mira.id).then(() => salon.deleted.erase({ table: 'clients', id: mira.id })),
  ],
  ['a wipe', () => salon.wipe()],
  [
    'the purge',
    async () => {
      salon.setClock('2027-03-01T12:00');
      await salon.book.purge();
      await salon.clientPhotos.tidy();
    },
  ],
])('%s leaves no file', async (_, end) => {
  await salon.card.remove('visits', visit.id);
  expect(await fileCount()).toBe(2);
  await end();
  expect(await fileCount()).toBe(0);
});

test('a draft keeps its pictures over a restart, until it is discarded', async () => {
  const [drafted] = await pick(salon, jpegOf());
  const draft = { clientId: mira.id, table: 'visits', recordId: 'new', from: '', id: randomUUID() };
  await salon.drafts.keep({ ...draft, values: { photos: { added: [{ id: drafted }], removed: [] } } });
  salon = await openSalon({ driver: salon.driver, photos: salon.photos });
  await salon.clientPhotos.tidy();
  expect(await fileCount()).toBe(4);
  await salon.drafts.drop(draft.id);
  expect(await fileCount()).toBe(2);
});

test('an open editor keeps pictures that nothing names, until it closes', async () => {
  const release = salon.clientPhotos.hold();
  await pick(salon, jpegOf());
  await salon.clientPhotos.tidy();
  expect(await fileCount()).toBe(4);
  await release();
  expect(await fileCount()).toBe(2);
});

test('a file that a crash left is removed, and a photo that lost its file is waiting', async () => {
  salon.photos.files.set('client-photos/half.full.jpg', picture).delete(`client-photos/${id}.full.jpg`);
  await salon.clientPhotos.tidy();
  expect(await fileCount()).toBe(0);
  expect(await photosOf(salon, mira)).toMatchObject([{ id, isHere: false }]);
});

test('a photo that lost only its thumbnail gets a new one', async () => {
  salon.photos.files.delete(`client-photos/${id}.thumbnail.jpg`);
  await salon.clientPhotos.tidy();
  expect([await picturesOf(salon, mira), await fileCount()]).toEqual([[picture], 2]);
});

test('an unreadable picture spares the others, and a full disk leaves half of none', async () => {
  salon.photos.pick = async () => [undefined, jpegOf()];
  expect(await salon.clientPhotos.pick('library')).toEqual({ ids: [expect.any(String)], problem: 'unreadable' });
  const { keep } = salon.photos;
  salon.photos.keep = (bytes, path) =>
    path.includes('thumbnail') ? Promise.reject(new Error('ENOSPC')) : keep(bytes, path);
  expect(await salon.clientPhotos.pick('library')).toEqual({ ids: [], problem: 'noRoom' });
  expect(await fileCount()).toBe(4);
});

describe('when the app was ended behind the camera', () => {
  const picture = Uint8Array.of(0xff, 0xd8, 0xff, 1);

  test.each([
    ['a picture that was taken lands on its card', picture, 1],
    ['a cancelled shot adds nothing', undefined, 0],
  ])('%s, and a later pick for someone else stays off it', async (_, taken, count) => {
    const takeInterrupted = jest.fn().mockResolvedValueOnce(taken).mockResolvedValue(picture);
    const camera = { ...memoryPhotos(), pick: () => new Promise(() => {}), takeInterrupted };
    let app = await openSalon({ photos: camera });
    const [noor, ada] = [await app.addClient('Noor'), await app.addClient('Ada')];
    for (const [source, { id }] of [
      ['camera', noor],
      ['library', ada],
    ]) {
      void app.clientPhotos.pick(source, id);
      await app.book.idle();
      app = await openSalon({ driver: app.driver, photos: camera });
      await app.clientPhotos.recoverShot();
      expect([source, (await app.clients.overview(noor.id)).photos.length]).toEqual([source, count]);
    }
  });
});
