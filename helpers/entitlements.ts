import { PROMO_PRODUCT_ID } from '@/constants/api';
import type { Entitlement } from '@/schemas/api/entitlements';
import { daysAfter } from './calendarDay';

export function isPro(entitlements: readonly Pick<Entitlement, 'status'>[]): boolean {
  return entitlements.some(({ status }) => status === 'active' || status === 'grace');
}

/** A code's days start when the promo time already held runs out, so a second code wastes none. */
export function promoEnd(held: readonly Entitlement[], days: number, now: Date): Date {
  const ends = held.map(({ source, expiresAt }) => (source === 'promo' && expiresAt ? Date.parse(expiresAt) : 0));
  return daysAfter(new Date(Math.max(now.getTime(), ...ends)), days);
}

export function promoEntitlement(expiresAt: Date, now: Date): Entitlement {
  return {
    source: 'promo',
    productId: PROMO_PRODUCT_ID,
    expiresAt: expiresAt.toISOString(),
    status: expiresAt > now ? 'active' : 'expired',
    autoRenew: false,
    lastCheckedAt: now.toISOString(),
  };
}
