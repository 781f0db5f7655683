import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { serverForTests } from '@/server/test/support/server';
import { openSalon } from '../support/salon';
import { syncInTurn, twoDevices } from './support/account';

describe('a second device follows', () => {
  const world = serverForTests();

  test('a restore, which undoes none of its newer work', async () => {
    const { phone, tablet, mira, visit } = await twoDevices(world);
    const old = await openSalon();
    await old.restoreFrom(await phone.exportJson());
    await old.addClient('Noor');
    await tablet.card.remove('visits', visit.id);
    await syncInTurn(tablet, phone);
    await tablet.edit('clients', mira, { name: 'Mira K.' });
    await phone.restoreFrom(await old.exportJson(), { bringsBack: true });
    await syncInTurn(phone, tablet, phone);
    for (const device of [phone, tablet]) {
      assert.deepEqual(
        [await device.names(), (await device.visitsOf(mira)).length, await device.earlierVersions()],
        [['Mira K.', 'Noor'], 1, []]
      );
    }
  });

  test('an import and its undoing', async () => {
    const { phone, tablet } = await twoDevices(world);
    await phone.imports.add({ clients: [{ name: 'Ada' }] }, 'list.csv');
    await syncInTurn(phone, tablet);
    assert.deepEqual(await tablet.names(), ['Ada', 'Mira']);
    await phone.imports.undo((await phone.imports.last()).id);
    await syncInTurn(phone, tablet);
    assert.deepEqual(await tablet.names(), ['Mira']);
  });

  test('a delete, its undoing and an erasure', async () => {
    const { account, phone, tablet, mira } = await twoDevices(world);
    const key = { table: 'clients', id: mira.id };
    await phone.clients.remove(mira.id);
    await syncInTurn(phone, tablet);
    await tablet.deleted.bringBack([key]);
    await syncInTurn(tablet, phone);
    assert.equal((await phone.clients.overview(mira.id)).visitCount, 1);

    await phone.clients.remove(mira.id);
    await phone.deleted.erase(key);
    await syncInTurn(phone, tablet);
    assert.deepEqual(
      [JSON.stringify(await account.rows()), tablet.driver.database.serialize()].map((copy) => copy.includes('Mira')),
      [false, false]
    );
  });

  test('a merge, and keeps an allergy that it added to the other card meanwhile', async () => {
    const { phone, tablet, mira } = await twoDevices(world);
    const twin = await phone.addClient('Mira', { notes: 'Twin' });
    await phone.addVisit(twin, '2027-01-06');
    await syncInTurn(phone, tablet);
    await tablet.add('cautions', twin, { kind: 'allergy', text: 'PPD' });
    await phone.merge.merge(mira.id, twin.id);
    await syncInTurn(phone, tablet, phone);
    for (const device of [phone, tablet]) {
      const { client, visitCount, alert } = await device.clients.overview(mira.id);
      assert.deepEqual(
        [client.notes, visitCount, alert, await device.names(), await device.recovered.list()],
        ['Twin', 2, 'allergy', ['Mira'], []]
      );
    }
  });
});
