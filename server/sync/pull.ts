import type { PullRequest } from '@/schemas/api/sync';
import { ApiError } from '../apiError';
import type { Context } from '../context';
import type { Admit, Member } from './access';
import { positionOf, pullReplyText } from './cursors';
import { readPage } from './recordRows';
import type { Watch } from './waitingRoom';

/** Gives the reply as JSON, or nothing once the caller is `gone`. */
export async function pull(
  { db, waiting }: Context,
  caller: Member,
  admit: Admit,
  { since, wait = 0 }: PullRequest,
  gone: AbortSignal
): Promise<string | undefined> {
  let watch: Watch | undefined;
  try {
    while (!gone.aborted) {
      // Asked again at each later look: during a wait the token may be revoked, or Pro may end.
      const member: Member = watch ? await admit(caller.tokenHash) : caller;
      const { accountId, syncCounter } = member;
      const position = positionOf(member, since);
      if (position === undefined) throw new ApiError('stale_cursor');
      if (position < syncCounter) return pullReplyText(member, await readPage(db, accountId, position, syncCounter));

      // A new watch is followed by another look, since a change just before it woke nobody.
      if (wait > 0 && !watch) watch = waiting.watch(accountId, wait, gone);
      else if (!(await watch?.next())) return pullReplyText(member, []);
    }
  } finally {
    watch?.end();
  }
}
