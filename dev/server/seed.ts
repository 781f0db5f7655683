import { hash } from '@node-rs/argon2';
import { openSession } from '@/server/accounts/tokens';
import type { Context } from '@/server/context';
import { accounts, promoCodes } from '@/server/db/tables';
import { redeemPromoCode } from '@/server/entitlements/promoCodes';
import { sha256 } from '@/server/sha256';
import { SEEDED_PROMOS, TEST_LOGINS, TEST_PASSWORD, TEST_PROMO_CODES } from '../backend/seeds';

/** Adds the test logins and promo codes to a database that has never had them. */
export async function seed(context: Context): Promise<void> {
  const { db } = context;
  const promos = SEEDED_PROMOS.map(({ code, days, expiresAt }) => ({
    hash: sha256(code),
    days,
    expiresAt: expiresAt === null ? null : new Date(expiresAt),
  }));
  const added = await db.insert(promoCodes).values(promos).onConflictDoNothing();
  if (!added.rowCount) return;

  const passwordHash = await hash(TEST_PASSWORD);
  const logins = Object.values(TEST_LOGINS).map(({ email }) => ({ email, passwordHash, confirmed: true }));
  const made = await db.insert(accounts).values(logins).onConflictDoNothing().returning();

  const pro = made.find(({ email }) => email === TEST_LOGINS.pro.email);
  if (!pro) return;
  const { token } = await openSession(db, pro.id);
  await redeemPromoCode(context, { accountId: pro.id, tokenHash: sha256(token) }, TEST_PROMO_CODES.used);
}
