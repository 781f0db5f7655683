import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { authenticateAsync, getEnrolledLevelAsync } from 'expo-local-authentication';
import { AppState, Platform, StyleSheet } from 'react-native';
import { usePreferences } from '@/store/preferences';
import { launch, press, see } from './phone';

const capture = jest.requireMock('../../node_modules/expo-screen-capture/build/ExpoScreenCapture');
const [hide, show] =
  Platform.OS === 'ios'
    ? [capture.enableAppSwitcherProtection, capture.disableAppSwitcherProtection]
    : [capture.preventScreenCapture, capture.allowScreenCapture];

beforeEach(async () => {
  usePreferences.setState({ usesLock: false });
  Object.values(capture).forEach((method) => method.mockReset());
  getEnrolledLevelAsync.mockResolvedValue(1);
  authenticateAsync.mockResolvedValue({ success: true });
  AppState.addEventListener.mockClear();
  await launch();
  fireEvent.press(await see('More'));
  expect(hide).not.toHaveBeenCalled();
  await press(/App lock/);
  await waitFor(() => expect(hide).toHaveBeenCalledTimes(1));
});

test('the recent apps show no screen until the lock is turned off, and an iPhone keeps its screenshots', async () => {
  expect(capture.preventScreenCapture).toHaveBeenCalledTimes(Platform.OS === 'ios' ? 0 : 1);
  expect(show).not.toHaveBeenCalled();
  await press(/App lock/);
  await waitFor(() => expect(show).toHaveBeenCalledTimes(1));
});

test('a new window is hidden too, and stays locked until the owner is there', async () => {
  show.mockRejectedValueOnce(new Error('The current activity is no longer available'));
  authenticateAsync.mockResolvedValueOnce({ success: false, error: 'user_cancel' });
  screen.unmount();
  await launch({ again: true, until: 'Unlock' });
  await waitFor(() =>
    expect(authenticateAsync).toHaveBeenLastCalledWith({ promptMessage: 'Unlock', cancelLabel: 'Cancel' })
  );
  expect(hide).toHaveBeenCalledTimes(2);
  expect(screen.queryByText('More')).toBeNull();
  const [covered] = screen.root.findAll(({ type, props }) => type === 'View' && props['aria-hidden']);
  expect(StyleSheet.flatten(covered.props.style).display).toBe(Platform.OS === 'ios' ? undefined : 'none');
  await press('Unlock');
  expect(await see('From contacts')).toBeOnTheScreen();
});

test('the book opens on a phone that no longer has a passcode', async () => {
  getEnrolledLevelAsync.mockResolvedValue(0);
  authenticateAsync.mockClear();
  screen.unmount();
  await launch({ again: true });
  expect(authenticateAsync).not.toHaveBeenCalled();
});

test('two minutes away lock the book, and two minutes on the passcode screen do not lock it again', async () => {
  const become = (state) =>
    act(async () => AppState.addEventListener.mock.calls.forEach(([, listener]) => listener(state)));
  async function leaveForTwoMinutes() {
    await become('background');
    jest.setSystemTime(Date.now() + 120_000);
  }
  let answer;
  authenticateAsync.mockClear().mockImplementation(() => new Promise((resolve) => (answer = resolve)));
  jest.useFakeTimers({ advanceTimers: true });

  await leaveForTwoMinutes();
  await become('active');
  await see('Unlock');
  await leaveForTwoMinutes();
  await act(async () => answer({ success: true }));
  await become('active');
  jest.useRealTimers();
  expect(authenticateAsync).toHaveBeenCalledTimes(1);
  expect(await see('App lock')).toBeOnTheScreen();
});
