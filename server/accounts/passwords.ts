import { hash, verify } from '@node-rs/argon2';
import type { Account, ChangePasswordRequest, EmailAndPassword, Session } from '@/schemas/api/accounts';
import { ApiError } from '../apiError';
import type { Context } from '../context';
import { type Queries, transaction } from '../db/database';
import type { AccountRow } from '../db/tables';
import { findByEmail, lockAccount, ownAccount, updateAccount } from './accountRows';
import { type Bearer, changeAccount, openSession, revokeTokens } from './tokens';

/** Takes as long without a stored password as with one. */
async function matches(stored: string | null | undefined, password: string): Promise<boolean> {
  return stored ? verify(stored, password) : hash(password).then(() => false);
}

export async function signIn(
  { db, limits }: Context,
  { email, password }: EmailAndPassword,
  installHash?: string
): Promise<Session> {
  const account = await findByEmail(db, email);
  return limits.wrongPasswordsPerAccount.guard(account?.id ?? email, async () => {
    if (!(await matches(account?.passwordHash, password)) || !account) throw new ApiError('wrong_credentials');
    return transaction(db, async (tx) => {
      const locked = await lockAccount(tx, account.id);
      if (locked?.passwordHash !== account.passwordHash) throw new ApiError('wrong_credentials');
      return openSession(tx, account.id, installHash);
    });
  });
}

export function checkPassword({ limits }: Context, account: AccountRow, password: string): Promise<void> {
  return limits.wrongPasswordsPerAccount.guard(account.id, async () => {
    if (!(await matches(account.passwordHash, password))) throw new ApiError('wrong_password');
  });
}

/** Shuts out whoever knew the old password, along with a change of address that they began. */
export async function replacePassword(
  tx: Queries,
  accountId: string,
  passwordHash: string,
  keep?: Bearer
): Promise<void> {
  await updateAccount(tx, accountId, { passwordHash, pendingEmail: null });
  await revokeTokens(tx, accountId, keep);
}

export async function changePassword(
  context: Context,
  bearer: Bearer,
  request: ChangePasswordRequest
): Promise<Account> {
  const account = await ownAccount(context.db, bearer.accountId);
  if (account.passwordHash) await checkPassword(context, account, request.currentPassword ?? '');
  const passwordHash = await hash(request.newPassword);
  return changeAccount(context.db, bearer, (tx) => replacePassword(tx, account.id, passwordHash, bearer));
}
