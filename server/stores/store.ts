import type { Entitlement } from '@/schemas/api/entitlements';

/** A subscription as its store sees it now. */
export interface Subscription extends Pick<Entitlement, 'source' | 'productId' | 'status' | 'autoRenew'> {
  /** The same for every renewal, and all that `lookUp` needs. */
  reference: string;
  expiresAt: Date;
  /** The reference of a subscription that this one took over from. */
  replaces?: string;
}

/** Both methods refuse with an ApiError. Any other failure is an outage, which says nothing about the subscription. */
export interface Store {
  verify(receipt: string, now: Date): Promise<Subscription>;
  lookUp(reference: string, now: Date): Promise<Subscription>;
}
