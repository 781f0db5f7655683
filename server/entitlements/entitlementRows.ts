import { and, desc, eq, exists, inArray, isNull, type SQL } from 'drizzle-orm';
import { promoEntitlement } from '@/helpers/entitlements';
import type { Entitlement } from '@/schemas/api/entitlements';
import type { Queries } from '../db/database';
import { entitlementInstalls, type EntitlementRow, entitlements } from '../db/tables';

/** Signed in, a caller holds the account's entitlements. Signed out, those that were obtained on its install. */
export type Holder =
  { accountId: string; tokenHash: string; installHash?: string } | { accountId?: undefined; installHash: string };

function onInstall(db: Queries, installHash: string): SQL {
  const { entitlementId: id, installHash: install } = entitlementInstalls;
  return inArray(entitlements.id, db.select({ id }).from(entitlementInstalls).where(eq(install, installHash)));
}

export function heldBy(db: Queries, holder: Holder): Promise<EntitlementRow[]> {
  const held =
    holder.accountId === undefined ? onInstall(db, holder.installHash) : eq(entitlements.accountId, holder.accountId);
  return db.select().from(entitlements).where(held).orderBy(desc(entitlements.expiresAt));
}

export async function addToInstall(tx: Queries, entitlementId: string, { installHash }: Holder): Promise<void> {
  if (installHash) await tx.insert(entitlementInstalls).values({ entitlementId, installHash }).onConflictDoNothing();
}

/** Gives an account the install's entitlements that no account has yet. */
export async function joinAccount(tx: Queries, installHash: string, accountId: string): Promise<void> {
  await tx
    .update(entitlements)
    .set({ accountId })
    .where(and(isNull(entitlements.accountId), onInstall(tx, installHash)));
}

/** Leaves an account's entitlements to the installs that obtained them. One that no install holds stays. */
export async function leaveAccount(tx: Queries, accountId: string): Promise<void> {
  const installs = tx.select().from(entitlementInstalls).where(eq(entitlementInstalls.entitlementId, entitlements.id));
  await tx
    .update(entitlements)
    .set({ accountId: null })
    .where(and(eq(entitlements.accountId, accountId), exists(installs)));
}

export function toEntitlement(row: EntitlementRow, now: Date): Entitlement {
  const { issuer, source, productId, status, autoRenew, expiresAt, checkedAt } = row;
  if (issuer === 'promo') return promoEntitlement(expiresAt, now);
  return {
    source,
    productId,
    status,
    autoRenew,
    expiresAt: expiresAt.toISOString(),
    lastCheckedAt: checkedAt.toISOString(),
  };
}
