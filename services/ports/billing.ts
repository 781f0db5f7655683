import type { StoreReceipt } from '@/schemas/api/entitlements';

export interface BillingStatus {
  /** The price is text, as the store writes it for this user. */
  plan: { price: string; period: 'month' | 'year' };
  /** The store account's current subscriptions to Pro. */
  receipts: StoreReceipt[];
}

/** The app store's own billing. It only produces receipts: the server decides what they are worth. */
export interface Billing {
  getStatus(): Promise<BillingStatus>;
  /** Gives nothing when the user backs out. */
  purchase(): Promise<StoreReceipt | undefined>;
  restore(): Promise<StoreReceipt[]>;
  openManage(): Promise<unknown>;
  /** Opens the store's sheet for offer codes, and gives nothing when the user backs out. */
  redeemOfferCode(): Promise<StoreReceipt | undefined>;
}
