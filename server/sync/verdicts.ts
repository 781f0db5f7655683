import { SYNC_LIMITS } from '@/constants/sync';
import { beats } from '@/helpers/lastWriter';
import { type PackedRecord, type PushReply, recordId, type Rejection, syncRecord, wireText } from '@/schemas/api/sync';
import { overflows, type Room, roomTakenBy } from './quota';

export type Key = Pick<PackedRecord, 'table' | 'id'>;
/** All that it takes to choose between two versions of a record. `bytes` is the size of its data. */
export type Version = Key & Pick<PackedRecord, 'updatedAt' | 'rev'> & { bytes: number };
export type HeldVersion = Version & { position: number };
export type Arrival = PackedRecord & Version & { clientId: string | null };

type Verdict =
  | { status: 'applied' | 'deferred' }
  | { status: 'superseded'; winner?: Key }
  | { status: 'rejected'; reason: Rejection };

export interface Ruling {
  /** One for each record of the push. */
  verdicts: Verdict[];
  /** What to store. No record is there twice. */
  changes: Arrival[];
  /** The records that the reply carries back. */
  winners: Key[];
  /** The room that the account's records take once the changes are stored. */
  used: number;
}

export function keyOf({ table, id }: Key): string {
  return `${table}:${id}`;
}

function textOf(data: object): string | undefined {
  try {
    return JSON.stringify(data);
  } catch {
    // JSON can be read at depths of nesting at which it cannot be written.
    return undefined;
  }
}

/** Checks the envelope alone. In the data's text a NUL or half an emoji is an escape, which any database can hold. */
export function readArrival(input: unknown, sizeOf: (text: string) => number): Arrival | Rejection {
  const record = syncRecord.safeParse(input).data;
  const data = record?.data && textOf(record.data);
  if (!record || data === undefined) return 'invalid';
  const bytes = sizeOf(data ?? '');
  if (bytes > SYNC_LIMITS.dataBytes) return 'too_large';
  const client = record.data?.clientId;
  return { ...record, data, bytes, clientId: client ? (recordId.safeParse(client).data ?? null) : null };
}

/** A rev that is already held changes nothing, whatever comes with it: a repeat neither erases nor restores data. */
export function judge(arrivals: (Arrival | Rejection)[], held: HeldVersion[], pulledUpTo: number, room: Room): Ruling {
  const latest = new Map<string, Version & Partial<HeldVersion>>(held.map((version) => [keyOf(version), version]));
  const changes = new Map<string, Arrival>();
  const overQuota = new Set<Arrival>();
  let { used } = room;
  for (const arrival of arrivals) {
    if (typeof arrival === 'string') continue;
    const key = keyOf(arrival);
    const rival = latest.get(key);
    if (rival && (rival.rev === arrival.rev || !beats(arrival, rival))) continue;
    if (rival && (rival.position ?? 0) > pulledUpTo && !arrival.replaces.includes(rival.rev)) continue;
    const growth = roomTakenBy(arrival) - roomTakenBy(rival);
    if (overflows({ used, quota: room.quota }, growth, !!arrival.deletedAt)) {
      overQuota.add(arrival);
      continue;
    }
    used += growth;
    latest.set(key, arrival);
    changes.set(key, arrival);
  }

  const winners: Key[] = [];
  let bytes = 0;
  const verdicts = arrivals.map((arrival): Verdict => {
    if (typeof arrival === 'string') return { status: 'rejected', reason: arrival };
    if (overQuota.has(arrival)) return { status: 'rejected', reason: 'over_quota' };
    const winner = latest.get(keyOf(arrival)) ?? arrival;
    if (winner.rev === arrival.rev) return { status: 'applied' };
    if (beats(arrival, winner)) return { status: 'deferred' };
    if (bytes > SYNC_LIMITS.pageBytes) return { status: 'superseded' };
    bytes += winner.bytes;
    winners.push(winner);
    return { status: 'superseded', winner };
  });
  return { verdicts, changes: [...changes.values()], winners, used };
}

export function pushReplyText(verdicts: Verdict[], winners: PackedRecord[], span: PushReply['span']): string {
  const texts = new Map(winners.map((winner) => [keyOf(winner), wireText(winner)]));
  const results = verdicts.map((verdict) =>
    verdict.status === 'superseded' && verdict.winner
      ? `{"status":"superseded","winner":${texts.get(keyOf(verdict.winner))}}`
      : JSON.stringify(verdict)
  );
  return `{"results":[${results.join()}],"span":${JSON.stringify(span)}}`;
}
