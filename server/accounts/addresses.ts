import { type Account, addressToConfirm, type EmailAndPassword } from '@/schemas/api/accounts';
import { ApiError } from '../apiError';
import type { Context } from '../context';
import { findByEmail, ownAccount, updateAccount } from './accountRows';
import { checkCode, type CodeSlot, mailCode, saveCode, sendCode, spendCode } from './mailedCodes';
import { checkPassword } from './passwords';
import { type Bearer, changeAccount } from './tokens';

async function confirmationSlot({ db }: Context, { accountId }: Bearer): Promise<CodeSlot> {
  const address = addressToConfirm(await ownAccount(db, accountId));
  if (!address) throw new ApiError('nothing_to_confirm');
  return { accountId, purpose: 'confirm', address };
}

export async function resendConfirmation(context: Context, bearer: Bearer, language: string): Promise<void> {
  await sendCode(context, await confirmationSlot(context, bearer), language);
}

export async function confirmEmail(context: Context, bearer: Bearer, typed: string): Promise<Account> {
  const code = await checkCode(context, await confirmationSlot(context, bearer), typed);
  return changeAccount(context.db, bearer, async (tx, account) => {
    if (addressToConfirm(account) !== code.address) throw new ApiError('wrong_code');
    await spendCode(tx, code);
    await updateAccount(tx, account.id, { email: code.address, confirmed: true, pendingEmail: null });
  });
}

export function cancelEmailChange({ db }: Context, bearer: Bearer): Promise<Account> {
  return changeAccount(db, bearer, (tx, { id }) => updateAccount(tx, id, { pendingEmail: null }));
}

export async function changeEmail(
  context: Context,
  bearer: Bearer,
  { email, password }: EmailAndPassword,
  language: string
): Promise<Account> {
  const account = await ownAccount(context.db, bearer.accountId);
  if (!account.passwordHash) throw new ApiError('password_required');
  await checkPassword(context, account, password);

  const owner = await findByEmail(context.db, email);
  if (owner && owner.id !== account.id) throw new ApiError('email_taken');
  if (owner?.confirmed) return cancelEmailChange(context, bearer);

  const code = await mailCode(context, { accountId: account.id, purpose: 'confirm', address: email }, language);
  return changeAccount(context.db, bearer, async (tx, { confirmed }) => {
    // An unconfirmed address may be a stranger's, so it stops receiving the account's codes at once.
    await updateAccount(tx, account.id, confirmed ? { pendingEmail: email } : { email });
    await saveCode(tx, code);
  });
}
