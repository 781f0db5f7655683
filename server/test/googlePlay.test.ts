import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { describe, it } from 'node:test';
import { auth } from '@googleapis/androidpublisher';
import express from 'express';
import { googlePlay } from '../stores/googlePlay';
import { serveOnLoopback } from './support/loopback';
import { DAY, refused, times } from './support/people';
import { serverForTests } from './support/server';

const PURCHASES = '/androidpublisher/v3/applications/app.tintkeep/purchases';
const statusesOn = async (device) => (await device.getEntitlements()).map(({ status }) => status).sort();

describe('Google Play purchase tokens', () => {
  const purchases = new Map();
  let requests = 0;

  const fake = express()
    .use((request, response, next) => {
      requests += 1;
      return request.get('Authorization') === 'Bearer publisher' ? next() : response.sendStatus(401);
    })
    .get(`${PURCHASES}/subscriptionsv2/tokens/:token`, ({ params }, response) => {
      const { failure, state, item, acknowledged, linkedPurchaseToken } = purchases.get(params.token) ?? {
        failure: 400,
      };
      if (failure)
        return response.status(failure).json({ error: { code: failure, message: 'Refused', status: 'REFUSED' } });
      response.json({
        subscriptionState: `SUBSCRIPTION_STATE_${state}`,
        acknowledgementState: `ACKNOWLEDGEMENT_STATE_${acknowledged ? 'ACKNOWLEDGED' : 'PENDING'}`,
        lineItems: [{ productId: 'pro.monthly', autoRenewingPlan: { autoRenewEnabled: true }, ...item }],
        linkedPurchaseToken,
      });
    })
    .post(`${PURCHASES}/subscriptions/pro.monthly/tokens/:token\\:acknowledge`, ({ params }, response) => {
      const purchase = purchases.get(params.token);
      if (purchase.unacknowledgeable) return response.sendStatus(503);
      purchase.acknowledged += 1;
      response.sendStatus(204);
    });

  const world = serverForTests({
    async adapters() {
      const publisher = new auth.OAuth2();
      publisher.setCredentials({ access_token: 'publisher' });
      const connection = { auth: publisher, rootUrl: await serveOnLoopback(fake) };
      const google = googlePlay({ packageName: 'app.tintkeep', productIds: ['pro.monthly'], ...connection });
      return { providers: {}, stores: { google } };
    },
  });

  function buy({ days = 30, item, ...changes } = {}) {
    const token = `${randomUUID()}.AO-J1_x`;
    const purchase = {
      state: 'ACTIVE',
      acknowledged: 0,
      item: { expiryTime: world.clock.inDays(days), ...item },
      ...changes,
    };
    purchases.set(token, purchase);
    return { purchase, token, receipt: { store: 'google', receipt: token } };
  }

  const granted = [
    [{ state: 'ACTIVE' }, ['store', 'active', true]],
    [{ state: 'IN_GRACE_PERIOD' }, ['store', 'grace', true]],
    [{ state: 'CANCELED', item: { autoRenewingPlan: {} } }, ['store', 'active', false]],
    [{ item: { signupPromotion: { oneTimeCode: {} } } }, ['offer', 'active', true]],
  ];
  for (const [changes, expected] of granted) {
    it(`grant Pro, and are acknowledged once, for ${JSON.stringify(changes)}`, async () => {
      const { purchase, receipt } = buy(changes);
      await world.device().verifyReceipt(receipt);
      const { source, status, autoRenew, productId, expiresAt } = await world.device().verifyReceipt(receipt);
      assert.deepEqual([source, status, autoRenew], expected);
      assert.deepEqual([productId, expiresAt, purchase.acknowledged], ['pro.monthly', world.clock.inDays(30), 1]);
    });
  }

  const refusals = {
    receipt_expired: [
      { state: 'EXPIRED', days: -1 },
      { state: 'CANCELED', days: -1 },
      { state: 'ON_HOLD' },
      { state: 'PAUSED' },
      { failure: 410 },
    ],
    purchase_pending: [{ state: 'PENDING', item: { expiryTime: undefined } }],
    // Google answers a forged token, or another app's, with 400 or 404.
    receipt_invalid: [{ failure: 400 }, { failure: 404 }, { item: { productId: 'tip' } }],
    store_unavailable: [{ failure: 403 }, { state: 'UNSPECIFIED' }, { unacknowledgeable: true }],
  };
  for (const [code, cases] of Object.entries(refusals)) {
    for (const changes of cases) {
      it(`are refused as ${code} for ${JSON.stringify(changes)}`, async () => {
        const [phone, { purchase, receipt }] = [world.device(), buy(changes)];
        await refused(phone.verifyReceipt(receipt), code);
        assert.deepEqual([await statusesOn(phone), purchase.acknowledged], [[], 0]);
      });
    }
  }

  it('are not sent to Google when they would change its address', async () => {
    const before = requests;
    for (const receipt of ['..', '../../edits', 'a?b=c']) {
      await refused(world.device().verifyReceipt({ store: 'google', receipt }), 'receipt_invalid');
    }
    assert.equal(requests, before);
  });

  it('retire the purchase that they replace, and take over its account', async () => {
    const mira = await world.signedUp();
    const old = buy();
    await mira.verifyReceipt(old.receipt);
    await world.device().verifyReceipt(buy({ linkedPurchaseToken: old.token }).receipt);
    world.clock.advance(DAY);
    await refused(world.device().verifyReceipt(old.receipt), 'receipt_expired');
    assert.deepEqual(await statusesOn(mira), ['active', 'expired']);
  });

  it('retire a replaced purchase that was never presented', async () => {
    const old = buy();
    await world.device().verifyReceipt(buy({ linkedPurchaseToken: old.token }).receipt);
    await refused(world.device().verifyReceipt(old.receipt), 'receipt_expired');
  });

  it("are re-checked at most once a minute, and end only on Google's word", async () => {
    const [phone, { purchase, token, receipt }] = [world.device(), buy()];
    await phone.verifyReceipt(receipt);
    purchase.state = 'ON_HOLD';
    assert.deepEqual(await statusesOn(phone), ['active']);

    const days = [
      [{}, 'expired'],
      [{ state: 'ACTIVE' }, 'active'],
      [{ failure: 503 }, 'active'],
      [{ failure: 404 }, 'active'],
      [{ failure: 410 }, 'expired'],
    ];
    for (const [change, status] of days) {
      Object.assign(purchase, change);
      world.clock.advance(DAY);
      assert.deepEqual(await statusesOn(phone), [status], JSON.stringify(change));
    }
    assert.ok(!JSON.stringify(world.logged).includes(token));
  });

  it("cannot use up the publisher's quota by being re-checked while Google fails", async () => {
    const [phone, { purchase, receipt }] = [world.device(), buy()];
    await phone.verifyReceipt(receipt);
    purchase.failure = 403;
    world.clock.advance(DAY);
    const before = requests;
    const answers = await Promise.all(times(30, () => statusesOn(phone)));
    assert.deepEqual(answers.flat(), Array(30).fill('active'));
    assert.equal(requests - before, 10);
  });
});
