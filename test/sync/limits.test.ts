import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { outcomes } from '@/server/test/support/people';
import { serverForTests } from '@/server/test/support/server';
import { stateOf } from '@/services/sync/status';
import { addToVisit, jpegOf, picturesOf } from '../support/photos';
import { openAccount, syncInTurn, twoDevices } from './support/account';

const state = async ({ sync }) => stateOf(sync.activity(), await sync.ledger());

describe("at an account's limits", () => {
  const SYNCS = { points: 30, duration: 600 };
  const rateLimits = { syncsPerAccount: SYNCS, photoRequestsPerAccount: SYNCS };
  const world = serverForTests({ recordQuotaMb: 1, rateLimits });

  test('a record with no room is set aside, and is sent once another is erased', async () => {
    const { phone, tablet } = await twoDevices(world);
    const scan = 'x'.repeat(600_000);
    const ada = await phone.addClient('Ada', { scan });
    await phone.addClient('Bea', { scan });
    await syncInTurn(phone, phone, tablet);
    const [{ clientName, reason }] = await phone.setAside.list();
    assert.deepEqual(
      [clientName, reason, await state(phone), await phone.names(), await tablet.names()],
      ['Bea', 'over_quota', 'setAside', ['Ada', 'Bea', 'Mira'], ['Ada', 'Mira']]
    );

    await tablet.clients.remove(ada.id);
    await tablet.deleted.erase({ table: 'clients', id: ada.id });
    await syncInTurn(tablet, phone, tablet);
    assert.deepEqual([await state(phone), await tablet.names()], ['synced', ['Bea', 'Mira']]);
  });

  test('too many requests make its devices wait, with their work kept, and hold up no other account', async () => {
    const { account, phone, tablet } = await twoDevices(world);
    await Promise.allSettled(Array.from({ length: SYNCS.points }, () => account.api.pull({})));
    await assert.rejects(account.api.push([]), { code: 'rate_limited' });
    await phone.addClient('Noor');
    const { end, retryAfterSeconds } = await phone.sync.now();
    assert.deepEqual([end, await state(phone), (await phone.sync.ledger()).waiting], ['failed', 'serverBusy', 1]);
    assert.ok(retryAfterSeconds > 0 && retryAfterSeconds <= SYNCS.duration);
    assert.deepEqual((await (await openAccount(world)).api.pull({})).records, []);

    await world.context.limits.syncsPerAccount.forget((await account.api.getAccount()).userId);
    await syncInTurn(phone, tablet);
    assert.deepEqual([await state(phone), await tablet.names()], ['synced', ['Mira', 'Noor']]);
  });

  test('too many photo requests hold up no record, and the other pictures follow later', async () => {
    const { account, phone, tablet, mira, visit } = await twoDevices(world);
    const { api } = account;
    const pictures = Array.from({ length: SYNCS.points }, () => jpegOf());
    const [id] = await addToVisit(phone, visit, ...pictures);
    await phone.synced().then(phone.photoSync.catchUp);
    assert.equal(await state(phone), 'photosFailed');
    const requests = [
      api.getPhoto(id),
      api.getPhotoStanding([id]),
      api.putPhoto(pictures[0]),
      api.removeProfilePhoto(),
    ];
    assert.deepEqual(await outcomes(requests), { rate_limited: requests.length });
    assert.equal(await (await openAccount(world)).api.getPhoto(), null);
    await phone.addClient('Noor');
    await syncInTurn(phone, tablet);
    assert.deepEqual(await tablet.names(), ['Mira', 'Noor']);

    for (const device of [phone, tablet, tablet]) {
      await world.context.limits.photoRequestsPerAccount.forget((await api.getAccount()).userId);
      await device.photoSync.catchUp();
    }
    assert.deepEqual([await state(phone), await picturesOf(tablet, mira)], ['synced', pictures]);
  });
});
