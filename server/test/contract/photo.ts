import assert from 'node:assert/strict';
import { it } from 'node:test';
import { API_LIMITS } from '@/constants/api';
import { jpegOf } from '@/test/support/photos';
import { PNG, refused } from '../support/people';

export function photoContract(world) {
  it('puts, replaces and removes the photo, for its owner alone', async () => {
    const [phone, other] = [await world.confirmed(), await world.confirmed()];
    const tablet = await world.signedIn(phone.login);
    const first = await phone.putPhoto(PNG);
    assert.equal(await other.getPhoto(), null);
    await other.removeProfilePhoto();
    assert.deepEqual(await tablet.getPhoto(), { bytes: PNG, type: 'image/png', key: first.photoRemoteKey });

    const bytes = jpegOf(200_000);
    const { photoRemoteKey: key } = await tablet.putPhoto(bytes);
    assert.notEqual(key, first.photoRemoteKey);
    assert.deepEqual(await phone.getPhoto(), { bytes, type: 'image/jpeg', key });

    await phone.removeProfilePhoto();
    assert.equal(await tablet.getPhoto(), null);
  });

  it('sends only the bytes of a view into a larger buffer', async () => {
    const mira = await world.confirmed();
    await mira.putPhoto(Uint8Array.of(1, 2, ...PNG, 3).subarray(2, -1));
    assert.deepEqual((await mira.getPhoto()).bytes, PNG);
  });

  it('takes a photo at the size limit, and keeps it when the next is too large or no image', async () => {
    const mira = await world.confirmed();
    await mira.putPhoto(jpegOf(API_LIMITS.photoBytes));
    await refused(mira.putPhoto(jpegOf(API_LIMITS.photoBytes + 1)), 'too_large');
    for (const content of ['', '<svg onload="alert(1)"/>', 'RIFF0000WAVEfmt ']) {
      await refused(mira.putPhoto(Buffer.from(content)), 'not_an_image');
    }
    assert.equal((await mira.getPhoto()).bytes.length, API_LIMITS.photoBytes);
  });

  it('takes nothing while the address is unconfirmed', async () => {
    await refused((await world.signedUp()).putPhoto(PNG), 'email_unconfirmed');
  });
}
