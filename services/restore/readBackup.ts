import { z } from 'zod';
import { keyOf, type NewRow } from '@/db/rows';
import { rowOf } from '@/db/sync/merge';
import { inPages } from '@/helpers/inPages';
import { beats } from '@/helpers/lastWriter';
import { syncRecord, type Content } from '@/schemas/api/sync';
import { isReadable } from '@/schemas/records';
import { FORMAT } from '../export/jsonExport';
import { RestoreError } from './restoreError';

export interface Backup {
  exportedAt: string;
  rows: NewRow[];
  /** How many of its records break a rule, and are left out. */
  unreadable: number;
}

const header = z.looseObject({ format: z.literal(FORMAT.format), version: z.number() });

const envelope = z.compile(syncRecord);

/** Lists in the file that are no records. Pro comes only from the server. */
const NOT_RESTORED = ['entitlements', 'profilePhoto'];

function parse(bytes: Uint8Array): unknown {
  try {
    return JSON.parse(new TextDecoder('utf-8', { fatal: true }).decode(bytes));
  } catch {
    const start = new TextDecoder().decode(bytes.subarray(0, 100));
    throw new RestoreError(start === '' || start.includes(`"${FORMAT.format}"`) ? 'cutOff' : 'foreign');
  }
}

function toRow(table: string, entry: unknown): NewRow | undefined {
  const { id, updatedAt, deletedAt, rev, replaces, ...fields } = (entry ?? {}) as Content;
  const data = isReadable(table, fields) ? fields : null;
  const record = envelope.safeParse({ table, id, updatedAt, deletedAt, rev, replaces, data }).data;
  return record && Object.assign(rowOf(record), { pending: true });
}

/** The records of a JSON export, with the stamps that they had. Rejects with a `RestoreError`. */
export async function readBackup(bytes: Uint8Array, onProgress?: (share: number) => void): Promise<Backup> {
  const file = header.safeParse(parse(bytes)).data;
  if (!file) throw new RestoreError('foreign');
  if (file.version > FORMAT.version) throw new RestoreError('newer');
  const exportedAt = z.iso.datetime({ offset: true }).safeParse(file.exportedAt).data;
  if (!exportedAt || !Array.isArray(file.clients)) throw new RestoreError('cutOff');

  // A profile that was never saved has no stamp, and nothing to restore.
  const profile = z.looseObject({ rev: z.string() }).safeParse(file.profile).success ? [file.profile] : [];
  const entries = Object.entries({ ...file, profile }).flatMap(([table, list]) =>
    Array.isArray(list) && !NOT_RESTORED.includes(table) ? list.map((entry: unknown) => ({ table, entry })) : []
  );

  const rows = new Map<string, NewRow>();
  let unreadable = 0;
  function take({ table, entry }: (typeof entries)[number]): void {
    const row = toRow(table, entry);
    const twin = row && rows.get(keyOf(row));
    if (!row) unreadable += 1;
    else if (!twin || beats(row, twin)) rows.set(keyOf(row), row);
  }
  await inPages(entries, (page) => page.forEach(take), onProgress);
  return { exportedAt, rows: [...rows.values()], unreadable };
}
