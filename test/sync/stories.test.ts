// Each is a way in which the users of some other app lost data.
import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { newEmail, PASSWORD } from '@/server/test/support/people';
import { serverForTests } from '@/server/test/support/server';
import { bowl, line } from '../support/salon';
import { letDaysPass, openAccount, signedInDevice, syncInTurn, twoDevices } from './support/account';
import { offline, online } from './support/device';

const notesOf = (records) => records.map((record) => (record.fields ?? record).resultNotes);

describe('two devices', () => {
  const world = serverForTests();

  test("an open editor's save does not overwrite a change that arrived meanwhile", async () => {
    const { phone, tablet, mira, visit } = await twoDevices(world);
    const [theirs, ours] = [[bowl(line({ shade: '6/7' }))], [bowl(line({ shade: '8/1' }))]];
    await tablet.edit('visits', visit, { bowls: theirs });
    await syncInTurn(tablet, phone);
    await phone.edit('visits', visit, { bowls: ours });
    await syncInTurn(phone, tablet, phone);

    for (const device of [phone, tablet]) {
      assert.deepEqual((await device.visitsOf(mira))[0].bowls, ours);
      assert.deepEqual(
        (await device.earlierVersions()).map(({ fields }) => fields.bowls),
        [theirs]
      );
    }
    await tablet.versions.restore((await tablet.earlierVersions())[0].id);
    await syncInTurn(tablet, phone);
    assert.deepEqual((await phone.visitsOf(mira))[0].bowls, theirs);
    assert.deepEqual(
      (await phone.earlierVersions()).map(({ fields }) => fields.bowls),
      [ours]
    );
  });

  test("a delete elsewhere does not destroy a day's edits", async () => {
    const { phone, tablet, mira, visit } = await twoDevices(world);
    await phone.edit('visits', visit, { resultNotes: 'edited' });
    await phone.addVisit(mira, '2027-01-06', { resultNotes: 'added' });
    world.clock.advance(1000);
    await tablet.clients.remove(mira.id);
    await syncInTurn(tablet, phone, tablet);

    const [recovered] = await tablet.recovered.list();
    assert.deepEqual([await tablet.names(), recovered.name, notesOf(recovered.records)], [[], 'Mira', ['added']]);
    await tablet.recovered.keep(mira.id);
    await tablet.versions.restore((await tablet.earlierVersions())[0].id);
    await syncInTurn(tablet, phone);
    assert.deepEqual([await phone.names(), notesOf(await phone.visitsOf(mira))], [['Mira'], ['added', 'edited']]);
    assert.deepEqual([await phone.recovered.list(), await phone.earlierVersions()], [[], []]);
  });

  test('a NUL pasted from a PDF does not stop sync', async () => {
    const { phone, tablet, mira } = await twoDevices(world);
    const notes = 'patch\u0000test \ud83d half an emoji';
    await phone.edit('clients', mira, { notes });
    await phone.addClient('Noor');
    await syncInTurn(phone, tablet);
    assert.deepEqual([await tablet.names(), (await tablet.clients.find(mira.id)).notes], [['Mira', 'Noor'], notes]);
  });

  test('a server restored from backup does not remove newer local data', async () => {
    const { account, phone, tablet, mira, visit } = await twoDevices(world);
    const restore = await account.backUp();
    await phone.edit('visits', visit, { resultNotes: 'newer' });
    await phone.addClient('Noor');
    await syncInTurn(phone, tablet);
    await restore();

    const newPhone = await signedInDevice(world, account);
    await syncInTurn(tablet, newPhone);
    for (const device of [tablet, newPhone]) {
      assert.deepEqual([await device.names(), notesOf(await device.visitsOf(mira))], [['Mira', 'Noor'], ['newer']]);
      assert.deepEqual(await device.earlierVersions(), []);
    }
  });

  test('deleted records do not return after the purge', async () => {
    const { account, phone, tablet, mira } = await twoDevices(world);
    await phone.clients.remove(mira.id);
    await phone.synced();
    await letDaysPass(world, 45, phone);
    assert.deepEqual(
      (await account.rows()).map(({ data }) => data),
      [null, null]
    );

    // The worst case: the tablet is made to send all that it has.
    await (
      await account.backUp()
    )();
    await syncInTurn(tablet, phone);
    for (const device of [phone, tablet]) {
      assert.deepEqual(
        [await device.names(), await device.visitsOf(mira), await device.recovered.list()],
        [[], [], []]
      );
    }
    assert.deepEqual(
      (await account.rows()).map(({ data }) => data),
      [null, null]
    );
  });

  test('the cursor is never saved before its records, whenever the app dies', async () => {
    const { phone, tablet } = await twoDevices(world);
    let steps = 0;
    for (let outcome; outcome?.end !== 'synced'; steps++) {
      const { id } = await phone.addClient(`Client ${steps}`);
      await phone.synced();
      let left = steps;
      tablet.dieAt(() => left-- === 0);
      outcome = await tablet.sync.now();
      await (await tablet.restart()).synced();
      assert.ok(await tablet.clients.find(id), `killed at step ${steps}`);
    }
    assert.ok(steps > 10);
  });

  test("the previous account's data does not appear in the next account", async () => {
    const { account, phone } = await twoDevices(world);
    const next = await openAccount(world);
    await phone.addClient('Not sent yet');
    await phone.account.signOut();

    assert.equal(await phone.signIn(next, { mayTakeBook: async () => false }), false);
    assert.deepEqual([await phone.sync.now(), await phone.names()], [{ end: 'held' }, ['Mira', 'Not sent yet']]);

    await phone.signIn(next, { mayTakeBook: () => phone.wipe().then(() => true) });
    await phone.synced();
    assert.deepEqual([await phone.names(), await next.rows()], [[], []]);
    assert.deepEqual(
      (await account.rows()).map(({ deletedAt }) => deletedAt),
      [null, null]
    );
  });

  test('a change of email does not strand unsynced edits', async () => {
    const { login } = await world.confirmed();
    const { account, phone, tablet, mira, visit } = await twoDevices(world, (api) => api.signIn(login));
    phone.network = offline;
    await phone.edit('visits', visit, { resultNotes: 'offline' });
    login.email = newEmail();
    await account.api.changeEmail({ email: login.email, password: PASSWORD });
    await account.api.confirmEmail(world.codeFor(login.email));

    phone.network = online;
    for (const device of [phone, tablet]) {
      await device.account.signOut().catch(() => undefined);
      assert.equal(await device.signIn(account), true);
      await device.synced();
    }
    assert.deepEqual(notesOf(await tablet.visitsOf(mira)), ['offline']);
  });
});
