import { eq } from 'drizzle-orm';
import type { CodeSignInRequest } from '@/schemas/api/accounts';
import { asAddressOwner } from '../accounts/codeSignIn';
import { type Link, removeLinks, revokeAtProviders } from '../accounts/links';
import { accountNamedIn, asBearer, findBearer } from '../accounts/tokens';
import { ApiError } from '../apiError';
import type { Context } from '../context';
import type { Queries } from '../db/database';
import { accounts } from '../db/tables';
import { sha256 } from '../sha256';

/** The account's other rows follow by their foreign keys. */
async function erase(tx: Queries, accountId: string): Promise<Link[]> {
  const links = await removeLinks(tx, accountId);
  await tx.delete(accounts).where(eq(accounts.id, accountId));
  return links;
}

/** A caller who missed the answer can ask again, and is told a deleted account from a token that was merely revoked. */
export async function deleteOwnAccount(context: Context, token: string): Promise<void> {
  const { db } = context;
  try {
    const bearer = await findBearer(db, sha256(token));
    await revokeAtProviders(context, await asBearer(db, bearer, (tx, { id }) => erase(tx, id)));
  } catch (error) {
    const namedId = accountNamedIn(token);
    const isGone = error instanceof ApiError && namedId && !(await db.$count(accounts, eq(accounts.id, namedId)));
    throw isGone ? new ApiError('account_deleted') : error;
  }
}

export async function deleteAccountByCode(context: Context, request: CodeSignInRequest): Promise<void> {
  await revokeAtProviders(context, await asAddressOwner(context, 'delete', request, erase));
}
