import { strToU8 } from 'fflate';
import { PURGE_AFTER_DAYS } from '@/constants/limits';
import { EARLIER_VERSIONS, SYNC_LIMITS } from '@/constants/sync';
import { daysAfter } from '@/helpers/calendarDay';
import { isPro } from '@/helpers/entitlements';
import * as wire from '@/schemas/api/sync';
import { cursorAt, positionOf, pullReplyText } from '@/server/sync/cursors';
import { roomTakenBy } from '@/server/sync/quota';
import { judge, keyOf, pushReplyText, readArrival } from '@/server/sync/verdicts';
import { type Call, checked, refuse, signedIn } from './call';
import { getEntitlements } from './entitlements';
import { type MemoryAccount, type MemoryBook, type MemoryRecord, randomText } from './state';

const sizeOf = (text: string): number => strToU8(text).length;
const newEpoch = (): string => randomText(16, 36);

export function bookOf(call: Call): MemoryBook {
  const account = signedIn(call);
  if (!account.confirmed) refuse('email_unconfirmed');
  if (!isPro(getEntitlements(call))) refuse('pro_required');
  return (account.book ??= { syncEpoch: newEpoch(), syncCounter: 0, records: [] });
}

function dropErasedPhotos({ records, photos = {} }: MemoryBook): void {
  for (const { table, id, data } of records) if (table === 'photos' && !data) delete photos[id];
}

export function push(call: Call, packed: wire.PackedRecord[], since?: string): wire.PushReply {
  const book = bookOf(call);
  const body = wire.recordsText(packed);
  if (sizeOf(body) > SYNC_LIMITS.pushBytes) refuse('too_large');
  const arrivals = checked(wire.pushRequest, JSON.parse(body)).records.map((record) => readArrival(record, sizeOf));
  const pulledUpTo = since ? (positionOf(book, since) ?? refuse('stale_cursor')) : Infinity;
  const used = book.records.reduce((sum, record) => sum + roomTakenBy(record), 0);
  const room = { used, quota: call.recordQuotaBytes };
  const { verdicts, changes, winners } = judge(arrivals, book.records, pulledUpTo, room);

  const from = cursorAt(book, book.syncCounter);
  const [changed, won] = [new Set(changes.map(keyOf)), new Set(winners.map(keyOf))];
  book.records = [
    ...book.records.filter((record) => !changed.has(keyOf(record))),
    ...changes.map((change) => ({ ...change, position: ++book.syncCounter, receivedAt: call.now.getTime() })),
  ];
  dropErasedPhotos(book);
  const sentBack = book.records.filter((record) => won.has(keyOf(record)));
  const span = { from, to: cursorAt(book, book.syncCounter) };
  return wire.pushReply.parse(JSON.parse(pushReplyText(verdicts, sentBack, span)));
}

export function readPage(call: Call, since: string | undefined): wire.PullReply {
  const book = bookOf(call);
  const after = positionOf(book, since) ?? refuse('stale_cursor');
  let bytes = 0;
  const page = book.records
    .filter(({ position }) => position > after)
    .slice(0, SYNC_LIMITS.pageRecords)
    .filter((record) => (bytes += record.bytes) - record.bytes <= SYNC_LIMITS.pageBytes);
  return wire.pullReply.parse(JSON.parse(pullReplyText(book, page)));
}

export function purge({ book }: MemoryAccount, now: Date): void {
  const records = book?.records ?? [];
  const old = records.filter(({ receivedAt }) => daysAfter(new Date(receivedAt), PURGE_AFTER_DAYS) <= now);
  const erase = (record: MemoryRecord): unknown =>
    Object.assign(record, { data: null, bytes: 0, clientId: null, deletedAt: record.deletedAt ?? record.updatedAt });

  const inUse = new Set(records.map(({ deletedAt, clientId }) => (deletedAt ? null : clientId)));
  old.filter(({ table, id, deletedAt }) => deletedAt && !(table === 'clients' && inUse.has(id))).forEach(erase);
  const stubs = new Set(records.filter(({ data }) => data === null).map(keyOf));
  old.filter(({ table, id }) => table === EARLIER_VERSIONS && stubs.has(id.replace(/:[^:]+$/, ''))).forEach(erase);
  if (book) dropErasedPhotos(book);
}

export function renewEpoch({ book }: MemoryAccount): void {
  if (book) book.syncEpoch = newEpoch();
}
