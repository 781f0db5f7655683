import { and, eq, ne, not, notBetween, type SQL } from 'drizzle-orm';
import { API_TIMEOUT_MS } from '@/constants/api';
import { daysAfter } from '@/helpers/calendarDay';
import { isPro } from '@/helpers/entitlements';
import type { Entitlement, StoreName, StoreReceipt } from '@/schemas/api/entitlements';
import { ApiError } from '../apiError';
import type { Context } from '../context';
import type { Queries } from '../db/database';
import { type EntitlementRow, entitlements } from '../db/tables';
import { answerOf, configured } from '../outsideService';
import { asHolder } from './asHolder';
import { addToInstall, heldBy, type Holder, toEntitlement } from './entitlementRows';

/** A store's answer serves for this long, however often the app is opened. */
const RECHECK_AFTER_MS = 60_000;
const PURCHASE_KEY = [entitlements.issuer, entitlements.reference];

type Purchase = typeof entitlements.$inferInsert;
type StoreAnswer = Pick<Purchase, 'issuer' | 'reference' | 'status' | 'checkedAt'> & Partial<Purchase>;

function isPurchase({ issuer, reference }: StoreAnswer): SQL | undefined {
  return and(eq(entitlements.issuer, issuer), eq(entitlements.reference, reference));
}

/** Notes a store's answer about a known purchase. A slow answer never overwrites one that was asked for later. */
async function noteAnswer(db: Queries, answer: StoreAnswer): Promise<void> {
  const asked = answer.checkedAt.getTime();
  // A stamp further ahead than a store may take to answer came from a wrong clock, and must not freeze the row.
  const newest = notBetween(
    entitlements.checkedAt,
    new Date(asked + 1),
    new Date(asked + API_TIMEOUT_MS.outsideService)
  );
  const open = and(not(entitlements.retired), newest);
  await db
    .update(entitlements)
    .set(answer)
    .where(and(isPurchase(answer), open));
}

/** Keeps a row even for a purchase never seen here, or its token could be presented later. Gives its account. */
async function retire(tx: Queries, replaced: Purchase): Promise<string | null | undefined> {
  const set = { retired: true, status: 'expired', autoRenew: false } as const;
  const [row] = await tx
    .insert(entitlements)
    .values({ ...replaced, ...set })
    .onConflictDoUpdate({ target: PURCHASE_KEY, set })
    .returning();
  return row?.accountId;
}

/** A purchase serves one account, the last to present its receipt, and each install that presented it. */
export async function verifyReceipt(
  context: Context,
  holder: Holder,
  { store, receipt }: StoreReceipt
): Promise<Entitlement> {
  const checkedAt = context.now();
  const asked = configured(context.stores[store]).verify(receipt, checkedAt);
  const { replaces, ...subscription } = await answerOf(asked, 'store_unavailable');
  const purchase = { ...subscription, issuer: store, checkedAt };

  await noteAnswer(context.db, purchase);
  if (purchase.status === 'expired') throw new ApiError('receipt_expired');

  return asHolder(context.db, holder, async (tx) => {
    const inherited = replaces ? await retire(tx, { ...purchase, reference: replaces }) : null;
    const [row] = await tx
      .insert(entitlements)
      .values({ ...purchase, accountId: holder.accountId ?? inherited })
      .onConflictDoUpdate({
        target: PURCHASE_KEY,
        set: { accountId: holder.accountId ?? entitlements.accountId },
        setWhere: ne(entitlements.status, 'expired'),
      })
      .returning();
    if (!row) throw new ApiError('receipt_expired');
    await addToInstall(tx, row.id, holder);
    return toEntitlement(row, checkedAt);
  });
}

async function recheck(context: Context, issuer: StoreName, { id, reference }: EntitlementRow): Promise<void> {
  const checkedAt = context.now();
  try {
    // The store's quota is shared by all subscribers, and a failing store leaves no answer to serve.
    await context.limits.rechecksPerPurchase.spend(id);
    const asked = configured(context.stores[issuer]).lookUp(reference, checkedAt);
    const { source, productId, status, expiresAt, autoRenew } = await answerOf(asked, 'store_unavailable');
    await noteAnswer(context.db, { issuer, reference, checkedAt, source, productId, status, expiresAt, autoRenew });
  } catch (err) {
    // Only the store's word ends a subscription. An outage or a wrong setting leaves it as it was.
    if (err instanceof ApiError && err.code === 'receipt_expired') {
      await noteAnswer(context.db, { issuer, reference, checkedAt, status: 'expired', autoRenew: false });
    } else {
      context.log.error({ err, store: issuer }, 'subscription not re-checked');
    }
  }
}

export async function checkEntitlements(context: Context, holder: Holder): Promise<Entitlement[]> {
  const now = context.now();
  const held = await heldBy(context.db, holder);
  const checks = held
    .filter(({ retired, checkedAt }) => !retired && Math.abs(now.getTime() - checkedAt.getTime()) >= RECHECK_AFTER_MS)
    .flatMap((row) => (row.issuer === 'promo' ? [] : recheck(context, row.issuer, row)));
  await Promise.all(checks);
  return (checks.length > 0 ? await heldBy(context.db, holder) : held).map((row) => toEntitlement(row, now));
}

/** Takes `held` at its word within a term and a day of the store's last answer. Past either, the store is asked. */
export async function holdsPro(context: Context, holder: Holder, held: EntitlementRow[]): Promise<boolean> {
  const now = context.now();
  const certain = held
    .filter(
      ({ issuer, expiresAt, checkedAt }) => expiresAt > now && (issuer === 'promo' || daysAfter(checkedAt, 1) > now)
    )
    .map((row) => toEntitlement(row, now));
  return isPro(certain) || isPro(await checkEntitlements(context, holder));
}
