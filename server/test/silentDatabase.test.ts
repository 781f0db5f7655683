import assert from 'node:assert/strict';
import { EventEmitter, once } from 'node:events';
import { describe, it } from 'node:test';
import { setImmediate } from 'node:timers/promises';
import { sql } from 'drizzle-orm';
import { API_TIMEOUT_MS } from '@/constants/api';
import { transaction } from '../db/database';
import { serverForTests } from './support/server';

describe('a database that stops answering without closing its connections', () => {
  const world = serverForTests();
  const queries = new EventEmitter();

  /** Makes a call, and once its query is out lets the time of that query and of a rollback pass. */
  async function outwait(t, call) {
    t.mock.timers.enable({ apis: ['setTimeout'] });
    const sent = once(queries, 'sent');
    const outcome = call().catch((error) => error);
    await sent;
    for (let wait = 0; wait < 2; wait++) {
      await setImmediate();
      t.mock.timers.tick(API_TIMEOUT_MS.request);
    }
    t.mock.timers.reset();
    return outcome;
  }

  async function unanswered(db) {
    queries.emit('sent');
    await db.execute(sql`select pg_sleep(10)`);
  }

  const ways = { query: unanswered, transaction: (db) => transaction(db, unanswered) };
  for (const [name, ask] of Object.entries(ways)) {
    it(`fails a ${name}, whose connection is then replaced`, async (t) => {
      const mira = await world.signedUp();
      const { db } = world.context;
      const connections = db.$client.totalCount;
      const failure = await outwait(t, () => ask(db));
      assert.equal(failure?.cause.message, 'Query read timeout');
      assert.equal(db.$client.totalCount, connections - 1);
      assert.equal((await mira.getAccount()).userId, mira.userId);
    });
  }
});
