import { randomInt, randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { promoEnd, promoEntitlement } from '@/helpers/entitlements';
import type { Entitlement } from '@/schemas/api/entitlements';
import { ApiError } from '../apiError';
import type { Context } from '../context';
import type { Queries } from '../db/database';
import { entitlements, promoCodes } from '../db/tables';
import { sha256 } from '../sha256';
import { asHolder } from './asHolder';
import { addToInstall, heldBy, type Holder, toEntitlement } from './entitlementRows';

/** Without 0, O, 1, I and L, which are misread. */
const ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';
const LENGTH = 12;

export async function createPromoCode(db: Queries, terms: { days: number; expiresAt: Date | null }): Promise<string> {
  const code = Array.from({ length: LENGTH }, () => ALPHABET[randomInt(ALPHABET.length)]).join('');
  await db.insert(promoCodes).values({ ...terms, hash: sha256(code) });
  return code;
}

export function redeemPromoCode(context: Context, holder: Holder, code: string): Promise<Entitlement> {
  const reference = sha256(code);
  const now = context.now();

  return asHolder(context.db, holder, async (tx) => {
    const held = await heldBy(tx, holder);
    // The holder's own code again: the first reply was lost.
    const earlier = held.find((row) => row.issuer === 'promo' && row.reference === reference && row.expiresAt > now);
    if (earlier) return toEntitlement(earlier, now);

    const [promo] = await tx.select().from(promoCodes).where(eq(promoCodes.hash, reference)).for('update');
    if (!promo) throw new ApiError('promo_invalid');
    if (promo.redeemedAt) throw new ApiError('promo_used');
    if (promo.expiresAt && promo.expiresAt <= now) throw new ApiError('promo_expired');
    await tx.update(promoCodes).set({ redeemedAt: now }).where(eq(promoCodes.hash, reference));

    const id = randomUUID();
    const current = held.map((row) => toEntitlement(row, now));
    const expiresAt = promoEnd(current, promo.days, now);
    const granted = promoEntitlement(expiresAt, now);
    const { accountId } = holder;
    await tx
      .insert(entitlements)
      .values({ ...granted, id, issuer: 'promo', reference, accountId, expiresAt, checkedAt: now });
    await addToInstall(tx, id, holder);
    return granted;
  });
}
