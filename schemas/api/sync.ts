import { z } from 'zod';
import { SYNC_LIMITS } from '@/constants/sync';
import { refusedAs } from './errors';

export type Content = Record<string, unknown>;

const moment = z.iso.datetime({ offset: true }).max(40);
const content = z.custom<Content>((value) => typeof value === 'object' && value !== null && !Array.isArray(value));

export const recordId = z.string().regex(/^[\w:-]{1,128}$/);

/** `data` is null only in a stub, which is what the purge leaves of a deleted record. */
export const syncRecord = z
  .object({
    table: z.string().regex(/^[A-Za-z]\w{0,39}$/),
    id: recordId,
    updatedAt: moment,
    deletedAt: moment.nullable().default(null),
    rev: z.guid(),
    replaces: z.array(z.guid()).max(SYNC_LIMITS.replaces).default([]),
    data: content.nullable().default(null),
  })
  .refine(({ data, deletedAt }) => data !== null || deletedAt !== null);
export type SyncRecord = z.infer<typeof syncRecord>;

/** A record as both databases hold it: its data is JSON text, which is sent on without being read. */
export type PackedRecord = Omit<SyncRecord, 'data'> & { data: string | null };

export function wireText({ table, id, updatedAt, deletedAt, rev, replaces, data }: PackedRecord): string {
  return `${JSON.stringify({ table, id, updatedAt, deletedAt, rev, replaces }).slice(0, -1)},"data":${data}}`;
}

/** The JSON of `{ ...rest, records }`. */
export function recordsText(records: PackedRecord[], rest?: object): string {
  return `${JSON.stringify({ ...rest, records: [] }).slice(0, -2)}${records.map(wireText).join()}]}`;
}

/** Each record is checked on its own, so that a bad one blocks nothing. */
export const pushRequest = z.object({
  records: z.array(z.unknown()).max(SYNC_LIMITS.pageRecords, refusedAs('too_large')),
  /** The device's cursor. With it, no version that was stored after it is overwritten unseen. */
  since: z.string().optional(),
});
export type PushRequest = z.infer<typeof pushRequest>;

/** A reason from a newer server reads as `invalid`. */
const rejection = z.string().pipe(z.enum(['invalid', 'too_large', 'over_quota']).catch('invalid'));
export type Rejection = z.infer<typeof rejection>;

const pushResult = z.discriminatedUnion('status', [
  z.object({ status: z.literal('applied') }),
  /** Winners are left out once they fill a page, and so is one that cannot be read. A pull brings those. */
  z.object({ status: z.literal('superseded'), winner: syncRecord.optional().catch(undefined) }),
  /** It would win, but over a version that the device has to pull first. */
  z.object({ status: z.literal('deferred') }),
  z.object({ status: z.literal('rejected'), reason: rejection }),
]);

export const pushReply = z.object({
  /** In the order of the records. */
  results: z.array(pushResult),
  /** The account's cursors before and after. A device at `from` may move to `to`, and is spared its own records. */
  span: z.object({ from: z.string(), to: z.string() }),
});
export type PushReply = z.infer<typeof pushReply>;

export interface PullRequest {
  since?: string;
  /** Seconds to wait for a change, when there is none to give. */
  wait?: number;
}

export const pullRequest: z.ZodType<PullRequest> = z.object({
  since: z.string().optional(),
  wait: z.coerce
    .number()
    .min(0)
    .transform((seconds) => Math.min(seconds, SYNC_LIMITS.waitSeconds))
    .optional(),
});

interface PulledRecords {
  records: SyncRecord[];
  /**
   * The JSON of each record whose envelope this app cannot read, as a newer server may send. The cursor has moved past
   * them, so they are to be set aside: failing the page would stop sync for good, and dropping them would lose them.
   */
  unreadable: string[];
}

function sortOut(sent: unknown[]): PulledRecords {
  const pulled: PulledRecords = { records: [], unreadable: [] };
  for (const input of sent) {
    const record = syncRecord.safeParse(input).data;
    if (record) pulled.records.push(record);
    else pulled.unreadable.push(JSON.stringify(input));
  }
  return pulled;
}

export const pullReply = z
  .object({
    records: z.array(z.unknown()),
    cursor: z.string(),
    more: z.boolean(),
    /** At most this many records follow. */
    remaining: z.number(),
  })
  .transform(({ records, ...page }) => ({ ...page, ...sortOut(records) }));
export type PullReply = z.infer<typeof pullReply>;
