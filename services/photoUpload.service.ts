import type { Book } from '@/db/book';
import { readDeviceValue, writeDeviceValue } from '@/db/deviceValues';
import { inTurns } from '@/helpers/inTurns';
import type { Membership } from './membership';
import type { Photos } from './ports/device';
import type { ProfileService } from './profile.service';

export interface PhotoUploadService {
  /** Brings the account's copy of the profile photo up to date. What fails stays due, across restarts. */
  sendIfDue(): Promise<void>;
}

export function createPhotoUploadService(
  book: Book,
  membership: Membership,
  profile: ProfileService,
  photos: Photos
): PhotoUploadService {
  const inTurn = inTurns();
  const localPath = (): Promise<string | undefined> => book.read((db) => readDeviceValue(db, 'photoPath'));
  const settle = (userId: string, path?: string): Promise<void> =>
    book.write((writer) => writeDeviceValue(writer.db, 'photoSettled', { userId, path }));

  /** Signing in never overwrites an account's photo, nor gives it the photo of whoever was signed in before. */
  async function meet(userId: string, previous: { path?: string } | undefined): Promise<void> {
    const remote = await membership.call((api) => api.getProfilePhoto());
    const path = await localPath();
    if (remote && (!path || path === previous?.path)) await profile.setPhoto(await photos.keep(remote.bytes));
    await settle(userId, remote || previous ? await localPath() : undefined);
  }

  async function send(): Promise<void> {
    const { account } = membership.state();
    if (!account?.confirmed) return;
    const settled = await book.read((db) => readDeviceValue(db, 'photoSettled'));
    if (settled?.userId !== account.userId) return meet(account.userId, settled).then(send);

    const path = await localPath();
    if (path === settled.path) return;
    const reply = await membership.call(async (api) =>
      path ? api.putProfilePhoto(await photos.read(path)) : api.removeProfilePhoto()
    );
    await profile.save({ photoRemoteKey: reply?.photoRemoteKey });
    await settle(account.userId, path);
  }

  return { sendIfDue: () => inTurn(send).catch(() => undefined) };
}
