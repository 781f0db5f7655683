import assert from 'node:assert/strict';
import { it } from 'node:test';
import { MEGABYTE } from '@/constants/limits';
import { RECORD_QUOTA } from '@/constants/sync';
import { DAY, times } from '../support/people';
import { allRecords, at, edited, record, sized, statuses, subscriber } from '../support/records';

const taking = (bytes, envelope?) => sized(bytes - RECORD_QUOTA.envelopeBytes, envelope);
const resized = ({ id, rev }, bytes, more?) => taking(bytes, { id, replaces: [rev], updatedAt: at(1), ...more });
const QUARTER = MEGABYTE / 4;
const DELETED = { deletedAt: at(1) };

/** For a backend that gives each account one megabyte. */
export function quotaContract(world) {
  async function fullAccount() {
    const mira = await subscriber(world);
    const held = times(4, () => taking(QUARTER));
    const push = async (...records) => statuses(await mira.push(records)).join();
    assert.equal(await push(...held), 'applied,applied,applied,applied');
    return { mira, held, push };
  }

  it('rejects what would add to a full account, and nothing else', async () => {
    const { mira, held, push } = await fullAccount();
    assert.equal(await push(record(), resized(held[0], QUARTER + 1)), 'over_quota,over_quota');
    const older = resized(held[2], QUARTER + 1, { updatedAt: at(-1) });
    assert.equal(await push(held[0], resized(held[1], QUARTER), older), 'applied,applied,superseded');
    assert.equal((await allRecords(mira)).length, 4);
    assert.deepEqual(statuses(await (await subscriber(world)).push([record()])), ['applied']);
  });

  it('takes deletes when it is full, also larger ones and those of records that it never held', async () => {
    const { held, push } = await fullAccount();
    const deletes = [resized(held[0], QUARTER, DELETED), resized(held[1], QUARTER + 500, DELETED), record(DELETED)];
    assert.equal(await push(...deletes), 'applied,applied,applied');
    assert.equal(await push(taking(QUARTER, DELETED), resized(held[2], QUARTER, DELETED)), 'over_quota,applied');
  });

  it('gives back the room of what is shortened, erased or purged, to the byte', async () => {
    const { held, push } = await fullAccount();
    const assertRoom = async (bytes) =>
      assert.equal(await push(taking(bytes + 1), taking(bytes)), 'over_quota,applied');
    await push(resized(held[0], QUARTER - 1000));
    await assertRoom(1000);
    await push(edited(held[1], 1, { ...DELETED, data: null }), resized(held[2], QUARTER, DELETED));
    await assertRoom(QUARTER - RECORD_QUOTA.envelopeBytes);
    world.clock.advance(30 * DAY);
    await world.purgeRecords();
    await assertRoom(QUARTER - RECORD_QUOTA.envelopeBytes);
  });

  it('is not outrun by pushes that come at once', async () => {
    const mira = await subscriber(world);
    await Promise.all(times(8, () => mira.push([taking(QUARTER)])));
    assert.equal((await allRecords(mira)).length, 4);
  });
}
