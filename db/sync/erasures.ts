import { ERASURE_MARK } from '@/constants/sync';
import { columnsOf, type NewRow } from '../rows';
import { stampAfter } from '../versions';
import type { Writer } from '../writer';

/** A stub that the colorist asked for, unlike one that the purge left. */
export const isErasure = ({ data, replaces }: NewRow): boolean => !data && replaces.includes(ERASURE_MARK);

/** The stub that erases a version, and with it the revs in `alsoSeen`. */
export function erasureOf({ newId, now }: Writer, row: NewRow, alsoSeen: string[] = []): NewRow {
  const seen = new Set([...alsoSeen, ...row.replaces].filter((rev) => rev !== ERASURE_MARK));
  const stamp = stampAfter({ ...row, replaces: [...seen, ERASURE_MARK] }, newId(), now.getTime());
  return { ...row, ...columnsOf(null), ...stamp, deletedAt: now.toISOString() };
}
