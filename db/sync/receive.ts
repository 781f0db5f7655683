import { beats } from '@/helpers/lastWriter';
import { syncRecord, type SyncRecord } from '@/schemas/api/sync';
import { isReadable } from '@/schemas/records';
import { hasAny, keyedBy, keyOf, rowsAt } from '../rows';
import { putAll } from '../sqlLists';
import { unreadable } from '../tables';
import { isLostTo } from '../versions';
import type { Writer } from '../writer';
import { merge, rowOf } from './merge';
import { setPending } from './queue';

const canRead = ({ table, data }: SyncRecord): boolean => !data || isReadable(table, data);

/** The book goes on showing its own version. If that has lost, other devices get it as an earlier version. */
async function setAside(writer: Writer, incoming: SyncRecord[]): Promise<void> {
  const entries = incoming.map((record) => ({ table: record.table, id: record.id, record }));
  await putAll(writer.db, unreadable, [unreadable.table, unreadable.id], entries);
  const found = await rowsAt(writer.db, incoming);
  for (const theirs of incoming) {
    const stored = found.get(keyOf(theirs));
    if (!stored) continue;
    const isAhead = beats(stored, theirs);
    await setPending(writer, isAhead, keyedBy([stored]));
    if (!isAhead && isLostTo(stored, rowOf(theirs))) await writer.keepVersions([stored]);
  }
}

/** Takes in records from the server. One that this release cannot read is set aside, and holds up no other. */
export async function receive(writer: Writer, incoming: readonly SyncRecord[]): Promise<void> {
  if (incoming.length === 0) return;
  const readable: SyncRecord[] = [];
  const others: SyncRecord[] = [];
  for (const record of incoming) {
    if (canRead(record)) readable.push(record);
    else if (record.deletedAt) readable.push({ ...record, data: null });
    else others.push(record);
  }
  if (await hasAny(writer.db, unreadable)) await writer.db.delete(unreadable).where(keyedBy(readable, unreadable));
  await merge(writer, readable.map(rowOf));
  await setAside(writer, others);
  writer.topics.add('sync');
}

/** For JSON of which not even the envelope can be read. It starts with the record's names, which tell it from others. */
export function setAsideWhole(writer: Writer, texts: readonly string[]): Promise<void> {
  const entries = texts.map((text) => ({ table: '', id: text.slice(0, 300), record: JSON.parse(text) }));
  return putAll(writer.db, unreadable, [unreadable.table, unreadable.id], entries);
}

/** Takes in what was set aside by a release that could not read it. */
export async function retryUnreadable(writer: Writer): Promise<void> {
  for (const entry of await writer.db.select().from(unreadable)) {
    const record = syncRecord.safeParse(entry.record).data;
    if (!record || !canRead(record)) continue;
    await writer.db.delete(unreadable).where(keyedBy([entry], unreadable));
    await receive(writer, [record]);
  }
}
