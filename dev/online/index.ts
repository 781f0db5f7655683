import { SUBSCRIPTION_PAGES } from '@/constants/stores';
import type { Provider } from '@/schemas/api/accounts';
import type { AskProvider, Online } from '@/services/ports/online';
import { TEST_LOGINS } from '../backend/seeds';
import { standInProof } from '../backend/standInProviders';
import { choose } from '../choose';
import { useSwitches } from '../switches';
import { devBackend } from './backend';
import { billing } from './billing';

const standIn =
  (provider: Provider): AskProvider =>
  async () => {
    const addresses = [`${provider}@tintkeep.test`, TEST_LOGINS.free.email];
    const email = await choose('Stand-in sign-in', Object.fromEntries(addresses.map((address) => [address, address])));
    return email === undefined ? undefined : standInProof({ provider, subject: email, email });
  };

/** Stand-ins for all that lies beyond the device, in the browser and on a phone alike. */
export const standIns: Omit<Online, 'secrets' | 'reminders'> = {
  backend: (credentials) => devBackend().connect(credentials),
  billing,
  providers: { google: standIn('google'), apple: standIn('apple') },
  offersPromoCodes: true,
  subscriptionsUrl: SUBSCRIPTION_PAGES.apple,
  onReconnect: (listener) => useSwitches.subscribe((next, before) => before.offline && !next.offline && listener()),
};
