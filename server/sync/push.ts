import { asBearer, type Bearer } from '../accounts/tokens';
import type { Context } from '../context';
import { cursorAt } from './cursors';
import { heldRecords, heldVersions, storeChanges } from './recordRows';
import { judge, pushReplyText, readArrival } from './verdicts';

/** Gives the reply as JSON. Under the account's lock positions are committed in order, so no pull can step over one. */
export function push({ db, now }: Context, bearer: Bearer, records: unknown[]): Promise<string> {
  const arrivals = records.map((record) => readArrival(record, Buffer.byteLength));
  const sound = arrivals.filter((arrival) => typeof arrival !== 'string');

  return asBearer(db, bearer, async (tx, account) => {
    const { verdicts, changes, winners } = judge(arrivals, await heldVersions(tx, account.id, sound));
    if (changes.length > 0) await storeChanges(tx, account, changes, now());
    return pushReplyText(verdicts, winners.length > 0 ? await heldRecords(tx, account.id, winners) : [], {
      from: cursorAt(account, account.syncCounter),
      to: cursorAt(account, account.syncCounter + changes.length),
    });
  });
}
