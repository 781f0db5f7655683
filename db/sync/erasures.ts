import { ERASURE_MARK } from '@/constants/sync';
import { beats } from '@/helpers/lastWriter';
import type { SyncRecord } from '@/schemas/api/sync';
import { columnsOf, keyOf, rowsAt, type NewRow } from '../rows';
import { stampAfter } from '../versions';
import type { Change, Writer } from '../writer';
import { rowOf } from './merge';

/** A stub that the colorist asked for, unlike one that the purge left. */
const isErasure = ({ data, replaces }: NewRow): boolean => !data && replaces.includes(ERASURE_MARK);

/** The stub that erases a version, and with it the revs in `alsoSeen`. */
export function erasureOf({ newId, now }: Writer, row: NewRow, alsoSeen: string[] = []): NewRow {
  const seen = new Set([...alsoSeen, ...row.replaces].filter((rev) => rev !== ERASURE_MARK));
  const stamp = stampAfter({ ...row, replaces: [...seen, ERASURE_MARK] }, newId(), now.getTime());
  return { ...row, ...columnsOf(null), ...stamp, deletedAt: now.toISOString() };
}

/**
 * Goes before the merge, which would undo an erasure in two ways: it gives a purged client their details back if the card
 * has unsent records, and it lets a later delete win with all its content.
 */
export async function upholdErasures(writer: Writer, incoming: readonly SyncRecord[]): Promise<void> {
  const deletes = incoming.filter(({ deletedAt }) => deletedAt).map(rowOf);
  const found = await rowsAt(writer.db, deletes);
  const changes = deletes.flatMap((theirs): Change | [] => {
    const stored = found.get(keyOf(theirs));
    if (!stored || stored.rev === theirs.rev) return [];
    const [winner, loser] = beats(theirs, stored) ? [theirs, stored] : [stored, theirs];
    if (isErasure(winner)) return winner === theirs ? { stored, row: theirs } : [];
    const haveCrossed = stored.pending && !winner.replaces.includes(loser.rev);
    if (!isErasure(loser) || !winner.deletedAt || !haveCrossed) return [];
    return { stored, row: erasureOf(writer, winner, [...loser.replaces, loser.rev]) };
  });
  if (changes.length > 0) await writer.put(changes);
}
