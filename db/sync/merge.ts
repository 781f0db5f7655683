import { and, eq, isNull } from 'drizzle-orm';
import { beats } from '@/helpers/lastWriter';
import type { SyncRecord } from '@/schemas/api/sync';
import { columnsOf, contentOf, keyedBy, keyOf, rowsAt, type NewRow, type RecordRow } from '../rows';
import { among } from '../sqlLists';
import { records } from '../tables';
import { isLostTo, stampAfter } from '../versions';
import type { Change, Writer } from '../writer';
import { erasureOf, isErasure } from './erasures';
import { setPending } from './queue';

export function rowOf({ table, id, updatedAt, deletedAt, rev, replaces, data }: SyncRecord): NewRow {
  return { table, id, updatedAt, deletedAt, rev, replaces, pending: false, ...columnsOf(data) };
}

/** Profiles that were begun apart add up: choosing a language on a new tablet must not blank the name. */
function unitedProfile(winner: NewRow, loser: NewRow, { newId }: Writer): NewRow | undefined {
  if (winner.table !== 'profile' || winner.createdAt === loser.createdAt || !isLostTo(loser, winner)) return undefined;
  const [won, lost] = [contentOf(winner), contentOf(loser)];
  const united: typeof won = { ...lost, ...won, createdAt: lost.createdAt };
  const hasAllOfLoser = Object.keys(lost).every((field) => lost[field] === united[field]);
  const replaces = [...loser.replaces, ...winner.replaces, ...(hasAllOfLoser ? [loser.rev] : [])];
  return { ...winner, ...columnsOf(united), ...stampAfter({ ...winner, replaces }, newId()) };
}

/** A later delete that crossed an erasure must not bring the content back. */
function renewedErasure(winner: NewRow, loser: NewRow, writer: Writer): NewRow | undefined {
  if (!isErasure(loser) || !winner.deletedAt || isErasure(winner)) return undefined;
  const haveCrossed = (winner.pending || loser.pending) && !winner.replaces.includes(loser.rev);
  return haveCrossed ? erasureOf(writer, winner, [...loser.replaces, loser.rev]) : undefined;
}

/**
 * A client can be purged elsewhere while this device is adding to the card. The delete stands, but it gets the details
 * back, so that every device can say whose the recovered records are. An erased client gets none back.
 */
async function renamePurgedClients({ db, newId }: Writer, changes: Change[]): Promise<void> {
  const purged = changes.filter(
    ({ row, stored }) => row.table === 'clients' && !row.data && !isErasure(row) && stored?.data
  );
  if (purged.length === 0) return;
  const ids = purged.map(({ row }) => row.id);
  const unsent = await db
    .select({ table: records.table, id: records.id, clientId: records.clientId })
    .from(records)
    .where(and(among(records.clientId, ids), isNull(records.deletedAt), eq(records.pending, true)));
  const overwritten = new Set(changes.map(({ row }) => keyOf(row)));
  const inUse = new Set(unsent.filter((row) => !overwritten.has(keyOf(row))).map(({ clientId }) => clientId));
  for (const change of purged.filter(({ row }) => inUse.has(row.id))) {
    change.row = { ...change.row, ...columnsOf(contentOf(change.stored)), ...stampAfter(change.row, newId()) };
  }
}

/**
 * Meets other versions of some records with the book's. The later of each pair stays, and no work is lost. Those from a
 * backup are pending. Those that are not come from the server, and so also tell what it has.
 */
export async function merge(writer: Writer, incoming: readonly NewRow[]): Promise<void> {
  const found = await rowsAt(writer.db, incoming);
  const changes: Change[] = [];
  const losers: NewRow[] = [];
  const delivered: RecordRow[] = [];
  const ahead: RecordRow[] = [];

  for (const theirs of incoming) {
    const stored = found.get(keyOf(theirs));
    if (!stored) changes.push({ row: theirs });
    else if (stored.rev === theirs.rev) {
      if (!theirs.pending) delivered.push(stored);
    } else {
      const [winner, loser] = beats(theirs, stored) ? [theirs, stored] : [stored, theirs];
      const row = renewedErasure(winner, loser, writer) ?? unitedProfile(winner, loser, writer) ?? winner;
      if (row !== stored) changes.push({ row, stored });
      else if (!theirs.pending) ahead.push(stored);
      if (row !== theirs && isLostTo(theirs, row)) losers.push(theirs);
    }
  }

  await renamePurgedClients(writer, changes);
  await writer.put(changes);
  await writer.keepVersions(losers);
  if (delivered.some((row) => row.pending)) await setPending(writer, false, keyedBy(delivered));
  if (ahead.some((row) => !row.pending)) await setPending(writer, true, keyedBy(ahead));
}
