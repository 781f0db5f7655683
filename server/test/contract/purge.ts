import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { it } from 'node:test';
import { EARLIER_VERSIONS } from '@/constants/sync';
import { DAY } from '../support/people';
import { allRecords, at, edited, pulled, record, statuses, subscriber } from '../support/records';

const LONG_AGO = '2001-01-01T00:00:00.000Z';
const deleted = (more) => record({ deletedAt: LONG_AGO, updatedAt: at(5), ...more });
const stubOf = (packed) => ({ ...packed, deletedAt: packed.deletedAt ?? packed.updatedAt, data: null });
const versionOf = ({ table, id }) => record({ table: EARLIER_VERSIONS, id: `${table}:${id}:${randomUUID()}` });

export function purgeContract(world) {
  async function after(ms, device) {
    world.clock.advance(ms);
    await world.purgeRecords();
    return allRecords(device);
  }

  it('leaves a stub 30 days after a delete arrived, whatever its stamps say, and moves no cursor', async () => {
    const mira = await subscriber(world);
    const [live, ...gone] = [
      record(),
      deleted({ replaces: [randomUUID()] }),
      deleted({ deletedAt: '2999-01-01T00:00:00Z' }),
    ];
    const { span } = await mira.push([live, ...gone]);
    assert.deepEqual(await after(30 * DAY - 1, mira), [live, ...gone].map(pulled));
    assert.deepEqual(await after(1, mira), [pulled(live), ...gone.map(stubOf)]);
    assert.equal((await mira.pull({})).cursor, span.to);
  });

  it('counts from the delete, not from the first push', async () => {
    const mira = await subscriber(world);
    const first = record();
    await mira.push([first]);
    world.clock.advance(20 * DAY);
    const gone = deleted({ id: first.id });
    await mira.push([gone]);
    assert.deepEqual(await after(20 * DAY, mira), [pulled(gone)]);
  });

  it('neither erases early for a stub, nor brings content back for a repeat or an older version', async () => {
    const mira = await subscriber(world);
    const gone = deleted();
    await mira.push([gone]);
    assert.deepEqual(statuses(await mira.push([stubOf(gone)])), ['applied']);
    assert.deepEqual(await after(0, mira), [pulled(gone)]);

    await after(30 * DAY, mira);
    const { results } = await mira.push([gone, edited(gone, 1)]);
    assert.deepEqual(results, [{ status: 'applied' }, { status: 'superseded', winner: stubOf(gone) }]);
    assert.deepEqual(await allRecords(mira), [stubOf(gone)]);
  });

  it('spares a deleted client for as long as the same account has a live record of theirs', async () => {
    const [mira, other] = [await subscriber(world), await subscriber(world)];
    const client = deleted();
    const data = { clientId: client.id };
    const [visit, namesake] = [record({ table: 'visits', data }), deleted({ table: 'products', id: client.id })];
    await mira.push([client, namesake, visit]);
    await other.push([visit]);
    assert.deepEqual(await after(45 * DAY, mira), [pulled(client), stubOf(namesake), pulled(visit)]);

    const cancelled = edited(visit, 9, { deletedAt: at(9), data });
    await mira.push([cancelled]);
    assert.deepEqual(await after(0, mira), [stubOf(client), stubOf(namesake), pulled(cancelled)]);
  });

  it("erases a stub's earlier versions, each once it is 30 days old, and no others", async () => {
    const [mira, other] = [await subscriber(world), await subscriber(world)];
    const gone = deleted({ id: 'with:colon' });
    const live = record({ table: 'visits', id: gone.id });
    const kept = [live, versionOf(live), versionOf(record())];
    const [early, late] = [versionOf(gone), versionOf(gone)];
    await mira.push([...kept, gone, early]);
    await other.push([early]);
    world.clock.advance(10 * DAY);
    await mira.push([late]);

    const settled = [...kept.map(pulled), stubOf(gone), stubOf(early)];
    assert.deepEqual(await after(20 * DAY, mira), [...settled, pulled(late)]);
    assert.deepEqual(await after(10 * DAY, mira), [...settled, stubOf(late)]);
    assert.deepEqual(await allRecords(other), [pulled(early)]);
  });
}
