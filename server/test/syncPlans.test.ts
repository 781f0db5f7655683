import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { sql } from 'drizzle-orm';
import { SYNC_LIMITS } from '@/constants/sync';
import { transaction } from '../db/database';
import { heldVersions, readPage } from '../sync/recordRows';
import { times } from './support/people';
import { serverForTests } from './support/server';

const BOOK = 20_000;
const PAGE = SYNC_LIMITS.pageRecords;

const fill = (count) => `
  with owner as (insert into accounts (confirmed) values (true) returning id)
  insert into records (account_id, "table", id, position, updated_at, rev, replaces, data, received_at)
  select id, 'visits', n, n, '', '', '[]', repeat('x', 900), now() from owner, generate_series(1, ${count}) n
  returning account_id;`;

const STATISTICS = {
  'were never gathered': '',
  'are of an empty table': 'analyze records',
  'know only small accounts': `${fill(1).repeat(500)} analyze records`,
  'know only another large account': `${fill(5000)} analyze records`,
};

for (const [state, history] of Object.entries(STATISTICS)) {
  describe(`a new large account, when the table's statistics ${state}`, () => {
    const world = serverForTests();

    async function rowsRead(tx) {
      const counts = sql`select seq_tup_read + idx_tup_fetch as count from pg_stat_xact_user_tables where relname = 'records'`;
      return Number((await tx.execute(counts)).rows[0].count);
    }

    it('has about a page of rows read for a page', async () => {
      await world.database.query(`alter table records set (autovacuum_enabled = false); ${history}`);
      const [{ account_id: id }] = await world.database.query(fill(BOOK));
      const keys = times(PAGE, (index) => ({ table: 'visits', id: String(BOOK - index) }));

      for (const read of [
        (tx) => readPage(tx, id, 0, BOOK),
        (tx) => readPage(tx, id, 9000, BOOK),
        (tx) => heldVersions(tx, id, keys),
      ]) {
        await transaction(world.context.db, async (tx) => {
          const before = await rowsRead(tx);
          assert.equal((await read(tx)).length, PAGE);
          const count = (await rowsRead(tx)) - before;
          assert.ok(count >= PAGE && count < PAGE * 1.1, `${count} rows read by ${read}`);
        });
      }
    });
  });
}
