import { promoEnd, promoEntitlement } from '@/helpers/entitlements';
import { type Entitlement, promoCode, storeReceipt, type StoreReceipt } from '@/schemas/api/entitlements';
import { type Call, checked, refuse, signedIn } from './call';
import { readStandInReceipt, standingOf } from './standInStore';
import type { Holding } from './state';

export function holdings({ state }: Call): Holding[] {
  return [...state.promos, ...state.purchases];
}

function holderOf(call: Call): { holds: (holding: Holding) => boolean; take: (holding: Holding) => void } {
  const accountId = call.token ? signedIn(call).id : null;
  return {
    holds: (holding) => (accountId ? holding.accountId === accountId : holding.installs.includes(call.installSecret)),
    take(holding) {
      holding.accountId = accountId ?? holding.accountId;
      holding.installs = [...new Set([...holding.installs, call.installSecret])];
    },
  };
}

export function getEntitlements(call: Call): Entitlement[] {
  const { state, now } = call;
  const { holds } = holderOf(call);
  return [
    ...state.promos.filter(holds).map(({ endsAt }) => promoEntitlement(new Date(endsAt ?? 0), now)),
    ...state.purchases.filter(holds).map(({ latest }) => standingOf(latest, now)),
  ].sort((a, b) => Date.parse(b.expiresAt ?? '') - Date.parse(a.expiresAt ?? ''));
}

export function redeemPromoCode(call: Call, typed: string): Entitlement {
  const { state, now } = call;
  const { holds, take } = holderOf(call);
  const code = checked(promoCode, typed);
  const promo = state.promos.find((known) => known.code === code) ?? refuse('promo_invalid');
  if (promo.endsAt === null) {
    if (promo.expiresAt !== null && promo.expiresAt <= now.getTime()) refuse('promo_expired');
    promo.endsAt = promoEnd(getEntitlements(call), promo.days, now).getTime();
    take(promo);
  }
  if (!holds(promo) || promo.endsAt <= now.getTime()) refuse('promo_used');
  return promoEntitlement(new Date(promo.endsAt), now);
}

export function verifyReceipt(call: Call, presented: StoreReceipt): Entitlement {
  const { state, now } = call;
  const { take } = holderOf(call);
  const { store, receipt } = checked(storeReceipt, presented);
  const latest = readStandInReceipt(receipt) ?? refuse('receipt_invalid');

  const key = `${store} ${latest.id}`;
  const purchase = {
    key,
    accountId: null,
    installs: [],
    ...state.purchases.find((known) => known.key === key),
    latest,
  };
  state.purchases = [...state.purchases.filter((other) => other.key !== key), purchase];

  const standing = standingOf(latest, now);
  if (standing.status === 'expired') refuse('receipt_expired');
  take(purchase);
  return standing;
}
