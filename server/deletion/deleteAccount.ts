import { eq } from 'drizzle-orm';
import type { CodeSignInRequest } from '@/schemas/api/accounts';
import { asAddressOwner } from '../accounts/codeSignIn';
import { type Link, removeLinks, revokeAtProviders } from '../accounts/links';
import { asBearer, type Bearer } from '../accounts/tokens';
import type { Context } from '../context';
import type { Queries } from '../db/database';
import { accounts } from '../db/tables';

/** The account's other rows follow by their foreign keys. */
async function erase(tx: Queries, accountId: string): Promise<Link[]> {
  const links = await removeLinks(tx, accountId);
  await tx.delete(accounts).where(eq(accounts.id, accountId));
  return links;
}

export async function deleteOwnAccount(context: Context, bearer: Bearer): Promise<void> {
  await revokeAtProviders(context, await asBearer(context.db, bearer, (tx, { id }) => erase(tx, id)));
}

export async function deleteAccountByCode(context: Context, request: CodeSignInRequest): Promise<void> {
  await revokeAtProviders(context, await asAddressOwner(context, 'delete', request, erase));
}
