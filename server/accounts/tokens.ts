import { randomBytes } from 'node:crypto';
import { and, eq, ne } from 'drizzle-orm';
import { z } from 'zod';
import type { Account, Session } from '@/schemas/api/accounts';
import { ApiError } from '../apiError';
import { type Database, type Queries, transaction } from '../db/database';
import { type AccountRow, tokens } from '../db/tables';
import { joinAccount } from '../entitlements/entitlementRows';
import { sha256 } from '../sha256';
import { describeAccount, lockAccount } from './accountRows';

/** A caller who has shown a good token. */
export interface Bearer {
  accountId: string;
  tokenHash: string;
}

type AccountWork<T> = (tx: Queries, account: AccountRow) => Promise<T>;

export async function findBearer(db: Queries, tokenHash: string): Promise<Bearer> {
  const [found] = await db.select({ accountId: tokens.accountId }).from(tokens).where(eq(tokens.hash, tokenHash));
  if (!found) throw new ApiError('unauthorized');
  return { ...found, tokenHash };
}

/** The account that a token was issued for. It proves nothing, but can be read once all rows are gone. */
export function accountNamedIn(token: string): string | undefined {
  return z.uuid().safeParse(/^([^.]+)\./.exec(token)?.[1]).data;
}

export async function openSession(tx: Queries, accountId: string, installHash?: string): Promise<Session> {
  const token = `${accountId}.${randomBytes(32).toString('base64url')}`;
  await tx.insert(tokens).values({ hash: sha256(token), accountId });
  if (installHash) await joinAccount(tx, installHash, accountId);
  return { token, userId: accountId };
}

export async function signOut(db: Queries, { tokenHash }: Bearer): Promise<void> {
  await db.delete(tokens).where(eq(tokens.hash, tokenHash));
}

export async function revokeTokens(tx: Queries, accountId: string, except?: Bearer): Promise<void> {
  await tx.delete(tokens).where(and(eq(tokens.accountId, accountId), except && ne(tokens.hash, except.tokenHash)));
}

/** Locks the bearer's account, and refuses a token that was revoked while its request was under way. */
export async function lockBearer(tx: Queries, { accountId, tokenHash }: Bearer): Promise<AccountRow> {
  const account = await lockAccount(tx, accountId);
  if (!account) throw new ApiError('unauthorized');
  await findBearer(tx, tokenHash);
  return account;
}

export function asBearer<T>(db: Database, bearer: Bearer, work: AccountWork<T>): Promise<T> {
  return transaction(db, async (tx) => work(tx, await lockBearer(tx, bearer)));
}

/** `asBearer`, answering with the account as the change left it. */
export function changeAccount(db: Database, bearer: Bearer, change: AccountWork<void>): Promise<Account> {
  return asBearer(db, bearer, async (tx, account) => {
    await change(tx, account);
    return describeAccount(tx, account.id);
  });
}
