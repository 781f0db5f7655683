import type { Provider } from '@/schemas/api/accounts';
import { ApiError } from '@/server/apiError';
import type { Adapters } from '@/server/context';
import type { IdentityProvider } from '@/server/providers/identityProvider';
import type { Store } from '@/server/stores/store';
import { readStandInProof } from '../backend/standInProviders';
import { readStandInReceipt, standingOf, type StandInPurchase } from '../backend/standInStore';

function standInProvider(provider: Provider): IdentityProvider {
  return {
    async verify(proof) {
      const identity = readStandInProof(provider, proof);
      if (!identity) throw new ApiError('provider_token_invalid');
      return identity;
    },
  };
}

/** Knows each subscription by the last receipt that it was shown. */
function standInStore(): Store {
  const purchases = new Map<string, StandInPurchase>();
  const lookUp: Store['lookUp'] = async (reference, now) => {
    const purchase = purchases.get(reference);
    if (!purchase) throw new Error('Bought before this server started');
    const { source, productId, status, autoRenew, expiresAt } = standingOf(purchase, now);
    return { reference, source, productId, status, autoRenew, expiresAt: new Date(expiresAt) };
  };
  return {
    lookUp,
    async verify(receipt, now) {
      const purchase = readStandInReceipt(receipt);
      if (!purchase) throw new ApiError('receipt_invalid');
      purchases.set(purchase.id, purchase);
      return lookUp(purchase.id, now);
    },
  };
}

export function standInServices(): Pick<Adapters, 'providers' | 'stores'> {
  return {
    providers: { google: standInProvider('google'), apple: standInProvider('apple') },
    stores: { apple: standInStore(), google: standInStore() },
  };
}
