import assert from 'node:assert/strict';
import { after, before, describe, it } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import { startCluster } from './support/cluster';
import { queryAt } from './support/database';
import { times } from './support/people';
import { allRecords, longPoll, record, statuses } from './support/records';
import { addSubscribers, startServerProcess } from './support/serverProcess';
import { until } from './support/until';

const BATCH = 20;
const revsOf = (records) => records.map(({ rev }) => rev).sort();

describe('sync through crashes', () => {
  let cluster, server;

  before(async () => {
    cluster = await startCluster();
    server = await startServerProcess(cluster.url);
  });

  after(async () => {
    await server?.stop('SIGKILL');
    await cluster?.remove();
  });

  /** Four devices push without a pause and one follows, while each of the blows falls. Nothing acknowledged is resent. */
  async function survive(blows) {
    const device = server.deviceOf((await addSubscribers(cluster.url, 1))[0]);
    const [acknowledged, followed, failures] = [[], [], []];
    let working = true;
    let since;

    async function attempt(call) {
      return call.catch(({ code }) => {
        failures.push(code);
        return sleep(20);
      });
    }

    async function push() {
      let batch;
      while (working || batch) {
        batch ??= times(BATCH, () => record());
        const reply = await (working ? attempt(device.push(batch)) : device.push(batch));
        if (!reply) continue;
        assert.deepEqual(new Set(statuses(reply)), new Set(['applied']));
        acknowledged.push(...batch);
        batch = undefined;
      }
    }

    async function follow() {
      while (working) {
        const page = await attempt(device.pull({ since, wait: 1 }));
        followed.push(...(page?.records ?? []));
        since = page?.cursor ?? since;
      }
    }

    async function someProgress() {
      const enough = acknowledged.length + 20 * BATCH;
      await until(() => acknowledged.length >= enough);
    }

    async function strike() {
      for (const blow of blows) {
        await someProgress();
        const earlier = failures.length;
        await blow();
        assert.ok(failures.length > earlier, 'the blow interrupted no request');
      }
      await someProgress();
    }

    await Promise.all([strike().finally(() => (working = false)), follow(), ...times(4, push)]);
    assert.deepEqual(revsOf(await allRecords(device)), revsOf(acknowledged));
    assert.deepEqual(revsOf([...followed, ...(await allRecords(device, since))]), revsOf(acknowledged));
    for (const code of new Set(failures)) assert.match(code, /^(unreachable|server_error)$/);

    const { reply } = await longPoll(device);
    await device.push([record()]);
    assert.equal((await reply).records.length, 1);
  }

  it('loses no acknowledged write when the server is killed during pushes', async () => {
    async function kill() {
      await server.stop('SIGKILL');
      server = await startServerProcess(cluster.url, new URL(server.url).port);
    }
    await survive([kill, kill, kill]);
  });

  it('loses none when PostgreSQL crashes or restarts under load', async () => {
    await survive(['immediate', 'fast', 'immediate'].map((mode) => () => cluster.restart(mode)));
  });

  it('wakes a poll after the listening connection goes silent without closing', async (t) => {
    const device = server.deviceOf((await addSubscribers(cluster.url, 1))[0]);
    const { reply } = await longPoll(device);
    const [{ pid }] = await queryAt(cluster.url, `select pid from pg_stat_activity where query like 'listen %'`);
    process.kill(pid, 'SIGSTOP');
    t.after(() => process.kill(pid, 'SIGCONT'));
    await device.push([record()]);
    assert.equal((await reply).records.length, 1);
  });
});
