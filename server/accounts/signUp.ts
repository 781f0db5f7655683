import { hash } from '@node-rs/argon2';
import type { EmailAndPassword, Session } from '@/schemas/api/accounts';
import { ApiError } from '../apiError';
import type { Context } from '../context';
import { transaction } from '../db/database';
import { accounts } from '../db/tables';
import { drawCode, sendCode } from './mailedCodes';
import { openSession } from './tokens';

export async function signUp(
  context: Context,
  { email, password }: EmailAndPassword,
  language: string,
  installHash?: string
): Promise<Session> {
  // The two hashes are most of a sign-up's time, so they run side by side.
  const [passwordHash, code] = await Promise.all([hash(password), drawCode()]);
  const session = await transaction(context.db, async (tx) => {
    const [account] = await tx
      .insert(accounts)
      .values({ email, passwordHash, confirmed: false })
      .onConflictDoNothing()
      .returning();
    if (!account) throw new ApiError('email_taken');
    return openSession(tx, account.id, installHash);
  });

  // The account stands without the mail, and its holder can ask for the code again.
  await sendCode(context, { accountId: session.userId, purpose: 'confirm', address: email }, language, code).catch(
    (err: unknown) => context.log.error({ err }, 'confirmation code not sent')
  );
  return session;
}
