import { randomBytes } from 'node:crypto';

export const jpegOf = (length = 100) =>
  new Uint8Array(Buffer.concat([Buffer.from('ffd8ffe0', 'hex'), randomBytes(length - 4)]));

/** Picks pictures on a salon's device, and gives their ids. */
export async function pick(salon, ...pictures) {
  salon.photos.pick = async () => pictures;
  return (await salon.clientPhotos.pick('library')).ids;
}

export async function addToVisit(salon, visit, ...pictures) {
  const ids = await pick(salon, ...pictures);
  const added = ids.map((id) => ({ id, stage: 'after' }));
  await salon.card.save('visits', { id: visit.id, fields: {} }, { added, removed: [] });
  return ids;
}

export const photosOf = async (salon, client) => (await salon.clients.overview(client.id)).photos;

/** The bytes of each photo on a card, or nothing for one that is waiting. */
export async function picturesOf(salon, client) {
  return (await photosOf(salon, client)).map(({ id, isHere }) =>
    isHere ? salon.photos.files.get(`client-photos/${id}.full.jpg`) : undefined
  );
}

export async function backUp(salon) {
  await salon.exports.share('backup');
  return salon.shared[`tintkeep-backup-${salon.book.today()}.zip`];
}
