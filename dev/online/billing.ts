import { randomUUID } from 'expo-crypto';
import { daysAfter } from '@/helpers/calendarDay';
import type { StoreReceipt } from '@/schemas/api/entitlements';
import type { Billing } from '@/services/ports/billing';
import { standingOf, standInReceipt, type StandInPurchase } from '../backend/standInStore';
import { choose } from '../choose';
import { now, useSwitches } from '../switches';

const inDays = (days: number): string => daysAfter(now(), days).toISOString();

function receipts(): StoreReceipt[] {
  const { purchase } = useSwitches.getState();
  return purchase ? [standInReceipt(purchase)] : [];
}

/** Makes the store's subscription a fresh monthly one, but for the given changes. */
export function setSubscription(change: Partial<StandInPurchase>): StoreReceipt {
  const id = useSwitches.getState().purchase?.id ?? randomUUID();
  const purchase: StandInPurchase = {
    id,
    source: 'store',
    status: 'active',
    autoRenew: true,
    expiresAt: inDays(30),
    ...change,
  };
  useSwitches.setState({ purchase });
  return standInReceipt(purchase);
}

export const subscriptionStates = (): Record<string, Partial<StandInPurchase>> => ({
  Renewing: {},
  'Ends in 5 days': { autoRenew: false, expiresAt: inDays(5) },
  'In grace': { status: 'grace', expiresAt: inDays(6) },
  Expired: { status: 'expired', autoRenew: false, expiresAt: inDays(-1) },
});

async function sell(
  title: string,
  options: Record<string, Partial<StandInPurchase>>
): Promise<StoreReceipt | undefined> {
  const change = await choose(title, options);
  return change && setSubscription(change);
}

export const billing: Billing = {
  getStatus: async () => ({ plan: { price: '$4.99', period: 'month' }, receipts: receipts() }),
  purchase: () => sell('Stand-in store', { 'Pay $4.99': {} }),
  redeemOfferCode: () => sell('Stand-in store', { 'Redeem a free month': { source: 'offer' } }),
  restore: async () => receipts(),
  openManage() {
    const { purchase } = useSwitches.getState();
    if (!purchase) return sell('Stand-in store: no subscriptions', {});
    const { expiresAt, status } = standingOf(purchase, now());
    return sell('Stand-in store', {
      'Cancel the subscription': { expiresAt, status, autoRenew: false },
      'Keep renewing': {},
    });
  },
};
