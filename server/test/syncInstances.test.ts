import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { DAY, refused, times } from './support/people';
import { allRecords, at, longPoll, pulled, record, subscriber } from './support/records';
import { serverForTests } from './support/server';
import { until } from './support/until';

describe('sync on several instances', () => {
  const world = serverForTests({ instances: 3 });
  const LISTENERS = `from pg_stat_activity where datname = current_database() and query like 'listen %'`;

  function on(index, { credentials }) {
    const device = world.instances[index].device();
    device.credentials.token = credentials.token;
    return device;
  }

  /** Counts the polls that have found nothing and not yet ended. `beforeWaiting` runs between the look and the wait. */
  function observeWaits(t, beforeWaiting) {
    const { watch } = world.context.waiting;
    const waits = new Set();
    t.mock.method(world.context.waiting, 'watch', (...args) => {
      const real = watch(...args);
      return {
        async next() {
          waits.add(real);
          await beforeWaiting?.();
          return real.next();
        },
        end() {
          waits.delete(real);
          real.end();
        },
      };
    });
    return waits;
  }

  it('wakes a poll on one with a push to another', async () => {
    const mira = await subscriber(world);
    const { reply } = await longPoll(on(1, mira));
    const change = record();
    await mira.push([change]);
    assert.deepEqual((await reply).records, [pulled(change)]);
  });

  it('misses no change that is announced between a look and the wait', async (t) => {
    const [mira, change] = [await subscriber(world), record()];
    const wake = t.mock.method(world.context.waiting, 'wake');
    observeWaits(t, async () => {
      await on(1, mira).push([change]);
      await until(() => wake.mock.calls.some((call) => call.arguments[0] === mira.userId));
    });
    assert.deepEqual((await mira.pull({ wait: 25 }, AbortSignal.timeout(20_000))).records, [pulled(change)]);
  });

  it('misses no change that is announced while the listening connection is down', async () => {
    const mira = await subscriber(world);
    const { reply } = await longPoll(on(1, mira));
    assert.equal((await world.database.query(`select pg_terminate_backend(pid) ${LISTENERS}`)).length, 3);
    const change = record();
    await mira.push([change]);
    assert.deepEqual((await reply).records, [pulled(change)]);
    await until(async () => (await world.database.query(`select ${LISTENERS}`)).length === 3);
  });

  it('holds no connection for waiting devices, and forgets those that go away', async (t) => {
    const mira = await subscriber(world);
    const waits = observeWaits(t);
    const devices = times(40, () => new AbortController());
    const polls = devices.map(({ signal }) => refused(mira.pull({ wait: 25 }, signal), 'unreachable'));
    await until(() => waits.size === devices.length);
    const pool = world.context.db.$client;
    assert.deepEqual([pool.idleCount, pool.waitingCount], [pool.totalCount, 0]);

    for (const device of devices) device.abort();
    await Promise.all(polls);
    await until(() => waits.size === 0);
  });

  it('gives a puller everything that six pushers write at once, and the latest of what they all write', async () => {
    const mira = await subscriber(world);
    const [written, seen, spans] = [new Map(), new Map(), new Map()];
    const { cursor: start } = await mira.pull({});
    const pushers = times(6, async (pusher) => {
      for (let round = 0; round < 25; round++) {
        const own = times(1 + (round % 5), () => record());
        const shared = record({ id: 'shared', updatedAt: at(round * 6 + pusher) });
        const { span } = await on(pusher % 2, mira).push([...own, shared]);
        spans.set(span.from, span.to);
        for (const { id, updatedAt } of own) written.set(id, updatedAt);
      }
    });
    const pushed = Promise.all(pushers).finally(() => mira.push([record({ id: 'last' })]));

    let since = start;
    while (!seen.delete('last')) {
      const page = await on(1, mira).pull({ since, wait: 25 });
      for (const { id, updatedAt } of page.records) seen.set(id, updatedAt);
      since = page.cursor;
    }
    await pushed;
    assert.deepEqual(seen, written.set('shared', at(149)));

    let chained = 0;
    for (let cursor = start; spans.has(cursor); cursor = spans.get(cursor)) chained++;
    assert.equal(chained, 150);
  });

  it('purges each record once when all purge together', async () => {
    for (const user of [await subscriber(world), await subscriber(world)]) {
      await user.push(times(200, () => record({ deletedAt: at(0) })));
    }
    world.clock.advance(30 * DAY);
    const counts = await Promise.all(world.instances.map(({ purgeRecords }) => purgeRecords()));
    assert.equal(counts[0] + counts[1] + counts[2], 400);
  });

  it('purges without being asked', async () => {
    const mira = await subscriber(world);
    await mira.push([record({ deletedAt: at(0) })]);
    world.clock.advance(30 * DAY);
    world.instances.push(await world.startInstance());
    await until(() => world.logged.some(({ erased }) => erased === 1));
    assert.equal((await allRecords(mira))[0].data, null);
  });

  it('answers the waiting polls of an instance that stops', async () => {
    const { reply, cursor } = await longPoll(on(2, await subscriber(world)));
    const [page] = await Promise.all([reply, world.instances[2].stop()]);
    assert.deepEqual([page.records, page.cursor], [[], cursor]);
  });
});
