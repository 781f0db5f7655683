import type { PullRequest } from '@/schemas/api/sync';
import type { Bearer } from '../accounts/tokens';
import { ApiError } from '../apiError';
import type { Context } from '../context';
import { admit } from './access';
import { positionOf, pullReplyText } from './cursors';
import { readPage } from './recordRows';

/** Gives the reply as JSON, or nothing once the caller is `gone`. */
export async function pull(
  context: Context,
  { accountId, tokenHash }: Bearer,
  { since, wait = 0 }: PullRequest,
  gone: AbortSignal
): Promise<string | undefined> {
  // The watch starts before the first look, or a change between the two would wake nobody.
  const watch = context.waiting.watch(accountId, wait, gone);
  try {
    while (!gone.aborted) {
      // Asked at each look: during a wait the token may be revoked, or Pro may end.
      const head = await admit(context, tokenHash);
      const position = positionOf(head, since);
      if (position === undefined) throw new ApiError('stale_cursor');
      if (position < head.syncCounter) {
        return pullReplyText(head, await readPage(context.db, accountId, position, head.syncCounter));
      }
      if (!(await watch.next())) return pullReplyText(head, []);
    }
  } finally {
    watch.end();
  }
}
