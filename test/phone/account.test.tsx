import { hash } from 'node:crypto';
import { configure } from '@react-native-community/netinfo';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import axios from 'axios';
import { signInAsync } from 'expo-apple-authentication';
import { getItemAsync } from 'expo-secure-store';
import { Linking, NativeModules, Platform } from 'react-native';
import { GoogleOneTapSignIn } from 'react-native-nitro-google-signin';
import { launch, press, see, type } from './phone';

process.env.EXPO_PUBLIC_API_URL = 'https://api.tintkeep.test';
process.env.EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID = 'web-client';

const notifee = NativeModules.NotifeeApiModule;
const DAY = 86_400_000;
const end = Date.now() + 30 * DAY;
const promo = {
  source: 'promo',
  productId: 'promo',
  status: 'active',
  autoRenew: false,
  expiresAt: new Date(end),
  lastCheckedAt: new Date(),
};
const session = { token: 'the-token', userId: 'u1' };
const ANSWERS = {
  '/auth/google': session,
  '/auth/apple': session,
  '/account': { userId: 'u1', email: null, confirmed: false, pendingEmail: null, hasPassword: false, providers: [] },
  '/entitlements/redeem': promo,
  '/entitlements': { entitlements: [promo] },
};

// Takes the place of the phone's networking, under the real HTTP client.
const answer = async ({ url }) => ({ status: 200, data: Buffer.from(JSON.stringify(ANSWERS[url])) });
const network = jest.fn();
axios.defaults.adapter = network;
const sentTo = (url) => network.mock.calls.find(([request]) => request.url === url)[0];

beforeEach(async () => {
  for (const mock of [network, notifee.cancelTriggerNotifications, notifee.createTriggerNotification]) mock.mockClear();
  network.mockImplementation(answer);
  await launch();
});

test('a free user causes no request, and the connection is never probed', async () => {
  fireEvent.press(await see('Analytics'));
  await see('Store purchases are unavailable in this build.');
  expect(screen.queryByText('Redeem a store offer code')).toBeNull();
  expect(network).not.toHaveBeenCalled();
  expect(notifee.cancelTriggerNotifications).not.toHaveBeenCalled();
  expect(configure.mock.lastCall[0].reachabilityShouldRun()).toBe(false);

  await press('Manage subscription');
  expect(Linking.openURL).toHaveBeenCalledWith(
    expect.stringContaining(Platform.OS === 'ios' ? 'apple.com' : 'google.com')
  );
});

test('a promo code schedules notifications 7 days and 1 day before its end, which go when Pro does', async () => {
  fireEvent.press(await see('Analytics'));
  await type('Promo code', 'abcd1234');
  await press('Redeem');
  await press('Not now');
  await see('No visits in this period');
  await waitFor(() => expect(notifee.createTriggerNotification).toHaveBeenCalledTimes(2));
  expect(notifee.createTriggerNotification.mock.calls).toMatchObject(
    [7, 1].map((days) => [{ title: 'Export your data before Pro ends' }, { timestamp: end - days * DAY }])
  );
  expect(notifee.requestPermission).not.toHaveBeenCalled();

  fireEvent.press(await see('More'));
  await press(/^Subscription/);
  network.mockResolvedValueOnce({ status: 200, data: Buffer.from('{"entitlements":[]}') });
  await press('Restore purchases');
  await see('There is no subscription to restore.');
  await waitFor(() => expect(notifee.cancelTriggerNotifications).toHaveBeenCalledTimes(2));
  expect(notifee.createTriggerNotification).toHaveBeenCalledTimes(2);
});

test('the provider gets the hash of the nonce that the server gets, and the token goes to the secure store', async () => {
  signInAsync.mockResolvedValue({ identityToken: 'id-token', authorizationCode: 'code' });
  GoogleOneTapSignIn.presentExplicitSignIn.mockResolvedValue({ type: 'success', data: { idToken: 'id-token' } });
  const [name, asked] = Platform.OS === 'ios' ? ['Apple', signInAsync] : ['Google', GoogleOneTapSignIn.configure];

  await press('Have an account? Sign in');
  await see('Continue without an account');
  const appleButton = screen.UNSAFE_queryByType('AppleButton');
  expect(appleButton !== null).toBe(Platform.OS === 'ios');
  fireEvent.press(appleButton ?? screen.UNSAFE_getByType('GoogleButton'));
  await see('You’re signed in');

  const { idToken, nonce } = JSON.parse(sentTo(`/auth/${name.toLowerCase()}`).data);
  expect([idToken, hash('sha256', nonce)]).toEqual(['id-token', asked.mock.lastCall[0].nonce]);
  expect(await getItemAsync('token')).toBe('the-token');
  expect(sentTo('/account').headers.Authorization).toBe('Bearer the-token');
});

test('Google’s button starts no sign-in of its own, and is the short one where the wide one would be cut off', async () => {
  await press('Have an account? Sign in');
  await see('Continue without an account');
  const button = screen.UNSAFE_getByType('GoogleButton');
  for (const [width, size] of [
    [296, 'standard'],
    [312, 'wide'],
  ]) {
    fireEvent(button, 'layout', { nativeEvent: { layout: { width } } });
    expect(button.props).toMatchObject({ signInBehavior: 'none', size });
  }
});

test.each(['arrives', 'is lost'])('a deletion whose answer %s asks once whether to keep the book', async (fate) => {
  GoogleOneTapSignIn.presentExplicitSignIn.mockResolvedValue({ type: 'success', data: { idToken: 'id-token' } });
  let isDeleted = false;
  network.mockImplementation(async (request) => {
    const isDeletion = request.method === 'delete' && request.url === '/account';
    if (isDeleted && request.headers.Authorization)
      return { status: 401, data: Buffer.from(`{"error":"${isDeletion ? 'account_deleted' : 'unauthorized'}"}`) };
    if (request.url === '/entitlements') return { status: 200, data: Buffer.from('{"entitlements":[]}') };
    if (!isDeletion) return answer(request);
    isDeleted = true;
    return fate === 'arrives' ? { status: 204 } : Promise.reject(new Error('Network Error'));
  });
  async function deleteAccount() {
    await press('Delete account');
    await press('Delete');
  }

  await press('Have an account? Sign in');
  await see('Continue without an account');
  fireEvent.press(screen.UNSAFE_getByType('GoogleButton'));
  fireEvent.press(await see('More'));
  await press('Delete account');
  await see('What will be deleted');
  await deleteAccount();
  if (fate === 'is lost') {
    await see('Can’t reach the server. Check your connection.');
    await deleteAccount();
  }
  await see('Your account is deleted');
  await act(() => new Promise((resolve) => setTimeout(resolve, 50)));
  expect(screen.getAllByText('Keep my records', { includeHiddenElements: true })).toHaveLength(1);
  await press('Keep my records');
  await waitFor(() => expect(screen.queryByText('Keep my records')).toBeNull());
});
