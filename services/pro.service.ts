import { daysAfter } from '@/helpers/calendarDay';
import { isPro } from '@/helpers/entitlements';
import { inTurns } from '@/helpers/inTurns';
import type { Entitlement, StoreReceipt } from '@/schemas/api/entitlements';
import type { Membership } from './membership';
import { BackendError } from './ports/backendApi';
import type { Online } from './ports/online';

export interface ProService {
  redeemPromoCode(code: string): Promise<void>;
  /** Has the server verify what the store gave. A receipt that it could not judge is kept, and sent again later. */
  submitReceipt(receipt: StoreReceipt): Promise<void>;
  /** Asks the server about the account and its entitlements. */
  check(): Promise<void>;
  /** Checks after a launch, daily, and when a term has run out. A free user without an account is never due. */
  checkIfDue(): Promise<void>;
  /** Looks for Pro in the store, and on the server for this install or account. */
  restore(): Promise<void>;
}

const isVerdict = (error: unknown): boolean =>
  error instanceof BackendError && (error.code === 'receipt_invalid' || error.code === 'receipt_expired');

export function createProService(membership: Membership, { billing }: Online, now: () => Date): ProService {
  const { state, update, call } = membership;
  // One at a time, so that an older answer cannot overwrite a newer one.
  const inTurn = inTurns();
  let checkedAt: Date | undefined;

  const hasUsedStore = (): boolean => state().entitlements.some(({ source }) => source !== 'promo');

  function grant(granted: Entitlement): Promise<void> {
    const added = (held: Entitlement[]): Entitlement[] => [
      ...held.filter(({ productId, expiresAt }) => productId !== granted.productId || expiresAt !== granted.expiresAt),
      granted,
    ];
    return update({
      entitlements: added(state().entitlements),
      ownEntitlements: added(state().ownEntitlements),
      owesCheck: true,
    });
  }

  /** Gives the refusals. A receipt is written down first, so that no crash can lose a purchase. */
  async function verify(receipts: StoreReceipt[]): Promise<unknown[]> {
    const refusals: unknown[] = [];
    for (const sent of new Map(receipts.map((each) => [each.receipt, each])).values()) {
      const others = state().unsentReceipts.filter(({ receipt }) => receipt !== sent.receipt);
      await update({ unsentReceipts: [...others, sent] });
      try {
        await grant(await call((api) => api.verifyReceipt(sent)));
      } catch (error) {
        refusals.push(error);
        if (!isVerdict(error)) continue;
      }
      await update({ unsentReceipts: others });
    }
    return refusals;
  }

  async function dueReceipts(): Promise<StoreReceipt[]> {
    // A subscription can be taken out again on the store's own pages.
    const store = hasUsedStore() ? await billing?.getStatus().catch(() => undefined) : undefined;
    return [...state().unsentReceipts, ...(store?.receipts ?? [])];
  }

  async function check({ hasJustVerified = false } = {}): Promise<void> {
    if (state().account) await update({ account: await call((api) => api.getAccount()), mayBeDeleted: undefined });
    if (!hasJustVerified) await verify(await dueReceipts());
    const entitlements = await call((api) => api.getEntitlements());
    await update({ entitlements, owesCheck: false, ...(!state().account && { ownEntitlements: entitlements }) });
    checkedAt = now();
  }

  function isDue(): boolean {
    const { account, entitlements, unsentReceipts, owesCheck } = state();
    if (owesCheck || unsentReceipts.length > 0) return true;
    if (!account && !isPro(entitlements) && !hasUsedStore()) return false;
    const since = checkedAt;
    if (!since) return true;
    const moments = [daysAfter(since, 1), ...entitlements.map(({ expiresAt }) => new Date(expiresAt ?? 0))];
    return moments.some((moment) => moment > since && moment <= now());
  }

  // A check that fails changes nothing, and is still due the next time.
  const checkIfDue = (): Promise<void> => inTurn(async () => (isDue() ? check() : undefined)).catch(() => undefined);

  return {
    check: () => inTurn(() => check()),
    checkIfDue,

    restore: () =>
      inTurn(async () => {
        await verify([...state().unsentReceipts, ...((await billing?.restore()) ?? [])]);
        await check({ hasJustVerified: true });
      }),

    async redeemPromoCode(code) {
      await inTurn(async () => {
        // If the answer is lost, the code is spent all the same, and the next check finds it.
        await update({ owesCheck: true });
        await grant(await call((api) => api.redeemPromoCode(code)));
      });
      await checkIfDue();
    },

    async submitReceipt(receipt) {
      const refusals = await inTurn(() => verify([receipt]));
      if (refusals.length > 0) throw refusals[0];
      await inTurn(() => check({ hasJustVerified: true })).catch(() => undefined);
    },
  };
}
