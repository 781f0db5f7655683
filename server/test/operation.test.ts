import assert from 'node:assert/strict';
import { EventEmitter, once } from 'node:events';
import { describe, it } from 'node:test';
import { PASSWORD, refused } from './support/people';
import { serverForTests } from './support/server';

describe('a running server', () => {
  const world = serverForTests();
  const health = async () => (await fetch(`${world.url}/health`)).status;

  it('lets a page on another port send a token, and read refusals too', async () => {
    const origin = { Origin: 'http://localhost:8081' };
    const asked = {
      'Access-Control-Request-Method': 'PUT',
      'Access-Control-Request-Headers': 'authorization,x-install-secret',
    };
    const { headers } = await fetch(`${world.url}/media/profile`, {
      method: 'OPTIONS',
      headers: { ...origin, ...asked },
    });
    assert.match(headers.get('access-control-allow-methods'), /PUT/);
    assert.equal(headers.get('access-control-allow-headers'), 'authorization,x-install-secret');
    assert.equal(headers.get('access-control-allow-credentials'), null);
    const refusal = await fetch(`${world.url}/account`, { headers: origin });
    assert.deepEqual([refusal.status, refusal.headers.get('access-control-allow-origin')], [401, '*']);
  });

  it('signs nobody out while the database is away, and recovers by itself', async () => {
    const mira = await world.signedUp();
    assert.equal(await health(), 200);
    const restore = await world.database.cutOff();
    assert.equal(await health(), 503);
    await refused(mira.getAccount(), 'server_error');
    await restore();
    assert.equal(await health(), 200);
    assert.equal((await mira.getAccount()).userId, mira.userId);
  });

  it('stores no secret as it was given', async () => {
    const mira = await world.signedUp();
    const promo = await world.createPromoCode(30);
    await mira.redeemPromoCode(promo);
    const rows = await world.database.dump();
    const { token, installSecret } = mira.credentials;
    for (const secret of [PASSWORD, token, installSecret, promo]) assert.ok(!JSON.stringify(rows).includes(secret));
    assert.match(rows.accounts[0].password_hash, /^\$argon2id\$v=19\$m=19456,t=2,p=1\$/);
    assert.match(rows.mailed_codes[0].hash, /^\$argon2id\$/);
  });

  it('logs requests and failures without what people sent', async () => {
    const mira = await world.signedUp();
    await fetch(`${world.url}/${mira.email}?token=${mira.credentials.token}`);
    world.smtp.refusing = true;
    await refused(mira.resendConfirmation(), 'mail_unavailable');
    await world.database.query('alter table accounts rename to away');
    await refused(mira.signIn(mira.login), 'server_error');
    await world.database.query('alter table away rename to accounts');

    assert.ok(world.logged.some(({ route, status }) => route === '/auth/signup' && status === 200));
    const causes = world.logged.map(({ err }) => err?.cause?.code);
    assert.ok(causes.includes('EENVELOPE') && causes.includes('42P01'));
    const log = JSON.stringify(world.logged);
    for (const sent of ['salon.test', PASSWORD, mira.credentials.token, mira.credentials.installSecret]) {
      assert.ok(!log.includes(sent), sent);
    }
  });
});

describe('a stopping server', () => {
  const mail = new EventEmitter();
  const mailer = { send: () => new Promise((deliver) => mail.emit('held', deliver)) };
  const world = serverForTests({ adapters: () => ({ mailer, providers: {}, stores: {} }) });

  it('finishes the requests under way and takes no more', async () => {
    const signUp = world.signedUp();
    const [deliver] = await once(mail, 'held');
    const stopped = world.stop();
    await refused(world.device().getEntitlements(), 'unreachable');
    deliver();
    const { email } = await signUp;
    await stopped;
    assert.deepEqual(await world.database.query('select address from mailed_codes'), [{ address: email }]);
  });
});
