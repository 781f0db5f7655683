import { and, count, gt, lte, min, or, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { digitsOf, fold } from '@/helpers/fold';
import { nameSortKey } from '@/helpers/nameSortKey';
import type { Client } from '@/schemas/records';
import type { Db } from './connection';
import { readDeviceValue, writeDeviceValue } from './deviceValues';
import { liveIn, liveOnCard, newestFirst, storedColumns, toStored, type RecordRow } from './rows';
import { among, putAll } from './sqlLists';
import { clientIndex, records } from './tables';

const { visitCount, lastVisit, nextVisit, level } = clientIndex;
export const summaryColumns = { visitCount, lastVisit, nextVisit, level };
export type VisitSummary = Pick<typeof clientIndex.$inferSelect, keyof typeof summaryColumns>;

/** Works out again what the visits of some clients come to, as of today. */
async function sumUpVisits(db: Db, clients: SQL | undefined, today: string): Promise<void> {
  const visits = liveOnCard(clientIndex.id, 'visits');
  const past = and(visits, lte(records.date, today));
  const newest = (value: SQLWrapper, having?: SQL): SQL =>
    sql`${db
      .select({ value: sql`${value}` })
      .from(records)
      .where(and(past, having))
      .orderBy(...newestFirst)
      .limit(1)}`;
  const total = (value: SQL, which: SQL | undefined): SQL => sql`${db.select({ value }).from(records).where(which)}`;
  const currentLevel = sql`${records.data} ->> '$.diagnostic.currentLevel'`;

  await db
    .update(clientIndex)
    .set({
      visitCount: total(count(), past),
      nextVisit: total(min(records.date), and(visits, gt(records.date, today))),
      lastVisit: sql`coalesce(${newest(records.date)}, '')`,
      level: newest(currentLevel, sql`${currentLevel} is not null`),
      lastVisitId: newest(records.id),
      diagnosticVisitId: newest(records.id, sql`${records.data} -> 'diagnostic' is not null`),
      formulaVisitId: newest(
        records.id,
        sql`exists (select 1 from json_each(${records.data}, '$.bowls') where json_array_length(value, '$.lines') > 0)`
      ),
    })
    .where(clients);
}

async function indexNames(db: Db, clients: Client[]): Promise<void> {
  if (clients.length === 0) return;
  const alphabet = (await readDeviceValue(db, 'alphabet')) ?? '';
  const rows = clients.map(({ id, name, phone, notes = '', createdAt }) => ({
    id,
    addedAt: createdAt,
    label: { name, phone },
    sortKey: nameSortKey(name, alphabet),
    phoneDigits: digitsOf(phone ?? ''),
    searchText: fold(`${name} ${notes}`),
  }));
  await putAll(db, clientIndex, [clientIndex.id], rows);
}

/** Brings the index up to date with rows that were just written, in the same transaction. */
export async function indexRows(db: Db, rows: readonly RecordRow[], today: string): Promise<void> {
  const clients = rows.filter((row) => row.table === 'clients');
  const deleted = clients.filter((row) => row.deletedAt).map((row) => row.id);
  const live = clients.filter((row) => !row.deletedAt).map(toStored<'clients'>);
  if (deleted.length > 0) await db.delete(clientIndex).where(among(clientIndex.id, deleted));
  await indexNames(db, live);

  const visited = rows.flatMap((row) => (row.table === 'visits' ? (row.clientId ?? []) : []));
  const touched = new Set([...live.map((client) => client.id), ...visited]);
  if (touched.size > 0) await sumUpVisits(db, among(clientIndex.id, [...touched]), today);
}

/** An upcoming visit becomes the last one when its day comes, and upcoming again if the clock is put back. */
export async function moveIndexToDay(db: Db, today: string): Promise<void> {
  await sumUpVisits(db, or(lte(nextVisit, today), gt(lastVisit, today)), today);
}

export async function sortIndexIn(db: Db, alphabet: string, today: string): Promise<void> {
  if ((await readDeviceValue(db, 'alphabet')) === alphabet) return;
  await writeDeviceValue(db, 'alphabet', alphabet);
  const clients = await db.select(storedColumns).from(records).where(liveIn('clients'));
  await indexNames(db, clients.map(toStored<'clients'>));
  await sumUpVisits(db, undefined, today);
}
