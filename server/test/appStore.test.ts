import assert from 'node:assert/strict';
import { generateKeyPairSync, randomInt } from 'node:crypto';
import { describe, it } from 'node:test';
import { AppStoreServerAPIClient } from '@apple/app-store-server-library';
import express from 'express';
import { jwtVerify } from 'jose';
import { standInReceipt } from '@/dev/backend/standInStore';
import { appStore } from '../stores/appStore';
import { appleLikeSigner } from './support/appleCertificates';
import { serveOnLoopback } from './support/loopback';
import { DAY, refused } from './support/people';
import { serverForTests } from './support/server';

const { privateKey, publicKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
const PAST = Date.now() - DAY;
const PAID_UNTIL = Date.now() + 300 * DAY;
const GRACE_UNTIL = Date.now() + 316 * DAY;

describe('App Store receipts', () => {
  let signer;
  const subscriptions = new Map();

  const fake = express().get('/:environment/inApps/v1/subscriptions/:id', async (request, response) => {
    const token = request.get('Authorization').replace('Bearer ', '');
    await jwtVerify(token, publicKey, { issuer: 'ISSUER', audience: 'appstoreconnect-v1' });
    const { environment, id } = request.params;
    const { status, transaction, renewal, failure } = subscriptions.get(id) ?? {};
    if (failure) return response.sendStatus(failure);
    if (transaction?.environment !== environment) return response.status(404).json({ errorCode: 4040010 });
    const latest = {
      originalTransactionId: id,
      status,
      signedTransactionInfo: await signer.sign(transaction),
      signedRenewalInfo: await signer.sign({ environment, autoRenewStatus: 1, ...renewal }),
    };
    response.json({ data: [{ lastTransactions: [{ originalTransactionId: '1', status: 1 }, latest] }] });
  });

  const world = serverForTests({
    async adapters() {
      signer = await appleLikeSigner();
      const origin = await serveOnLoopback(fake);
      class Client extends AppStoreServerAPIClient {
        constructor(...args) {
          super(...args);
          this.makeFetchRequest = (path, _query, method, body, headers) =>
            fetch(`${origin}/${args.at(-1)}${path}`, { method, body, headers });
        }
      }
      const apple = appStore({
        bundleId: 'app.tintkeep',
        appId: 1234,
        productIds: ['pro.monthly'],
        issuerId: 'ISSUER',
        keyId: 'KEY',
        privateKey: privateKey.export({ type: 'pkcs8', format: 'pem' }),
        rootCertificates: [signer.root],
        onlineChecks: false,
        Client,
      });
      return { providers: {}, stores: { apple } };
    },
  });

  async function buy({ status = 1, renewal, ...changes } = {}, by = signer) {
    const transaction = {
      originalTransactionId: String(randomInt(2 ** 40)),
      bundleId: 'app.tintkeep',
      productId: 'pro.monthly',
      environment: 'Production',
      expiresDate: PAID_UNTIL,
      ...changes,
    };
    const subscription = { status, transaction, renewal };
    subscriptions.set(transaction.originalTransactionId, subscription);
    return { subscription, receipt: { store: 'apple', receipt: await by.sign(transaction) } };
  }

  const granted = {
    'an active subscription': [{}, {}],
    "App Review's sandbox purchase": [{ environment: 'Sandbox' }, {}],
    'one that will not renew': [{ renewal: { autoRenewStatus: 0 } }, { autoRenew: false }],
    'an offer code': [{ offerType: 3 }, { source: 'offer' }],
    'a free trial': [{ offerType: 1 }, {}],
    'a grace period': [
      { status: 4, expiresDate: PAST, renewal: { gracePeriodExpiresDate: GRACE_UNTIL } },
      { status: 'grace', expiresAt: new Date(GRACE_UNTIL).toISOString() },
    ],
  };
  for (const [what, [changes, expected]] of Object.entries(granted)) {
    it(`grant Pro for ${what}`, async () => {
      const usual = { source: 'store', productId: 'pro.monthly', status: 'active', autoRenew: true };
      const dates = { expiresAt: new Date(PAID_UNTIL).toISOString(), lastCheckedAt: world.clock.inDays(0) };
      const { receipt } = await buy(changes);
      assert.deepEqual(await world.device().verifyReceipt(receipt), { ...usual, ...dates, ...expected });
    });
  }

  async function tampered() {
    const [header, , signature] = (await buy({ productId: 'tip' })).receipt.receipt.split('.');
    const [, payload] = (await buy()).receipt.receipt.split('.');
    return { receipt: { store: 'apple', receipt: [header, payload, signature].join('.') } };
  }

  async function unknownToApple() {
    const bought = await buy();
    subscriptions.delete(bought.subscription.transaction.originalTransactionId);
    return bought;
  }

  const refusals = {
    receipt_invalid: {
      'signed under another root': async () => buy({}, await appleLikeSigner()),
      'altered after signing': tampered,
      'for another app': () => buy({ bundleId: 'app.other' }),
      'for another product': () => buy({ productId: 'tip' }),
      'from Xcode': () => buy({ environment: 'Xcode' }),
      'forged for local testing': async () => buy({ environment: 'LocalTesting' }, await appleLikeSigner()),
      'unknown to Apple': unknownToApple,
      'made by the dev stand-in': () => ({ receipt: standInReceipt({ id: '1', expiresAt: world.clock.inDays(9) }) }),
    },
    receipt_expired: {
      expired: () => buy({ status: 2, expiresDate: PAST }),
      'in billing retry': () => buy({ status: 3, expiresDate: PAST }),
      refunded: () => buy({ status: 5 }),
    },
  };
  for (const [code, faults] of Object.entries(refusals)) {
    for (const [fault, make] of Object.entries(faults)) {
      it(`are refused when ${fault}`, async () => {
        const phone = world.device();
        await refused(phone.verifyReceipt((await make()).receipt), code);
        assert.deepEqual(await phone.getEntitlements(), []);
      });
    }
  }

  it('outlast an outage, and end when Apple reports a refund', async () => {
    const phone = world.device();
    const { subscription, receipt } = await buy({ environment: 'Sandbox' });
    const bought = await phone.verifyReceipt(receipt);
    world.clock.advance(DAY);
    for (const failure of [401, 429, 500]) {
      subscription.failure = failure;
      await refused(phone.verifyReceipt(receipt), 'store_unavailable');
      assert.deepEqual(await phone.getEntitlements(), [bought]);
    }

    Object.assign(subscription, { failure: undefined, status: 5 });
    const ended = { ...bought, status: 'expired', lastCheckedAt: world.clock.inDays(0) };
    assert.deepEqual(await phone.getEntitlements(), [ended]);
  });
});
