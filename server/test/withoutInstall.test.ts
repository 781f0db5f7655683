import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { PASSWORD } from './support/people';
import { serverForTests } from './support/server';

describe('a client that sends no install secret', () => {
  const world = serverForTests();

  it('keeps its Pro when a reset is the first proof of its address', async () => {
    const mira = await world.signedUp();
    mira.credentials.installSecret = undefined;
    const granted = await mira.redeemPromoCode(await world.createPromoCode(30));
    await mira.resetPassword({ ...(await world.mailedCode(mira.email, 'reset')), password: PASSWORD });
    assert.deepEqual(await mira.getEntitlements(), [granted]);
  });
});
