import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { serverForTests } from '@/server/test/support/server';
import { signedInDevice, syncInTurn, twoDevices } from './support/account';
import { around } from './support/device';

describe('a client who is erased on one device', () => {
  const world = serverForTests();

  async function erase(device, { id }) {
    world.clock.advance(1000);
    await device.clients.remove(id);
    await device.deleted.erase({ table: 'clients', id });
    world.clock.advance(1000);
  }
  async function assertErased(account, ...devices) {
    const copies = [JSON.stringify(await account.rows()), ...devices.map(({ driver }) => driver.database.serialize())];
    assert.deepEqual(
      copies.map((copy) => /Mira|first\\?"/.test(copy)),
      copies.map(() => false)
    );
  }
  const recoveredOn = async (device) =>
    (await device.recovered.list()).map(({ name, records }) => [name, records.map(({ fields }) => fields.resultNotes)]);

  test("stays erased, and another device's unsent visit is recovered without a name", async () => {
    const { account, phone, tablet, mira } = await twoDevices(world);
    await tablet.addVisit(mira, '2027-01-06', { resultNotes: 'unsent' });
    await erase(phone, mira);
    await syncInTurn(phone, tablet, phone);
    await assertErased(account, phone, tablet);
    for (const device of [phone, tablet]) assert.deepEqual(await recoveredOn(device), [[undefined, ['unsent']]]);

    await tablet.recovered.keep(mira.id, 'Kept');
    await syncInTurn(tablet, phone);
    assert.deepEqual([await phone.names(), (await phone.visitsOf(mira)).length], [['Kept'], 1]);
  });

  test('can be kept, deleted and brought back like any other', async () => {
    const { phone, tablet, mira } = await twoDevices(world);
    await tablet.addVisit(mira, '2027-01-06');
    await erase(phone, mira);
    await syncInTurn(phone, tablet);
    await tablet.recovered.keep(mira.id, 'Kept');
    await tablet.clients.remove(mira.id);
    await syncInTurn(tablet, phone);
    await phone.deleted.bringBack([{ table: 'clients', id: mira.id }]);
    assert.deepEqual([await phone.names(), (await phone.visitsOf(mira)).length], [['Kept'], 1]);
  });

  test('stays erased when the recovered card is deleted before a third device sends its visit', async () => {
    const { account, phone, tablet, mira } = await twoDevices(world);
    const third = await signedInDevice(world, account);
    await third.synced();
    for (const device of [tablet, third]) await device.addVisit(mira, '2027-01-06', { resultNotes: 'unsent' });
    await erase(phone, mira);
    await syncInTurn(phone, tablet);
    await tablet.clients.remove(mira.id);
    await syncInTurn(tablet, third, phone);
    await assertErased(account, phone, tablet, third);
    assert.deepEqual(await recoveredOn(phone), [[undefined, ['unsent']]]);
  });

  for (const [order, exchange] of Object.entries({
    'after the erasure': (phone, tablet) => syncInTurn(phone, tablet, phone),
    'before the erasure': (phone, tablet) => syncInTurn(tablet, phone, tablet),
    'across the erasure'(phone, tablet) {
      tablet.network = around('push', { before: phone.synced });
      return syncInTurn(tablet, phone);
    },
  })) {
    test(`stays erased when a later delete is sent ${order}`, async () => {
      const { account, phone, tablet, mira } = await twoDevices(world);
      await erase(phone, mira);
      await tablet.clients.remove(mira.id);
      await exchange(phone, tablet);
      await assertErased(account, phone, tablet);
      for (const device of [phone, tablet]) assert.equal((await device.sync.ledger()).waiting, 0);
    });
  }

  test('leaves an unsent edit from before the erasure as an earlier version', async () => {
    const { account, phone, tablet, mira, visit } = await twoDevices(world);
    await tablet.edit('visits', visit, { resultNotes: 'unsent' });
    await erase(phone, mira);
    await syncInTurn(phone, tablet, phone);
    await assertErased(account, phone, tablet);
    const versions = await phone.earlierVersions();
    assert.deepEqual([versions.map(({ fields }) => fields.resultNotes), await recoveredOn(phone)], [['unsent'], []]);
  });

  test('comes back by a later edit of their details, without their visits', async () => {
    const { phone, tablet, mira } = await twoDevices(world);
    await erase(phone, mira);
    await tablet.edit('clients', mira, { notes: 'unsent' });
    await syncInTurn(phone, tablet, phone);
    assert.deepEqual([(await phone.clients.find(mira.id)).notes, await phone.visitsOf(mira)], ['unsent', []]);
  });
});
