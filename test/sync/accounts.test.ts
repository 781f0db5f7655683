import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { DAY } from '@/server/test/support/people';
import { serverForTests } from '@/server/test/support/server';
import { openAccount, signedInDevice, syncInTurn, twoDevices } from './support/account';
import { around, openDevice } from './support/device';

describe('a book, its account and its profile', () => {
  const world = serverForTests();

  test('a first sign-in unites the books, and the profiles field by field', async () => {
    const { account, phone, mira } = await twoDevices(world);
    await phone.profile.save({ name: 'Sam', city: 'Oakland' });
    await phone.synced();
    world.clock.advance(DAY);
    const other = await openDevice(world);
    await other.profile.save({ defaultUnit: 'ml' });
    const noor = await other.addClient('Noor');
    await other.signIn(account);
    await syncInTurn(other, phone);
    for (const device of [phone, other]) {
      const { name, city, defaultUnit } = await device.profile.get();
      assert.deepEqual([name, city, defaultUnit, await device.earlierVersions()], ['Sam', 'Oakland', 'ml', []]);
      assert.deepEqual([await device.clients.find(mira.id), await device.clients.find(noor.id)], [mira, noor]);
    }
  });

  test('a book that is brought along reaches the new account, without a late reply from the old one', async () => {
    const { phone, tablet } = await twoDevices(world);
    const next = await openAccount(world);
    await phone.profile.save({ name: 'Ann' });
    await tablet.addClient('Of the old account');
    await tablet.synced();
    const after = () => phone.account.signOut().then(() => phone.signIn(next, { mayTakeBook: async () => true }));
    phone.network = around('pull', { after });
    await phone.sync.now();
    const other = await signedInDevice(world, next);
    await syncInTurn(phone, other);
    assert.deepEqual([await other.names(), (await other.profile.get()).name], [['Mira'], undefined]);
  });

  test('a book whose account is deleted joins the next one whole, unasked', async () => {
    const { account, phone } = await twoDevices(world);
    phone.network = around('deleteAccount', { after: phone.sync.now });
    await phone.account.deleteAccount();
    const next = await openAccount(world);
    await phone.signIn(next);
    await phone.synced();
    assert.deepEqual([(await account.rows()).length, (await next.rows()).length], [0, 2]);
  });

  test('the profile photo follows changes, two uploads at once, a restore and its removal', async () => {
    const { account, phone, tablet } = await twoDevices(world);
    const restore = await account.backUp();
    const jpeg = (mark) => Uint8Array.of(0xff, 0xd8, 0xff, mark);
    async function pick(device, bytes?) {
      await device.profile.setPhoto(bytes && (await device.photos.keep(bytes)));
      await device.profilePhoto.catchUp();
    }
    async function everywhere() {
      for (const device of [phone, tablet, phone, tablet, phone])
        await device.synced().then(device.profilePhoto.catchUp);
      return [...phone.photos.files.values(), ...tablet.photos.files.values(), (await account.api.getPhoto())?.bytes];
    }
    await pick(phone, jpeg(1));
    assert.deepEqual(await everywhere(), [1, 1, 1].map(jpeg));
    phone.skew = DAY;
    await pick(phone, jpeg(2));
    await pick(tablet, jpeg(3));
    assert.deepEqual(await everywhere(), [3, 3, 3].map(jpeg));
    await restore();
    assert.deepEqual(await everywhere(), [3, 3, 3].map(jpeg));
    await pick(tablet);
    assert.deepEqual(await everywhere(), [undefined]);
  });
});
