import { z } from 'zod';
import { daysAfter } from '@/helpers/calendarDay';
import { entitlement, type Entitlement, type StoreName, type StoreReceipt } from '@/schemas/api/entitlements';
import { pack, unpack } from './packing';

const STAND_IN_PRODUCT_ID = 'tintkeep.pro.monthly';
const TERM_DAYS = 30;

const purchase = z.object({
  /** A later receipt with the same id is the same subscription: renewed, cancelled or lapsed. */
  id: z.string().regex(/^[ -~]{1,100}$/),
  expiresAt: z.iso.datetime(),
  status: entitlement.shape.status.default('active'),
  autoRenew: z.boolean().default(true),
  source: z.enum(['store', 'offer']).default('store'),
});
export type StandInPurchase = z.infer<typeof purchase>;

/** What a stand-in for `Billing` answers. Only the dev backends accept it. */
export function standInReceipt(bought: z.input<typeof purchase>, store: StoreName = 'apple'): StoreReceipt {
  return { store, receipt: pack(bought) };
}

export function readStandInReceipt(receipt: string): StandInPurchase | undefined {
  return unpack(purchase, receipt);
}

/** What a store would say by now: the subscription has renewed itself, or has run out. */
export function standingOf(
  { source, status, autoRenew, expiresAt }: StandInPurchase,
  now: Date
): Entitlement & { expiresAt: string } {
  let end = new Date(expiresAt);
  while (status === 'active' && autoRenew && end <= now) end = daysAfter(end, TERM_DAYS);
  return {
    source,
    productId: STAND_IN_PRODUCT_ID,
    expiresAt: end.toISOString(),
    status: end > now ? status : 'expired',
    autoRenew,
    lastCheckedAt: now.toISOString(),
  };
}
