import { type SQL, sql } from 'drizzle-orm';
import { RECORD_QUOTA, SYNC_LIMITS } from '@/constants/sync';
import type { PackedRecord } from '@/schemas/api/sync';
import type { Queries } from '../db/database';
import { accounts, records } from '../db/tables';
import type { Member } from './access';
import { announcement } from './changeFeed';
import type { HeldVersion, Key, Ruling } from './verdicts';

const STAMP = sql`"table", id, updated_at as "updatedAt", rev`;
const RECORD = sql`${STAMP}, deleted_at as "deletedAt", replaces, data`;
const BYTES = sql`coalesce(octet_length(data), 0)`;

/** `limit 1` keeps this a look-up for each key, which the planner cannot turn into a scan of the account. */
function byKeys(columns: SQL, accountId: string, keys: Key[]): SQL {
  return sql`
    select found.* from json_to_recordset(${JSON.stringify(keys.map(({ table, id }) => ({ table, id })))})
      as wanted("table" text, id text),
    lateral (
      select ${columns} from ${records}
      where account_id = ${accountId} and "table" = wanted."table" and id = wanted.id limit 1
    ) found`;
}

export async function heldVersions(db: Queries, accountId: string, keys: Key[]): Promise<HeldVersion[]> {
  return (await db.execute<HeldVersion>(byKeys(sql`${STAMP}, position::float8, ${BYTES} as bytes`, accountId, keys)))
    .rows;
}

export async function heldRecords(db: Queries, accountId: string, keys: Key[]): Promise<PackedRecord[]> {
  return (await db.execute<PackedRecord>(byKeys(RECORD, accountId, keys))).rows;
}

/** Stores a batch, moves the counters and wakes the waiting devices. The caller holds the account's lock. */
export async function storeChanges(tx: Queries, member: Member, { changes, used }: Ruling, now: Date): Promise<void> {
  const { accountId, syncCounter } = member;
  const envelopes = JSON.stringify(changes, ['table', 'id', 'updatedAt', 'deletedAt', 'rev', 'replaces', 'clientId']);
  // A line each, which spares escaping and parsing them a second time: JSON.stringify writes no line break.
  const contents = changes.map(({ data }) => data ?? 'null').join('\n');
  await tx.execute(sql`
    with stored as (
      insert into ${records}
        (account_id, "table", id, updated_at, deleted_at, rev, replaces, data, client_id, position, received_at)
      select ${accountId}, "table", id, "updatedAt", "deletedAt", rev, replaces, string_to_table, "clientId",
        ${syncCounter} + ordinality, ${now}
      from rows from (
        json_to_recordset(${envelopes})
          as ("table" text, id text, "updatedAt" text, "deletedAt" text, rev text, replaces json, "clientId" text),
        string_to_table(${contents}, chr(10), 'null')
      ) with ordinality
      on conflict (account_id, "table", id) do update
      set (updated_at, deleted_at, rev, replaces, data, client_id, position, received_at) = (
        excluded.updated_at, excluded.deleted_at, excluded.rev, excluded.replaces, excluded.data, excluded.client_id,
        excluded.position, excluded.received_at
      )
    )
    update ${accounts} set sync_counter = sync_counter + ${changes.length}, record_bytes = ${used}
    where id = ${accountId} returning ${announcement(accountId)}`);
}

/** Reads all the account's records, which no push does. The caller holds the account's lock. */
export async function recountBytes(tx: Queries, accountId: string): Promise<void> {
  await tx.execute(sql`
    update ${accounts} set record_bytes = (
      select coalesce(sum(${BYTES} + ${RECORD_QUOTA.envelopeBytes}), 0) from ${records} where account_id = ${accountId}
    ) where id = ${accountId}`);
}

type PageRow = PackedRecord & { position: number };

/**
 * The limit is a subquery so that the planner cannot see it. Without fresh statistics it expects fewer rows than a page,
 * and would read and sort all the rest of the account for each one.
 */
export async function readPage(db: Queries, accountId: string, after: number, upTo: number): Promise<PageRow[]> {
  const { rows } = await db.execute<PageRow>(sql`
    select ${RECORD}, position::float8 from (
      select *, sum(${BYTES}) over (order by position rows unbounded preceding) - ${BYTES} as bytes_before
      from ${records}
      where account_id = ${accountId} and position > ${after} and position <= ${upTo}
      order by position limit (select ${SYNC_LIMITS.pageRecords}::int)
    ) page
    where bytes_before <= ${SYNC_LIMITS.pageBytes} order by page.position`);
  return rows;
}
