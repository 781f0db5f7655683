import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { serverForTests } from '@/server/test/support/server';
import { until } from '@/server/test/support/until';
import { BackendError } from '@/services/ports/backendApi';
import { openAccount, signedInDevice } from './support/account';
import { online } from './support/device';

describe('open devices, each on its own instance', () => {
  const world = serverForTests({ instances: 2 });

  async function following(context) {
    const account = await openAccount(world);
    const devices = await Promise.all(world.instances.map(({ url }) => signedInDevice(world, account, { url })));
    for (const device of devices) {
      context.after(device.sync.follow().stop);
      await until(async () => (await device.sync.ledger()).syncedAt);
    }
    return devices;
  }
  const hasClients = (device) => async () => (await device.names()).length > 0;

  test('get a change by themselves, and the sender is not sent it back', async (context) => {
    const [phone, tablet] = await following(context);
    const echoes = [];
    phone.network = (send) => send().then((reply) => (echoes.push(...(reply?.records ?? [])), reply));
    await phone.addClient('Mira');
    await until(hasClients(tablet));
    await phone.synced();
    assert.deepEqual([await tablet.names(), echoes], [['Mira'], []]);
  });

  for (const [code, trouble] of [
    ['unreachable', 'offline'],
    ['server_error', 'serverBusy'],
    ['rate_limited', 'serverBusy'],
  ]) {
    test(`retry after "${code}", with no event to wake them`, async (context) => {
      const [phone, tablet] = await following(context);
      phone.network = () => Promise.reject(new BackendError(code));
      await phone.addClient('Mira');
      await until(() => phone.sync.activity().trouble);
      assert.deepEqual([phone.sync.activity().trouble, (await phone.sync.ledger()).waiting], [trouble, 1]);
      phone.network = online;
      await until(hasClients(tablet));
    });
  }

  test('make no request while sync is off, and catch up when it is on again', async (context) => {
    const [phone, tablet] = await following(context);
    await phone.sync.setEnabled(false);
    await phone.profilePhoto.catchUp();
    const calls = [];
    phone.network = (send, name) => (calls.push(name), send());
    await phone.addClient('Mira');
    await tablet.addClient('Noor');
    await tablet.synced();
    assert.deepEqual([calls, await phone.names()], [[], ['Mira']]);
    await phone.sync.setEnabled(true);
    await until(async () => [...(await phone.names()), ...(await tablet.names())].length === 4);
  });
});
