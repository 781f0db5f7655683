import { hash } from '@node-rs/argon2';
import type { CodePurpose, CodeSignInRequest, ResetPasswordRequest, Session } from '@/schemas/api/accounts';
import { ApiError } from '../apiError';
import type { Context } from '../context';
import { type Queries, transaction } from '../db/database';
import type { IdentityRow } from '../db/tables';
import { leaveAccount } from '../entitlements/entitlementRows';
import { findByEmail, lockAccount, updateAccount } from './accountRows';
import { removeLinks, revokeAtProviders } from './links';
import { checkCode, sendCode, spendCode } from './mailedCodes';
import { replacePassword } from './passwords';
import { openSession, revokeTokens } from './tokens';

/** Mails a code to someone who is not signed in, if the address has an account. */
export async function offerCode(
  context: Context,
  address: string,
  purpose: CodePurpose,
  language: string
): Promise<void> {
  const account = await findByEmail(context.db, address);
  if (account) await sendCode(context, { accountId: account.id, purpose, address }, language);
  else await context.limits.mailsPerAddress.spend(address);
}

/** Whoever signed up with this address never proved it theirs, so nothing that they set up lets them back in. */
async function handToAddressOwner(tx: Queries, accountId: string): Promise<IdentityRow[]> {
  await updateAccount(tx, accountId, { confirmed: true, passwordHash: null });
  await revokeTokens(tx, accountId);
  await leaveAccount(tx, accountId);
  return removeLinks(tx, accountId);
}

/** Works on the locked account of whoever read the code in its mailbox. The code is spent only if the work succeeds. */
export async function asAddressOwner<T>(
  context: Context,
  purpose: CodePurpose,
  { email, code: typed }: CodeSignInRequest,
  work: (tx: Queries, accountId: string) => Promise<T>
): Promise<T> {
  const accountId = (await findByEmail(context.db, email))?.id;
  if (!accountId) throw new ApiError('wrong_code');
  const code = await checkCode(context, { accountId, purpose, address: email }, typed);

  const { unlinked, result } = await transaction(context.db, async (tx) => {
    const account = await lockAccount(tx, accountId);
    if (account?.email !== email) throw new ApiError('wrong_code');
    await spendCode(tx, code);
    return {
      unlinked: account.confirmed ? [] : await handToAddressOwner(tx, accountId),
      result: await work(tx, accountId),
    };
  });
  await revokeAtProviders(context, unlinked);
  return result;
}

export function signInWithCode(context: Context, request: CodeSignInRequest, installHash?: string): Promise<Session> {
  return asAddressOwner(context, 'signIn', request, (tx, accountId) => openSession(tx, accountId, installHash));
}

export async function resetPassword(
  context: Context,
  request: ResetPasswordRequest,
  installHash?: string
): Promise<Session> {
  const session = await asAddressOwner(context, 'reset', request, async (tx, accountId) => {
    await replacePassword(tx, accountId, await hash(request.password));
    return openSession(tx, accountId, installHash);
  });
  await context.limits.wrongPasswordsPerAccount.forget(session.userId);
  return session;
}
