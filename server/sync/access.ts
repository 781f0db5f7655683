import { eq } from 'drizzle-orm';
import { ApiError } from '../apiError';
import type { Bearer } from '../accounts/tokens';
import type { Context } from '../context';
import { accounts, entitlements, tokens } from '../db/tables';
import { holdsPro } from '../entitlements/purchases';
import type { Head } from './cursors';

/** A caller who may sync, and where their account's history ended when that was checked. */
export type Member = Bearer & Head;

export async function admit(context: Context, tokenHash: string): Promise<Member> {
  const { id: accountId, confirmed, syncEpoch, syncCounter } = accounts;
  const rows = await context.db
    .select({ account: { accountId, confirmed, syncEpoch, syncCounter }, entitlement: entitlements })
    .from(tokens)
    .innerJoin(accounts, eq(accountId, tokens.accountId))
    .leftJoin(entitlements, eq(entitlements.accountId, accountId))
    .where(eq(tokens.hash, tokenHash));
  const account = rows[0]?.account;
  if (!account) throw new ApiError('unauthorized');
  if (!account.confirmed) throw new ApiError('email_unconfirmed');

  const member = { ...account, tokenHash };
  const held = rows.flatMap(({ entitlement }) => entitlement ?? []);
  if (!(await holdsPro(context, member, held))) throw new ApiError('pro_required');
  return member;
}
