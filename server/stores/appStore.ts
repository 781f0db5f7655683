import {
  APIError,
  APIException,
  AppStoreServerAPIClient,
  AutoRenewStatus,
  Environment,
  type JWSTransactionDecodedPayload,
  OfferType,
  SignedDataVerifier,
  Status,
  VerificationException,
  VerificationStatus,
} from '@apple/app-store-server-library';
import { ApiError } from '../apiError';
import type { Store, Subscription } from './store';

interface AppStoreOptions {
  bundleId: string;
  appId: number;
  productIds: string[];
  issuerId: string;
  keyId: string;
  privateKey: string;
  rootCertificates: Buffer[];
  /** Whether to ask Apple if a signing certificate has been revoked. */
  onlineChecks?: boolean;
  Client?: typeof AppStoreServerAPIClient;
}

interface Connection {
  verifier: SignedDataVerifier;
  client: AppStoreServerAPIClient;
}

const STATUSES: Record<number, Subscription['status']> = {
  [Status.ACTIVE]: 'active',
  [Status.BILLING_GRACE_PERIOD]: 'grace',
  [Status.EXPIRED]: 'expired',
  [Status.BILLING_RETRY]: 'expired',
  [Status.REVOKED]: 'expired',
};
const UNKNOWN_PURCHASE: unknown[] = [APIError.TRANSACTION_ID_NOT_FOUND, APIError.ORIGINAL_TRANSACTION_ID_NOT_FOUND];

function failedWith(status: VerificationStatus, error: unknown): boolean {
  return error instanceof VerificationException && error.status === status;
}

export function appStore({ onlineChecks = true, Client = AppStoreServerAPIClient, ...app }: AppStoreOptions): Store {
  const connect = (environment: Environment): Connection => ({
    verifier: new SignedDataVerifier(app.rootCertificates, onlineChecks, environment, app.bundleId, app.appId),
    client: new Client(app.privateKey, app.keyId, app.issuerId, app.bundleId, environment),
  });
  // Only these two: the library's other environments skip the signature. App Review buys in the sandbox.
  const production = connect(Environment.PRODUCTION);
  const sandbox = connect(Environment.SANDBOX);

  function decode(receipt: string): Promise<JWSTransactionDecodedPayload> {
    return production.verifier
      .verifyAndDecodeTransaction(receipt)
      .catch((error: unknown) => {
        if (!failedWith(VerificationStatus.INVALID_ENVIRONMENT, error)) throw error;
        return sandbox.verifier.verifyAndDecodeTransaction(receipt);
      })
      .catch((cause: unknown) => {
        const outage = failedWith(VerificationStatus.RETRYABLE_VERIFICATION_FAILURE, cause);
        throw outage ? cause : new ApiError('receipt_invalid', { cause });
      });
  }

  function proProductOf({ productId }: JWSTransactionDecodedPayload): string {
    if (!productId || !app.productIds.includes(productId)) throw new ApiError('receipt_invalid');
    return productId;
  }

  async function lookUp(reference: string): Promise<Subscription> {
    const [environment, id = ''] = reference.split(':');
    const { client, verifier } = environment === Environment.SANDBOX ? sandbox : production;
    const { data = [] } = await client.getAllSubscriptionStatuses(id).catch((cause: unknown) => {
      const unknown = cause instanceof APIException && UNKNOWN_PURCHASE.includes(cause.apiError);
      throw unknown ? new ApiError('receipt_invalid', { cause }) : cause;
    });

    const latest = data
      .flatMap((group) => group.lastTransactions ?? [])
      .find((item) => item.originalTransactionId === id);
    if (!latest?.signedTransactionInfo || !latest.signedRenewalInfo) throw new ApiError('receipt_invalid');
    const purchase = await verifier.verifyAndDecodeTransaction(latest.signedTransactionInfo);
    const renewal = await verifier.verifyAndDecodeRenewalInfo(latest.signedRenewalInfo);

    const status = STATUSES[latest.status ?? 0];
    const end = status === 'grace' ? renewal.gracePeriodExpiresDate : (purchase.revocationDate ?? purchase.expiresDate);
    if (!status || !end) throw new Error('The App Store gave no status or no end');
    return {
      reference,
      productId: proProductOf(purchase),
      source: purchase.offerType === OfferType.OFFER_CODE ? 'offer' : 'store',
      status,
      expiresAt: new Date(end),
      autoRenew: renewal.autoRenewStatus === AutoRenewStatus.ON,
    };
  }

  return {
    lookUp,
    // A signed transaction stays valid after expiry or a refund, so it only names the subscription to ask about.
    async verify(receipt) {
      const purchase = await decode(receipt);
      proProductOf(purchase);
      return lookUp(`${purchase.environment}:${purchase.originalTransactionId}`);
    },
  };
}
