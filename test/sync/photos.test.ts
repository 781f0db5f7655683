import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { serverForTests } from '@/server/test/support/server';
import { stateOf } from '@/services/sync/status';
import { addToVisit, backUp, jpegOf, photosOf, picturesOf } from '../support/photos';
import { letDaysPass, openAccount, signedInDevice, twoDevices } from './support/account';
import { losingReplies, offline, online } from './support/device';

const state = async ({ sync }) => stateOf(sync.activity(), await sync.ledger());
const withoutUploads = (send, name) => (name === 'putPhoto' ? offline() : send());

async function settle(...devices) {
  for (const device of devices) await device.synced().then(device.photoSync.catchUp);
}

describe('photos on two devices', () => {
  const world = serverForTests();
  const [one, two] = [jpegOf(), jpegOf()];

  test('both keep what each added to one visit', async () => {
    const { phone, tablet, mira, visit } = await twoDevices(world);
    await addToVisit(phone, visit, one);
    world.clock.advance(1000);
    await addToVisit(tablet, visit, two);
    await settle(phone, tablet, phone);
    for (const device of [phone, tablet]) {
      assert.deepEqual(await picturesOf(device, mira), [one, two]);
      assert.deepEqual([await state(device), await device.earlierVersions()], ['synced', []]);
    }
  });

  test('one that was fetched does not wait to be sent', async () => {
    const { phone, tablet, mira, visit } = await twoDevices(world);
    await addToVisit(phone, visit, one);
    await settle(tablet, phone);
    await Promise.all([new Promise(tablet.photoSync.onPass), tablet.synced()]);
    assert.deepEqual([await state(tablet), await picturesOf(tablet, mira)], ['synced', [one]]);
  });

  test('a failed upload holds back no record and no other photo', async () => {
    const { phone, tablet, mira, visit } = await twoDevices(world);
    const [stuck] = await addToVisit(phone, visit, one, two);
    await phone.addClient('Noor');
    phone.network = (send, name, _, id) => (id === stuck ? offline() : send());
    await settle(phone, tablet);
    assert.deepEqual([await state(phone), await state(tablet)], ['photosFailed', 'photosWaiting']);
    assert.deepEqual(await tablet.names(), ['Mira', 'Noor']);
    assert.deepEqual(await picturesOf(tablet, mira), [undefined, two]);

    phone.network = losingReplies('putPhoto');
    await settle(await phone.restart(), phone, tablet);
    assert.deepEqual([await state(phone), await picturesOf(tablet, mira)], ['synced', [one, two]]);
  });

  test('over quota a photo stays here, and goes once another is erased', async () => {
    const { phone, tablet, mira, visit } = await twoDevices(world);
    const large = jpegOf(700_000);
    const [id] = await addToVisit(phone, visit, jpegOf(700_000));
    await settle(phone, tablet);
    await addToVisit(phone, visit, large);
    phone.network = withoutUploads;
    await letDaysPass(world, 31);
    await settle(phone);
    assert.deepEqual([await state(phone), await phone.backupReminder.isDue()], ['photosOverQuota', true]);

    await tablet.clientPhotos.remove(id);
    await tablet.deleted.erase({ table: 'photos', id });
    await settle(tablet, phone);
    assert.equal(await state(phone), 'photosFailed');

    phone.network = online;
    await settle(phone, tablet);
    assert.deepEqual([await state(phone), await picturesOf(tablet, mira)], ['synced', [large]]);
    assert.deepEqual([phone.photos.files.size, tablet.photos.files.size], [2, 2]);
  });

  test('a photo added to a visit that was deleted elsewhere stays on the card', async () => {
    const { phone, tablet, mira, visit } = await twoDevices(world);
    await addToVisit(phone, visit, one);
    await tablet.card.remove('visits', visit.id);
    await settle(tablet, phone, tablet);
    await letDaysPass(world, 31, tablet);
    await tablet.clientPhotos.tidy();
    assert.deepEqual([await picturesOf(tablet, mira), (await photosOf(tablet, mira))[0].parentId], [[one], null]);
  });

  test('they are sent again after a restore of the server', async () => {
    const { account, phone, tablet, mira, visit } = await twoDevices(world);
    const restoreServer = await account.backUp();
    await addToVisit(phone, visit, one);
    await settle(phone);
    await restoreServer();
    await settle(phone, tablet);
    assert.deepEqual(await picturesOf(tablet, mira), [one]);
  });

  test('they are sent again when brought back after the server has purged them', async () => {
    const { phone, tablet, mira, visit } = await twoDevices(world);
    await addToVisit(phone, visit, one);
    await settle(phone);
    await phone.card.remove('visits', visit.id);
    await settle(phone);
    await phone.deleted.bringBack([{ table: 'visits', id: visit.id }]);
    await letDaysPass(world, 31);
    await settle(phone, tablet);
    assert.deepEqual(await picturesOf(tablet, mira), [one]);
  });

  test('they move with the book to another account, and from a backup into a third', async () => {
    const { phone, mira, visit } = await twoDevices(world);
    const [id] = await addToVisit(phone, visit, one);
    await settle(phone);
    const [second, third] = [await openAccount(world), await openAccount(world)];
    await phone.account.signOut();
    await phone.signIn(second, { mayTakeBook: async () => true });
    await settle(phone);
    assert.deepEqual((await second.api.getPhoto(id)).bytes, one);

    const [restored, other] = [await signedInDevice(world, third), await signedInDevice(world, third)];
    await restored.restoreFrom(await backUp(phone));
    await settle(restored, other);
    assert.deepEqual(await picturesOf(other, mira), [one]);
  });

  test('deleting the account removes them from the server', async () => {
    const { account, phone, visit } = await twoDevices(world);
    const [id] = await addToVisit(phone, visit, one);
    await settle(phone);
    const isStored = async () => JSON.stringify((await world.database.dump()).photos).includes(id);
    assert.equal(await isStored(), true);
    await account.api.deleteAccount();
    assert.equal(await isStored(), false);
  });
});
