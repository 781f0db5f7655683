import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { create } from 'axios';
import { DEV_ROUTES } from '@/dev/backend/devRoutes';
import { memoryBackend } from '@/dev/backend/memoryBackend';
import { TEST_LOGINS } from '@/dev/backend/seeds';
import { standInReceipt } from '@/dev/backend/standInStore';
import { startDevServer } from '@/dev/server/start';
import { httpBackend } from '@/platform/httpBackend';
import { createTestDatabase } from './support/database';
import { DAY, peopleOf, PNG, refused, testClock } from './support/people';
import { allRecords, pulled, record } from './support/records';

describe('the in-memory backend', () => {
  const { now } = testClock();

  it('carries on from its saved JSON', async () => {
    let saved;
    const first = memoryBackend({ now, onChange: (state) => (saved = JSON.stringify(state)) });
    const mira = await peopleOf(first.connect, first.mailbox).confirmed();
    await mira.putPhoto(PNG);
    const granted = await mira.redeemPromoCode(await first.createPromoCode(7));
    const client = record();
    const { span } = await mira.push([client]);

    const reloaded = memoryBackend({ now, state: JSON.parse(saved) }).connect(() => mira.credentials);
    assert.deepEqual(await reloaded.getAccount(), await mira.getAccount());
    assert.deepEqual((await reloaded.getPhoto()).bytes, PNG);
    assert.deepEqual(await reloaded.getEntitlements(), [granted]);
    assert.deepEqual(await allRecords(reloaded, span.from), [pulled(client)]);
  });

  it('is unreachable while offline', async () => {
    const { connect } = memoryBackend({ now, isOnline: () => false });
    await refused(peopleOf(connect).signedIn(TEST_LOGINS.free), 'unreachable');
  });
});

describe('the dev server', () => {
  it('restarts on its own data, on loopback, with a mailbox, promo codes and a clock', async (t) => {
    const database = await createTestDatabase();
    const start = () => startDevServer({ DATABASE_URL: database.url, PORT: '0' });
    await (await start()).stop();
    const server = await start();
    t.after(() => server.stop().then(database.drop));
    assert.match(server.url, /^http:\/\/127\.0\.0\.1:/);

    const panel = create({ baseURL: server.url });
    const phone = peopleOf(httpBackend(server.url)).device();
    const { email } = TEST_LOGINS.free;
    await phone.sendCode({ email, purpose: 'signIn' });
    await phone.sendCode({ email: TEST_LOGINS.pro.email, purpose: 'signIn' });
    const [{ code }] = (await panel.get(DEV_ROUTES.mail, { params: { to: email } })).data;
    await phone.signInWithCode({ email, code });

    const receipt = standInReceipt({ id: 'monthly', expiresAt: testClock().inDays(7), autoRenew: false });
    await phone.verifyReceipt(receipt);
    await phone.redeemPromoCode((await panel.post(DEV_ROUTES.promo, { days: 7 })).data.code);
    for (const [offsetMs, expected] of [
      [8 * DAY, 'expired'],
      [0, 'active'],
    ]) {
      await panel.put(DEV_ROUTES.clock, { offsetMs });
      assert.deepEqual(
        (await phone.getEntitlements()).map(({ status }) => status),
        [expected, expected]
      );
    }
  });
});
