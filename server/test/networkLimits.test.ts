import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { outcomes, times } from './support/people';
import { serverForTests } from './support/server';

const rateLimits = { requestsPerNetwork: { points: 2, duration: 600 } };

async function statusesFrom(url, addresses) {
  const statuses = [];
  for (const address of addresses) {
    const response = await fetch(`${url}/auth/logout`, { method: 'POST', headers: { 'X-Forwarded-For': address } });
    statuses.push(response.status);
  }
  return statuses;
}

describe('without a proxy', () => {
  const world = serverForTests({ rateLimits });

  it('ignores a forwarded address', async () => {
    assert.deepEqual(await statusesFrom(world.url, ['192.0.2.1', '192.0.2.2', '192.0.2.3']), [401, 401, 429]);
  });
});

describe('behind one proxy', () => {
  const world = serverForTests({ rateLimits, proxies: 1 });

  it('counts by the address that the proxy saw, whatever the caller put before it', async () => {
    const addresses = ['192.0.2.1', '::ffff:192.0.2.1', '192.0.2.9, 192.0.2.1', '192.0.2.2'];
    assert.deepEqual(await statusesFrom(world.url, addresses), [401, 401, 429, 401]);
  });

  it('counts an IPv6 subscriber as one caller', async () => {
    const addresses = ['2001:db8::1', '2001:db8::2', '2001:db8:0:0:f::3', '2001:db8:0:1::1'];
    assert.deepEqual(await statusesFrom(world.url, addresses), [401, 401, 429, 401]);
  });
});

describe('guessing promo codes', () => {
  const world = serverForTests();

  it('is limited however often the install secret changes', async () => {
    const guesses = times(45, (index) => world.device().redeemPromoCode(`GUESS${index}`));
    assert.deepEqual(await outcomes(guesses), { promo_invalid: 40, rate_limited: 5 });
  });
});
