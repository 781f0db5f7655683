import { PROFILE_ID } from '@/constants/book';
import type { Book } from '@/db/book';
import { readDeviceValue, writeDeviceValue } from '@/db/deviceValues';
import { findLive } from '@/db/rows';
import { inTurns } from '@/helpers/inTurns';
import type { Membership } from './membership';
import { courierOf } from './photos/courier';
import type { Photos } from './ports/device';
import type { ProfileService } from './profile.service';

/** The photo itself goes by its own route. What syncs is its key, which tells other devices to fetch it. */
export interface ProfilePhotoService {
  /** Sends a photo that was changed here, or fetches one that was changed elsewhere. What fails stays due. */
  catchUp(): Promise<void>;
}

export function createProfilePhotoService(
  book: Book,
  membership: Membership,
  profile: ProfileService,
  photos: Photos
): ProfilePhotoService {
  const inTurn = inTurns();
  const courier = courierOf(membership, photos);
  const localPath = (): Promise<string | undefined> => book.read((db) => readDeviceValue(db, 'photoPath'));

  function settle(settled: { userId: string; path?: string; key?: string }, isNews = false): Promise<void> {
    return book.write(async (writer) => {
      await writeDeviceValue(writer.db, 'photoSettled', settled);
      if (isNews) await writer.save('profilePhoto', { id: PROFILE_ID, fields: { photoRemoteKey: settled.key } });
    });
  }

  /** Shows the account's photo, unless another was picked here while it was on its way. Gives the path to settle on. */
  async function adopt(bytes: Uint8Array | undefined, insteadOf: string | undefined): Promise<string | undefined> {
    if ((await localPath()) !== insteadOf) return insteadOf;
    const path = bytes && (await photos.keep(bytes));
    await profile.setPhoto(path);
    return path;
  }

  /** Signing in never overwrites an account's photo, nor gives it the photo of whoever was signed in before. */
  async function meet(userId: string, path: string | undefined, previous?: { path?: string }): Promise<void> {
    const remote = await courier.fetch();
    await settle({ userId, path: remote || previous ? await adopt(remote?.bytes, path) : undefined, key: remote?.key });
  }

  async function send(userId: string, path: string | undefined): Promise<void> {
    const reply = await (path ? courier.send(path) : membership.call((api) => api.removeProfilePhoto()));
    await settle({ userId, path, key: reply?.photoRemoteKey }, true);
  }

  /** When two devices upload at once, the key that wins may not be of the photo that did. The photo's is announced. */
  async function fetch(userId: string, path: string | undefined, announcedKey: string | undefined): Promise<void> {
    const remote = await courier.fetch();
    if (!remote && announcedKey) return;
    await settle({ userId, path: await adopt(remote?.bytes, path), key: remote?.key }, remote?.key !== announcedKey);
  }

  async function catchUp(): Promise<void> {
    const { account } = membership.state();
    if (!account?.confirmed) return;
    const { userId } = account;
    const path = await localPath();
    const { settled, binding, announced } = await book.read(async (db) => ({
      settled: await readDeviceValue(db, 'photoSettled'),
      binding: await readDeviceValue(db, 'binding'),
      announced: await findLive(db, 'profilePhoto', PROFILE_ID),
    }));

    if (settled?.userId !== userId) return meet(userId, path, settled).then(catchUp);
    if (path !== settled.path) return send(userId, path);
    if (announced && announced.photoRemoteKey !== settled.key) return fetch(userId, path, announced.photoRemoteKey);
    if (settled.mayBeLost && (settled.key || announced) && binding?.syncedAt) return send(userId, path);
  }

  return { catchUp: () => inTurn(catchUp).catch(() => undefined) };
}
