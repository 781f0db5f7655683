import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { it } from 'node:test';
import { TEST_LOGINS, TEST_PROMO_CODES } from '@/dev/backend/seeds';
import { standInReceipt } from '@/dev/backend/standInStore';
import { isPro } from '@/helpers/entitlements';
import { DAY, refused } from '../support/people';

const proOn = (...devices) => Promise.all(devices.map(async (device) => isPro(await device.getEntitlements())));

export function entitlementContract(world) {
  const purchase = (details) => ({ id: randomUUID(), expiresAt: world.clock.inDays(30), ...details });

  async function withPromo(phone = world.device()) {
    const code = await world.createPromoCode(30);
    return { phone, code, granted: await phone.redeemPromoCode(code) };
  }

  it('starts with the test logins and promo codes', async () => {
    const [free, pro] = [await world.signedIn(TEST_LOGINS.free), await world.signedIn(TEST_LOGINS.pro)];
    assert.deepEqual(await proOn(free, pro), [false, true]);
    await refused(free.redeemPromoCode(TEST_PROMO_CODES.used), 'promo_used');
    await refused(free.redeemPromoCode(TEST_PROMO_CODES.expired), 'promo_expired');
    assert.equal((await free.redeemPromoCode(' pro-30 days ')).status, 'active');
  });

  it('calls an unknown or misshapen code invalid', async () => {
    for (const code of ['NOSUCHCODE', '', 'ABC', 'A'.repeat(33), 'PRO_30!']) {
      await refused(world.device().redeemPromoCode(code), 'promo_invalid');
    }
  });

  it('gives Pro to an install without an account, until the days are up', async () => {
    const { phone, code, granted } = await withPromo();
    assert.deepEqual(granted, {
      source: 'promo',
      productId: 'promo',
      status: 'active',
      autoRenew: false,
      expiresAt: world.clock.inDays(30),
      lastCheckedAt: world.clock.inDays(0),
    });
    assert.deepEqual(await proOn(phone, world.device()), [true, false]);

    world.clock.advance(30 * DAY);
    assert.deepEqual(await phone.getEntitlements(), [
      { ...granted, status: 'expired', lastCheckedAt: granted.expiresAt },
    ]);
    await refused(phone.redeemPromoCode(code), 'promo_used');
  });

  it('answers a retry with the same entitlement, and anyone else with used', async () => {
    const { phone, code, granted } = await withPromo();
    assert.deepEqual(await phone.redeemPromoCode(code), granted);
    await world.signedUp(phone);
    assert.deepEqual(await phone.redeemPromoCode(code), granted);
    assert.deepEqual(await phone.getEntitlements(), [granted]);
    await refused(world.device().redeemPromoCode(code), 'promo_used');
  });

  it("adds a second code's days to the first's", async () => {
    const { phone } = await withPromo();
    assert.equal((await withPromo(phone)).granted.expiresAt, world.clock.inDays(60));
  });

  it('joins the first account that signs in on the install, and no later one', async () => {
    const [tablet, colleague] = [await world.signedUp(), await world.signedUp()];
    const { phone } = await withPromo();
    await phone.signIn(tablet.login);
    assert.deepEqual(await proOn(phone, tablet), [true, true]);

    await phone.signIn(colleague.login);
    assert.deepEqual(await proOn(phone, colleague, tablet), [false, false, true]);

    phone.credentials.token = tablet.credentials.token = null;
    assert.deepEqual(await proOn(phone, tablet), [true, false]);
  });

  it('leaves Pro with the install when the owner of a mistyped address takes the account', async () => {
    const { phone } = await withPromo(await world.signedUp());
    const stranger = world.device();
    await stranger.signInWithCode(await world.mailedCode(phone.email, 'signIn'));
    await world.signedUp(phone);
    assert.deepEqual(await proOn(phone, stranger), [true, false]);
  });

  it('refuses a revoked token without spending the code', async () => {
    const mira = await world.signedUp();
    const code = await world.createPromoCode(7);
    await mira.signOut();
    await refused(mira.redeemPromoCode(code), 'unauthorized');
    await refused(mira.getEntitlements(), 'unauthorized');
    assert.equal((await world.device().redeemPromoCode(code)).expiresAt, world.clock.inDays(7));
  });

  it('learns of a renewal at the re-check', async () => {
    const phone = world.device();
    const bought = await phone.verifyReceipt(standInReceipt(purchase({ source: 'offer' })));
    assert.deepEqual([bought.source, bought.status, bought.autoRenew], ['offer', 'active', true]);
    world.clock.advance(31 * DAY);
    const renewed = { ...bought, expiresAt: world.clock.inDays(29), lastCheckedAt: world.clock.inDays(0) };
    assert.deepEqual(await phone.getEntitlements(), [renewed]);
  });

  for (const ending of [{ status: 'grace' }, { autoRenew: false }]) {
    it(`is Pro to the end of a subscription with ${JSON.stringify(ending)}, and no longer`, async () => {
      const phone = world.device();
      await phone.verifyReceipt(standInReceipt(purchase(ending), 'google'));
      world.clock.advance(29 * DAY);
      assert.deepEqual(await proOn(phone), [true]);
      world.clock.advance(DAY);
      assert.deepEqual(await proOn(phone), [false]);
    });
  }

  it('refuses a bad receipt, ends Pro on an expired one, and resumes on a renewed one', async () => {
    const phone = world.device();
    const bought = purchase();
    await refused(phone.verifyReceipt({ store: 'apple', receipt: 'nonsense' }), 'receipt_invalid');
    await phone.verifyReceipt(standInReceipt(bought));
    await refused(phone.verifyReceipt(standInReceipt({ ...bought, status: 'expired' })), 'receipt_expired');
    assert.deepEqual(await proOn(phone), [false]);
    assert.deepEqual([await phone.verifyReceipt(standInReceipt(bought))], await phone.getEntitlements());
  });

  it('lets a purchase serve one account at a time, and any install that restores it', async () => {
    const [first, second, signedOut] = [await world.signedUp(), await world.signedUp(), world.device()];
    const receipt = standInReceipt(purchase());
    await first.verifyReceipt(receipt);
    await signedOut.verifyReceipt(receipt);
    assert.deepEqual(await proOn(first, second, signedOut), [true, false, true]);
    await second.verifyReceipt(receipt);
    assert.deepEqual(await proOn(first, second, signedOut), [false, true, true]);

    await second.deleteAccount();
    assert.equal((await first.verifyReceipt(receipt)).status, 'active');
  });
}
