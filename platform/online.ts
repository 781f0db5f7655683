import { addEventListener, configure } from '@react-native-community/netinfo';
import { Platform } from 'react-native';
import { SUBSCRIPTION_PAGES } from '@/constants/stores';
import type { Online } from '@/services/ports/online';
import { httpBackend } from './httpBackend';
import { askApple, askGoogle } from './providers';
import { reminders } from './reminders';
import { secrets } from './secrets';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
const googleId = process.env.EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID;
const isIos = Platform.OS === 'ios';

// Left to itself, NetInfo keeps asking a Google address whether the internet is there. Each call drops all listeners.
configure({ reachabilityShouldRun: () => false });

export const online: Online = {
  // Called through, so that a start evaluates neither axios nor zod.
  backend: apiUrl ? (credentials) => httpBackend(apiUrl)(credentials) : undefined,
  providers: {
    apple: isIos ? askApple : undefined,
    google: googleId ? askGoogle(googleId, process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID) : undefined,
  },
  secrets,
  reminders,
  offersPromoCodes: !(isIos && process.env.EXPO_PUBLIC_IOS_PROMO_CODES === 'off'),
  subscriptionsUrl: SUBSCRIPTION_PAGES[isIos ? 'apple' : 'google'],
  onReconnect(listener) {
    // NetInfo also reports the state that it starts in, and each change in the strength of a signal.
    let known: string | undefined;
    return addEventListener(({ isConnected, type }) => {
      const network = isConnected ? type : 'none';
      if (isConnected && known !== undefined && known !== network) listener();
      known = network;
    });
  },
};
