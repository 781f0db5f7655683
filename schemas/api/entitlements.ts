import { z } from 'zod';
import { API_LIMITS, STORES } from '@/constants/api';
import { refusedAs } from './errors';

/** Random, made once per install. A UUID fits. */
export const installSecret = z
  .string()
  .min(API_LIMITS.installSecret.min)
  .max(API_LIMITS.installSecret.max)
  .regex(/^[\w-]+$/);

export const promoCode = z
  .string()
  .normalize('NFKC')
  .overwrite((typed) => typed.replace(/[\s-]/g, ''))
  .toUpperCase()
  .min(API_LIMITS.promoCode.min, refusedAs('promo_invalid'))
  .max(API_LIMITS.promoCode.max, refusedAs('promo_invalid'))
  .regex(/^[A-Z\d]+$/, refusedAs('promo_invalid'));

export const redeemRequest = z.object({ code: promoCode });

export const storeReceipt = z.object({
  store: z.enum(STORES),
  /** StoreKit 2's signed transaction (JWS), or Google Play's purchase token. */
  receipt: z
    .string()
    .max(API_LIMITS.receipt, refusedAs('receipt_invalid'))
    .regex(/^[!-~]+$/, refusedAs('receipt_invalid')),
});
export type StoreReceipt = z.infer<typeof storeReceipt>;
export type StoreName = StoreReceipt['store'];

export const entitlement = z.object({
  source: z.enum(['store', 'promo', 'offer']),
  productId: z.string(),
  /** In grace, the end of the grace period. */
  expiresAt: z.iso.datetime().nullable(),
  status: z.enum(['active', 'grace', 'expired']),
  autoRenew: z.boolean(),
  /** When `status` was last established. It stands still while a store cannot be reached. */
  lastCheckedAt: z.iso.datetime(),
});
export type Entitlement = z.infer<typeof entitlement>;

export const entitlementsReply = z.object({ entitlements: z.array(entitlement) });
