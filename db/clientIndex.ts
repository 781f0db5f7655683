import { and, count, eq, exists, gt, lte, min, or, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { digitsOf, fold } from '@/helpers/fold';
import { nameSortKey } from '@/helpers/nameSortKey';
import type { CardTable, Client } from '@/schemas/records';
import type { Db } from './connection';
import { readDeviceValue, writeDeviceValue } from './deviceValues';
import {
  currentLevel,
  hasAny,
  hasFormula,
  liveIn,
  liveOnCard,
  newestFirst,
  storedColumns,
  toStored,
  type NewRow,
} from './rows';
import { among, overwriting, putAll } from './sqlLists';
import { clientIndex, dyeUses, records } from './tables';

const { visitCount, lastVisit, nextVisit, level, alert } = clientIndex;
export const summaryColumns = { visitCount, lastVisit, nextVisit, level, alert };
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

  await db
    .update(clientIndex)
    .set({
      visitCount: total(count(), past),
      nextVisit: total(min(records.date), and(visits, gt(records.date, today))),
      lastVisit: sql`coalesce(${newest(records.date)}, '')`,
      level: newest(currentLevel, sql`${currentLevel} is not null`),
      lastVisitId: newest(records.id),
      diagnosticVisitId: newest(records.id, sql`${records.data} -> 'diagnostic' is not null`),
      formulaVisitId: newest(records.id, hasFormula),
    })
    .where(clients);
}

async function indexNames(db: Db, clients: Client[]): Promise<void> {
  if (clients.length === 0) return;
  const alphabet = (await readDeviceValue(db, 'alphabet')) ?? '';
  const rows = clients.map(({ id, name, phone, notes = '', createdAt, importId }) => ({
    id,
    addedAt: importId ? null : createdAt,
    label: { name, phone },
    sortKey: nameSortKey(name, alphabet),
    phoneDigits: digitsOf(phone ?? ''),
    searchText: `${fold(name)}\n${fold(notes)}`,
  }));
  const { addedAt, label, sortKey, phoneDigits, searchText } = clientIndex;
  await putAll(
    db,
    clientIndex,
    [clientIndex.id],
    rows,
    overwriting({ addedAt, label, sortKey, phoneDigits, searchText })
  );
}

async function sumUpDyes(db: Db, clients: SQL): Promise<void> {
  const { brandText, shadeText, clientId } = dyeUses;
  const words = sql`coalesce(group_concat(distinct ${brandText}) || group_concat(distinct ${shadeText}), '')`;
  const dyeText = sql`${db.select({ words }).from(dyeUses).where(eq(clientId, clientIndex.id))}`;
  await db.update(clientIndex).set({ dyeText }).where(clients);
}

/** A reaction is never outlived by a later test. */
async function sumUpAlerts(db: Db, clients: SQL): Promise<void> {
  const has = (table: CardTable, field: string, value: string): SQL =>
    exists(
      db
        .select({ id: records.id })
        .from(records)
        .where(and(liveOnCard(clientIndex.id, table), sql`${records.data} ->> ${field} = ${value}`))
    );
  const [reaction, allergy] = [has('allergyTests', 'result', 'reaction'), has('cautions', 'kind', 'allergy')];
  await db
    .update(clientIndex)
    .set({ alert: sql`case when ${reaction} then 'reaction' when ${allergy} then 'allergy' end` })
    .where(clients);
}

export async function indexRows(
  db: Db,
  before: readonly NewRow[],
  after: readonly NewRow[],
  today: string
): Promise<void> {
  const clients = [...new Map(after.filter((row) => row.table === 'clients').map((row) => [row.id, row])).values()];
  const deleted = clients.filter((row) => row.deletedAt).map((row) => row.id);
  const live = clients.filter((row) => !row.deletedAt).map(toStored<'clients'>);
  if (deleted.length > 0) await db.delete(clientIndex).where(among(clientIndex.id, deleted));
  await indexNames(db, live);

  async function sumUp(tables: CardTable[], work: typeof sumUpVisits | typeof sumUpDyes): Promise<void> {
    const touched = new Set(live.map((client) => client.id));
    // A record can move to another card, which changes both.
    for (const { table, clientId } of [...before, ...after])
      if (clientId && tables.includes(table as CardTable)) touched.add(clientId);
    if (touched.size > 0) await work(db, among(clientIndex.id, [...touched]), today);
  }
  await sumUp(['visits'], sumUpVisits);
  await sumUp(['visits', 'strandTests'], sumUpDyes);
  await sumUp(['allergyTests', 'cautions'], sumUpAlerts);
}

/** An upcoming visit becomes the last one when its day comes, and upcoming again if the clock is put back. */
export async function moveIndexToDay(db: Db, today: string): Promise<void> {
  const due = or(lte(nextVisit, today), gt(lastVisit, today));
  if (await hasAny(db, clientIndex, due)) await sumUpVisits(db, due, today);
}

export async function sortIndexIn(db: Db, alphabet: string): Promise<void> {
  await writeDeviceValue(db, 'alphabet', alphabet);
  const clients = await db.select(storedColumns).from(records).where(liveIn('clients'));
  await indexNames(db, clients.map(toStored<'clients'>));
}
