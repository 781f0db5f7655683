import assert from 'node:assert/strict';
import { it } from 'node:test';
import { API_LIMITS } from '@/constants/api';
import { MEGABYTE } from '@/constants/limits';
import { jpegOf } from '@/test/support/photos';
import { DAY, outcomes, PNG, refused, times } from '../support/people';
import { at, edited, record, subscriber } from '../support/records';

/** The quota is one megabyte here. */
export function clientPhotoContract(world) {
  async function withPhotos(count) {
    const user = await subscriber(world);
    const photos = times(count, () => record({ table: 'photos' }));
    await user.push(photos);
    return { user, photos, ids: photos.map(({ id }) => id) };
  }

  it('keeps a picture for its owner alone, apart from the profile photo', async () => {
    const [{ user, ids }, other] = [await withPhotos(2), await subscriber(world)];
    await user.push([record({ table: 'photos', id: 'profile' })]);
    await user.putPhoto(PNG, ids[0]);
    await user.putPhoto(PNG, 'profile');
    assert.deepEqual((await (await world.signedIn(user.login)).getPhoto(ids[0])).bytes, PNG);
    assert.deepEqual(await user.getPhotoStanding(ids), { held: [ids[0]], freeBytes: MEGABYTE - 2 * PNG.length });
    assert.equal(await user.getPhoto(), null);
    assert.equal(await other.getPhoto(ids[0]), null);
    assert.deepEqual(await other.getPhotoStanding(ids), { held: [], freeBytes: MEGABYTE });
    await refused(other.putPhoto(PNG, ids[0]), 'not_found');
  });

  it('needs Pro, an image and a size within the limit', async () => {
    const [{ user, ids }, free] = [await withPhotos(1), await world.confirmed()];
    await refused(free.putPhoto(PNG, ids[0]), 'pro_required');
    await refused(free.getPhoto(ids[0]), 'pro_required');
    await refused(free.getPhotoStanding(ids), 'pro_required');
    await refused(user.putPhoto(Buffer.from('plain text'), ids[0]), 'not_an_image');
    await refused(user.putPhoto(jpegOf(API_LIMITS.photoBytes + 1), ids[0]), 'too_large');
    await refused(user.getPhotoStanding(times(API_LIMITS.photoIds + 1, String)), 'invalid_request');
  });

  it('holds the quota against uploads at once, and counts a repeated one once', async () => {
    const { user, ids } = await withPhotos(4);
    const half = jpegOf(MEGABYTE / 2);
    assert.deepEqual(await outcomes(ids.map((id) => user.putPhoto(half, id))), { ok: 2, over_quota: 2 });
    const { held, freeBytes } = await user.getPhotoStanding(ids);
    assert.equal(freeBytes, 0);
    await user.putPhoto(half, held[0]);
    await user.putPhoto(PNG);
  });

  it('removes a picture when its record is erased or purged, and not before', async () => {
    const { user, photos, ids } = await withPhotos(3);
    for (const id of ids) await user.putPhoto(PNG, id);
    const held = async () => new Set((await user.getPhotoStanding(ids)).held);
    await user.push([
      edited(photos[0], 1, { deletedAt: at(1), data: null }),
      edited(photos[1], 1, { deletedAt: at(1) }),
    ]);
    assert.deepEqual(await held(), new Set(ids.slice(1)));
    await refused(user.putPhoto(PNG, ids[0]), 'not_found');
    world.clock.advance(31 * DAY);
    await world.purgeRecords();
    assert.deepEqual(await held(), new Set([ids[2]]));
  });
}
