import isEqual from 'fast-deep-equal';
import { EARLIER_VERSIONS, SYNC_LIMITS } from '@/constants/sync';
import { columnsOf, contentOf, keyOf, type NewRow } from './rows';

type Stamp = Pick<NewRow, 'updatedAt' | 'rev' | 'replaces' | 'pending'>;

/** The app writes these by itself, or never edits them, so no version holds work that another lacks. */
const UNVERSIONED = [EARLIER_VERSIONS, 'profilePhoto', 'photos'];

/**
 * The stamp of a record's next version. It moves forward even when the clock has gone back. The oldest revs are
 * forgotten, which at worst makes another device keep an earlier version that it did not need.
 */
export function stampAfter(stored: NewRow | undefined, rev: string, now = 0, wasSeen = true): Stamp {
  const replaces = stored ? [...stored.replaces, ...(wasSeen ? [stored.rev] : [])] : [];
  return {
    updatedAt: new Date(Math.max(now, stored ? Date.parse(stored.updatedAt) + 1 : 0)).toISOString(),
    rev,
    replaces: replaces.slice(-SYNC_LIMITS.replaces),
    pending: true,
  };
}

/** Whether a version holds work that would vanish under another whose writer never saw it. */
export function isLostTo(loser: NewRow, winner: NewRow): boolean {
  if (loser.deletedAt || UNVERSIONED.includes(loser.table) || winner.replaces.includes(loser.rev)) return false;
  const [lost, won] = [loser, winner].map((row) => ({ ...contentOf(row), createdAt: null }));
  return !!winner.deletedAt || !isEqual(lost, won);
}

/** All of it follows from the version, so devices that keep the same one make the same record. */
export function earlierVersionOf(row: NewRow): NewRow {
  const { table, id, updatedAt, rev } = row;
  return {
    table: EARLIER_VERSIONS,
    id: `${keyOf(row)}:${rev}`,
    updatedAt,
    deletedAt: null,
    rev,
    replaces: [],
    pending: true,
    ...columnsOf({ table, recordId: id, fields: contentOf(row) }),
  };
}
