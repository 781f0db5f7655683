import { eq } from 'drizzle-orm';
import { PROVIDERS } from '@/constants/api';
import type { Account } from '@/schemas/api/accounts';
import { ApiError } from '../apiError';
import { isDuplicate, type Queries } from '../db/database';
import { type AccountRow, accounts, identities } from '../db/tables';

export async function findByEmail(db: Queries, email: string): Promise<AccountRow | undefined> {
  const [account] = await db.select().from(accounts).where(eq(accounts.email, email));
  return account;
}

/** The account behind a token, which may have been deleted since the token was checked. */
export async function ownAccount(db: Queries, id: string): Promise<AccountRow> {
  const [account] = await db.select().from(accounts).where(eq(accounts.id, id));
  if (!account) throw new ApiError('unauthorized');
  return account;
}

/** Whatever changes how an account is entered takes this lock first, and checks its facts again under it. */
export async function lockAccount(tx: Queries, id: string): Promise<AccountRow | undefined> {
  const [account] = await tx.select().from(accounts).where(eq(accounts.id, id)).for('no key update');
  return account;
}

export async function updateAccount(tx: Queries, id: string, changes: Partial<AccountRow>): Promise<void> {
  try {
    await tx.update(accounts).set(changes).where(eq(accounts.id, id));
  } catch (error) {
    throw isDuplicate(error) ? new ApiError('email_taken') : error;
  }
}

export async function describeAccount(db: Queries, userId: string): Promise<Account> {
  const { email, confirmed, pendingEmail, passwordHash } = await ownAccount(db, userId);
  const links = await db
    .select({ provider: identities.provider })
    .from(identities)
    .where(eq(identities.accountId, userId));
  const providers = PROVIDERS.filter((name) => links.some(({ provider }) => provider === name));
  return { userId, email, confirmed, pendingEmail, hasPassword: passwordHash !== null, providers };
}
