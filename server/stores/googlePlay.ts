import { androidpublisher, type GlobalOptions } from '@googleapis/androidpublisher';
import { API_TIMEOUT_MS } from '@/constants/api';
import type { ApiErrorCode } from '@/schemas/api/errors';
import { ApiError } from '../apiError';
import type { Store, Subscription } from './store';

interface GooglePlayOptions extends Pick<GlobalOptions, 'auth' | 'rootUrl'> {
  packageName: string;
  productIds: string[];
}

/** A token becomes a segment of Google's address, where `..` would name another resource. */
const PURCHASE_TOKEN = /^[\w-][\w.-]{0,1999}$/;

/** A 401 or 403 is about the publisher's service account, not about the purchase. */
const REFUSALS: Record<number, ApiErrorCode> = {
  400: 'receipt_invalid',
  404: 'receipt_invalid',
  410: 'receipt_expired',
};

function statusOf(state: string | null | undefined, paidUp: boolean): Subscription['status'] {
  switch (state?.replace('SUBSCRIPTION_STATE_', '')) {
    case 'ACTIVE':
      return 'active';
    case 'CANCELED':
      return paidUp ? 'active' : 'expired';
    case 'IN_GRACE_PERIOD':
      return 'grace';
    case 'ON_HOLD':
    case 'PAUSED':
    case 'EXPIRED':
      return 'expired';
    case 'PENDING':
      throw new ApiError('purchase_pending');
    case 'PENDING_PURCHASE_CANCELED':
      throw new ApiError('receipt_invalid');
    default:
      throw new Error('Google Play gave an unknown state');
  }
}

export function googlePlay({ packageName, productIds, ...connection }: GooglePlayOptions): Store {
  const { purchases } = androidpublisher({ ...connection, version: 'v3', timeout: API_TIMEOUT_MS.outsideService });

  async function lookUp(token: string, now: Date): Promise<Subscription> {
    if (!PURCHASE_TOKEN.test(token)) throw new ApiError('receipt_invalid');
    const { data } = await purchases.subscriptionsv2.get({ packageName, token }).catch((cause: { status?: number }) => {
      const refusal = REFUSALS[cause.status ?? 0];
      throw refusal ? new ApiError(refusal, { cause }) : cause;
    });

    // Around a deferred change of plan a purchase lists both plans. The one that ends last is in force.
    const [item] = (data.lineItems ?? [])
      .filter(({ productId }) => productIds.includes(productId ?? ''))
      .map((line) => ({ ...line, expiresAt: new Date(line.expiryTime ?? 0) }))
      .sort((a, b) => b.expiresAt.getTime() - a.expiresAt.getTime());
    if (!item?.productId) throw new ApiError('receipt_invalid');
    const { productId, expiresAt } = item;
    const status = statusOf(data.subscriptionState, expiresAt > now);

    // Google refunds a purchase that is not acknowledged within three days, so none is granted before that is done.
    if (status !== 'expired' && data.acknowledgementState === 'ACKNOWLEDGEMENT_STATE_PENDING') {
      await purchases.subscriptions.acknowledge({ packageName, subscriptionId: productId, token, requestBody: {} });
    }

    return {
      reference: token,
      replaces: data.linkedPurchaseToken ?? undefined,
      productId,
      source: item.signupPromotion ? 'offer' : 'store',
      status,
      expiresAt,
      autoRenew: item.autoRenewingPlan?.autoRenewEnabled ?? false,
    };
  }

  return { verify: lookUp, lookUp };
}
