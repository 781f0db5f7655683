import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { describe, test } from 'node:test';
import { addPeople } from '@/dev/book/addPeople';
import { generatePeople } from '@/dev/book/generatePeople';
import { DAY } from '@/server/test/support/people';
import { serverForTests } from '@/server/test/support/server';
import { stateOf } from '@/services/sync/status';
import { letDaysPass, openAccount, signedInDevice, syncInTurn, twoDevices } from './support/account';
import { around, losingReplies, online } from './support/device';

const state = async ({ sync }) => stateOf(sync.activity(), await sync.ledger());
const dump = ({ driver }, table) => driver.database.prepare(`select * from ${table} order by 1, 2, 3, 4, 5`).all();

describe('the rules of sync', () => {
  const world = serverForTests();
  const foreign = (table, data, id = randomUUID()) => ({
    ...{ table, id, updatedAt: world.clock.inDays(0), deletedAt: null, rev: randomUUID(), replaces: [] },
    data: JSON.stringify(data),
  });

  test('a first sync reports progress, resumes after a kill, and gives an equal book', async () => {
    const account = await openAccount(world);
    const [phone, tablet] = [await signedInDevice(world, account), await signedInDevice(world, account)];
    await addPeople(phone.book, generatePeople({ clients: 300, visitsEach: 10, seed: 1 }));
    const { waiting } = await phone.sync.ledger();
    const shown = new Set();
    phone.sync.subscribe(() => shown.add(phone.sync.activity().progress?.total));
    await phone.synced();
    assert.ok(shown.has(waiting));

    tablet.dieAt(() => tablet.sync.activity().progress?.done >= 3000);
    assert.equal((await tablet.sync.now()).end, 'failed');
    const held = dump(await tablet.restart(), 'records').length;
    let fetched = 0;
    tablet.network = (send) => send().then((reply) => ((fetched += reply?.records?.length ?? 0), reply));
    await tablet.synced();
    assert.ok(held >= 1000);
    assert.equal(held + fetched, waiting);
    for (const table of ['records', 'client_index', 'daily_totals'])
      assert.deepEqual(dump(tablet, table), dump(phone, table));
  });

  test('an edit made during a push is sent after it', async () => {
    const { phone, tablet, mira } = await twoDevices(world);
    const first = await phone.edit('clients', mira, { notes: 'first' });
    phone.network = around('push', { after: () => phone.edit('clients', first, { notes: 'second' }) });
    await phone.synced();
    assert.equal(await state(phone), 'syncing');
    await syncInTurn(phone, tablet);
    assert.deepEqual([(await tablet.clients.find(mira.id)).notes, await state(phone)], ['second', 'synced']);
  });

  test('a push that loses takes the winner and keeps its own version', async () => {
    const { phone, tablet, mira } = await twoDevices(world);
    await phone.edit('clients', mira, { notes: 'earlier' });
    tablet.skew = DAY;
    await tablet.edit('clients', mira, { notes: 'later' });
    phone.network = around('push', { before: tablet.synced });
    await phone.synced();
    assert.equal((await phone.clients.find(mira.id)).notes, 'later');
    assert.deepEqual(
      (await phone.earlierVersions()).map(({ fields }) => fields.notes),
      ['earlier']
    );
  });

  test('a version that the server took is kept even if its device is never seen again', async () => {
    const { account, phone, tablet, mira } = await twoDevices(world);
    await tablet.edit('clients', mira, { notes: 'earlier' });
    phone.skew = DAY;
    await phone.edit('clients', mira, { notes: 'later' });
    phone.network = around('push', { before: tablet.synced });
    const third = await signedInDevice(world, account);
    await syncInTurn(phone, third);
    const [{ fields, current }] = await third.earlierVersions();
    assert.deepEqual([fields.notes, current.notes], ['earlier', 'later']);
  });

  test('deleting a client spares a visit that arrives while the question is open', async () => {
    const { phone, tablet, mira } = await twoDevices(world);
    const seen = await phone.clients.contents(mira.id);
    const added = await tablet.addVisit(mira, '2027-01-06');
    await syncInTurn(tablet, phone);
    await phone.clients.remove(mira.id, seen);
    assert.deepEqual([await phone.visitsOf(mira), (await phone.recovered.list()).length], [[added], 1]);
  });

  test('moving a plan step undoes nothing that another device did to the others', async () => {
    const { phone, tablet, mira } = await twoDevices(world);
    const steps = {};
    for (const text of 'abcde')
      steps[text] = await phone.plan.save({ id: randomUUID(), fields: { clientId: mira.id, text } });
    await phone.card.remove('planSteps', steps.a.id);
    await syncInTurn(phone, tablet);
    await tablet.card.remove('planSteps', steps.e.id);
    await tablet.edit('planSteps', steps.d, { text: 'D' });
    world.clock.advance(1000);
    await phone.plan.move(steps.c, -1);
    await syncInTurn(tablet, phone);
    assert.equal((await phone.plan.steps(mira.id)).map(({ text }) => text).join(''), 'cbD');
  });

  test('equal edits, edits in turn and a lost reply leave no earlier version', async () => {
    const { phone, tablet, mira } = await twoDevices(world);
    await phone.edit('clients', mira, { notes: 'same', phone: '555 0100' });
    await tablet.edit('clients', mira, { phone: '555 0100', notes: 'same' });
    await syncInTurn(phone, tablet, phone);
    for (const network of [losingReplies('push'), online, online]) {
      phone.network = network;
      await phone.edit('clients', await phone.clients.find(mira.id), { notes: randomUUID() });
      await phone.sync.now();
    }
    await syncInTurn(tablet, phone);
    assert.deepEqual(await tablet.clients.find(mira.id), await phone.clients.find(mira.id));
    assert.deepEqual(await phone.earlierVersions(), []);
  });

  test('work from a device that was offline past the purge is recovered, with the name of its client', async () => {
    const { phone, tablet, mira } = await twoDevices(world);
    await tablet.addVisit(mira, '2027-01-06');
    await phone.clients.remove(mira.id);
    await phone.synced();
    await letDaysPass(world, 45, phone, tablet);
    await syncInTurn(tablet, phone);
    await letDaysPass(world, 45, phone, tablet);
    assert.deepEqual(
      (await phone.recovered.list()).map(({ name, records }) => [name, records.length]),
      [['Mira', 1]]
    );
    await phone.clients.remove(mira.id);
    await syncInTurn(phone, tablet);
    assert.deepEqual(await tablet.recovered.list(), []);
  });

  test('the purge erases a record with its earlier versions, on devices and on the server', async () => {
    const { account, phone, tablet, mira } = await twoDevices(world);
    await phone.edit('clients', mira, { notes: 'secret one' });
    await tablet.edit('clients', mira, { notes: 'secret two' });
    await syncInTurn(phone, tablet, phone);
    await phone.clients.remove(mira.id);
    await syncInTurn(phone, tablet);
    await letDaysPass(world, 31, phone, tablet);
    const copies = [
      JSON.stringify(await account.rows()),
      ...[phone, tablet].map((one) => one.driver.database.serialize()),
    ];
    assert.deepEqual(
      copies.map((copy) => copy.includes('secret')),
      [false, false, false]
    );
  });

  test('a bad record, in either direction, is set aside and holds up no other', async () => {
    const { account, phone, tablet, mira } = await twoDevices(world);
    const broken = foreign('visits', { clientId: mira.id, bowls: 'none' });
    await account.api.push([broken]);
    const huge = await phone.addClient('Huge', { scan: 'x'.repeat(6_000_000) });
    await phone.addClient('Noor');
    await syncInTurn(phone, tablet);
    assert.deepEqual([await tablet.names(), await state(phone)], [['Mira', 'Noor'], 'setAside']);
    assert.deepEqual(
      (await phone.setAside.list()).map(({ clientName, reason }) => [clientName, reason]),
      [
        ['Huge', 'too_large'],
        ['Mira', 'unreadable'],
      ]
    );

    await phone.edit('clients', huge, { scan: undefined });
    await phone.setAside.dismiss(broken);
    await syncInTurn(phone, tablet);
    assert.deepEqual([await tablet.names(), await state(phone)], [['Huge', 'Mira', 'Noor'], 'synced']);
  });

  test("a newer release's fields and tables survive this one's edits, and a restore", async () => {
    const { account, phone, mira } = await twoDevices(world);
    const restore = await account.backUp();
    const invoice = foreign('invoices', { clientId: { nested: true }, total: 5 });
    await account.api.push([
      invoice,
      foreign('clients', { ownerId: mira.ownerId, name: 'Mira', pronouns: 'she' }, mira.id),
    ]);
    await phone.synced();
    await phone.edit('clients', await phone.clients.find(mira.id), { notes: 'edited' });
    await restore();
    await phone.synced();
    const held = Object.fromEntries((await account.rows()).map(({ id, data }) => [id, data]));
    assert.equal(held[invoice.id], invoice.data);
    assert.match(held[mira.id], /"pronouns":"she".*"notes":"edited"/);
  });

  test('when Pro lapses the queue waits, and sync resumes where it stopped', async () => {
    const { account, phone, tablet } = await twoDevices(world);
    await account.setPro(false);
    await phone.addClient('Noor');
    await phone.sync.now();
    assert.deepEqual([await state(phone), (await phone.sync.ledger()).waiting], ['proEnded', 1]);
    await account.setPro(true);
    await syncInTurn(phone, tablet);
    assert.deepEqual(await tablet.names(), ['Mira', 'Noor']);
  });
});
