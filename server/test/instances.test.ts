import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { setTimeout } from 'node:timers/promises';
import { Client } from 'pg';
import { standInReceipt } from '@/dev/backend/standInStore';
import journal from '../db/migrations/meta/_journal.json';
import { newEmail, newProof, otherThan, outcomes, PASSWORD, PNG, refused, times } from './support/people';
import { serverForTests } from './support/server';

describe('two instances on one database', () => {
  const world = serverForTests({ instances: 2 });

  /** A device that talks to either instance, optionally as the same install as `like`. */
  function on(index, like) {
    const device = world.instances[index % 2].device();
    Object.assign(device.credentials, like?.credentials);
    return device;
  }

  /** Holds an account's row until all the calls are waiting for it, so that they are certain to overlap. */
  async function whileLocked(userId, calls, meanwhile) {
    const client = new Client(world.database.url);
    await client.connect();
    await client.query('begin');
    await client.query('select from accounts where id = $1 for update', [userId]);
    let ended;
    const ending = outcomes(calls.map((call) => call())).then((counts) => (ended = counts));
    const waiting = `select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`;
    while (!ended && (await world.database.query(waiting)).length < calls.length) await setTimeout(10);
    if (meanwhile) await client.query(meanwhile, [userId]);
    await client.query('commit');
    await client.end();
    return ending;
  }

  it('start together and apply each migration once', async () => {
    const applied = await world.database.query('select from drizzle.__drizzle_migrations');
    assert.equal(applied.length, journal.entries.length);
  });

  it('share codes, tokens and their revocation', async () => {
    const mira = await world.signedUp();
    assert.equal((await on(1, mira).confirmEmail(world.codeFor(mira.email))).confirmed, true);
    await mira.signOut();
    await refused(on(1, mira).getAccount(), 'unauthorized');
  });

  it('give a promo code to one of 20 simultaneous claims', async () => {
    const code = await world.createPromoCode(30);
    const devices = times(20, on);
    assert.deepEqual(await outcomes(devices.map((device) => device.redeemPromoCode(code))), { ok: 1, promo_used: 19 });
    assert.equal((await Promise.all(devices.map((device) => device.getEntitlements()))).flat().length, 1);
  });

  it("count each of one install's codes once, however its claims overlap", async () => {
    const codes = [await world.createPromoCode(30), await world.createPromoCode(30)];
    const phone = on(0);
    const claims = codes.flatMap((code) => times(4, (index) => on(index, phone).redeemPromoCode(code)));
    assert.deepEqual(await outcomes(claims), { ok: 8 });
    const ends = (await phone.getEntitlements()).map(({ expiresAt }) => expiresAt);
    assert.deepEqual(ends, [world.clock.inDays(60), world.clock.inDays(30)]);
  });

  it('keep one row for a receipt presented many times at once', async () => {
    const receipt = standInReceipt({ id: 'shared', expiresAt: world.clock.inDays(30) });
    assert.deepEqual(await outcomes(times(10, (index) => on(index).verifyReceipt(receipt))), { ok: 10 });
    assert.equal((await world.database.query(`select from entitlements where reference = 'shared'`)).length, 1);
  });

  it('keep one of two sign-in methods that are unlinked at once', async () => {
    const phone = on(0);
    const { userId } = await phone.signInWithProvider('google', newProof('google'));
    await phone.link('apple', newProof('apple'));
    const unlinks = [() => phone.unlink('google'), () => on(1, phone).unlink('apple')];
    assert.deepEqual(await whileLocked(userId, unlinks), { ok: 1, last_sign_in_method: 1 });
    assert.equal((await phone.getAccount()).providers.length, 1);
  });

  it('make one account of simultaneous sign-ups', async () => {
    const login = { email: newEmail(), password: PASSWORD };
    assert.deepEqual(await outcomes(times(8, (index) => on(index).signUp(login))), { ok: 1, email_taken: 7 });

    const proof = newProof('google');
    const sessions = await Promise.all(times(8, (index) => on(index).signInWithProvider('google', proof)));
    assert.equal(new Set(sessions.map(({ userId }) => userId)).size, 1);
  });

  it('link an identity to one of two accounts that ask at once', async () => {
    const users = [await world.signedUp(on(0)), await world.signedUp(on(1))];
    const proof = newProof('apple');
    assert.deepEqual(await outcomes(users.map((user) => user.link('apple', proof))), { ok: 1, provider_taken: 1 });
  });

  it('spend a mailed code once', async () => {
    const { email, userId } = await world.confirmed();
    const typed = await world.mailedCode(email, 'signIn');
    const uses = times(4, (index) => () => on(index).signInWithCode(typed));
    assert.deepEqual(await whileLocked(userId, uses), { ok: 1, wrong_code: 3 });
  });

  it('try only five of many simultaneous guesses at a code', async () => {
    const mira = await world.signedUp();
    await outcomes(times(30, (index) => on(index, mira).confirmEmail(otherThan(world.codeFor(mira.email)))));
    const tried = await world.database.query('select attempts from mailed_codes where account_id = $1', [mira.userId]);
    assert.deepEqual(tried, [{ attempts: 5 }]);
  });

  it('issue no token for a password that changed while it was being checked', async () => {
    const { userId, login } = await world.signedUp();
    const change = 'update accounts set password_hash = null where id = $1';
    assert.deepEqual(await whileLocked(userId, [() => on(1).signIn(login)], change), { wrong_credentials: 1 });
  });

  const endings = {
    revoked: 'delete from tokens where account_id = $1',
    deleted: 'delete from accounts where id = $1',
  };
  for (const [ending, statement] of Object.entries(endings)) {
    it(`refuse writes that were under way when their access was ${ending}`, async () => {
      const mira = await world.confirmed();
      const code = await world.createPromoCode(30);
      const writes = [
        () => mira.link('google', newProof('google')),
        () => mira.changePassword({ currentPassword: PASSWORD, newPassword: 'let me back in' }),
        () => on(1, mira).changeEmail({ email: newEmail(), password: PASSWORD }),
        () => on(1, mira).putPhoto(PNG),
        () => on(1, mira).redeemPromoCode(code),
      ];
      assert.deepEqual(await whileLocked(mira.userId, writes, statement), { unauthorized: writes.length });
    });
  }

  it('count wrong passwords together, until a reset', async () => {
    const { email, login } = await world.confirmed();
    const guesses = times(16, (index) => on(index).signIn({ email, password: `guess ${index}` }));
    assert.deepEqual(await outcomes(guesses), { wrong_credentials: 10, rate_limited: 6 });
    const { code, retryAfterSeconds } = await on(1)
      .signIn(login)
      .catch((error) => error);
    assert.equal(code, 'rate_limited');
    assert.ok(retryAfterSeconds > 0 && retryAfterSeconds <= 900);

    await on(0).resetPassword({ ...(await world.mailedCode(email, 'reset')), password: PASSWORD });
    for (const device of times(12, on)) await device.signIn(login);
  });

  it('count mails to an address together, whether or not it has an account', async () => {
    const known = newEmail();
    await on(0).signInWithProvider('google', newProof('google', known));
    for (const email of [known, newEmail()]) {
      const requests = times(13, (index) => on(index).sendCode({ email, purpose: 'signIn' }));
      assert.deepEqual(await outcomes(requests), { ok: 10, rate_limited: 3 });
    }
    assert.equal(world.smtp.mails.filter(({ to }) => to === known).length, 10);
  });

  it('count wrong guesses across new codes', async () => {
    const { email } = await world.confirmed();
    for (let round = 0; round < 6; round++) {
      const code = otherThan((await world.mailedCode(email, 'signIn')).code);
      const guesses = times(5, (index) => on(index).signInWithCode({ email, code }));
      assert.deepEqual(await outcomes(guesses), { wrong_code: 5 });
    }
    await refused(on(0).signInWithCode(await world.mailedCode(email, 'signIn')), 'rate_limited');
  });
});
