import type { PushRequest } from '@/schemas/api/sync';
import type { Bearer } from '../accounts/tokens';
import { ApiError } from '../apiError';
import type { Context } from '../context';
import { transaction } from '../db/database';
import { dropErasedPhotos } from '../media/clientPhotos';
import { lockCounter } from './access';
import { cursorAt, positionOf } from './cursors';
import { heldRecords, heldVersions, storeChanges } from './recordRows';
import { judge, pushReplyText, readArrival } from './verdicts';

/** Gives the reply as JSON. Under the account's lock positions are committed in order, so no pull can step over one. */
export function push(
  { db, now, recordQuotaBytes }: Context,
  bearer: Bearer,
  { records, since }: PushRequest
): Promise<string> {
  const arrivals = records.map((record) => readArrival(record, Buffer.byteLength));
  const sound = arrivals.filter((arrival) => typeof arrival !== 'string');

  return transaction(db, async (tx) => {
    const member = await lockCounter(tx, bearer);
    const { accountId, syncCounter } = member;
    const pulledUpTo = since ? positionOf(member, since) : Infinity;
    if (pulledUpTo === undefined) throw new ApiError('stale_cursor');
    const room = { used: member.recordBytes, quota: recordQuotaBytes };
    const ruling = judge(arrivals, await heldVersions(tx, accountId, sound), pulledUpTo, room);
    const { verdicts, changes, winners } = ruling;
    if (changes.length > 0) await storeChanges(tx, member, ruling, now());
    if (changes.some(({ table, data }) => table === 'photos' && !data)) await dropErasedPhotos(tx, accountId);
    return pushReplyText(verdicts, winners.length > 0 ? await heldRecords(tx, accountId, winners) : [], {
      from: cursorAt(member, syncCounter),
      to: cursorAt(member, syncCounter + changes.length),
    });
  });
}
