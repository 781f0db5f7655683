import { EventType } from '@notifee/react-native';
import { act, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, NativeModules } from 'react-native';
import { reminders } from '@/platform/reminders';
import { launch, press, see } from './phone';

const notifee = NativeModules.NotifeeApiModule;
const emit = (type, id) =>
  DeviceEventEmitter.emit('app.notifee.notification-event', { type, detail: { notification: { id } } });
const pause = (ms) => new Promise((resolve) => setTimeout(resolve, ms));

test('a tap on a reminder opens Export, and its arrival does not', async () => {
  await launch();
  emit(EventType.DELIVERED, 'open');
  await act(() => pause(50));
  expect(screen.queryByText('Export JSON')).toBeNull();
  emit(EventType.PRESS, 'open');
  expect(await see('Export JSON')).toBeOnTheScreen();
});

test('a tap that is told before the book is open is not lost', async () => {
  emit(EventType.PRESS, 'early');
  await launch({ until: 'Export JSON' });
  await press('Back');
  expect(await see('From contacts')).toBeOnTheScreen();
});

test('a tap that launched the app opens Export once, though Android tells of it at every mount', async () => {
  notifee.getInitialNotification.mockResolvedValue({ notification: { id: 'cold' } });
  await launch({ until: 'Export JSON' });
  await press('Back');
  screen.unmount();
  await launch({ again: true });
  await act(() => pause(50));
  expect(screen.queryByText('Export JSON')).toBeNull();
});

test('a time that goes by while permission is asked does not cost the next reminder', async () => {
  notifee.getNotificationSettings.mockResolvedValue({ authorizationStatus: 0 });
  notifee.requestPermission.mockImplementation(() => pause(50).then(() => ({ authorizationStatus: 1 })));
  const [soon, later] = [20, 86_400_000].map((ms) => new Date(Date.now() + ms));
  await reminders.replace([soon, later], { title: 'Export', body: 'Pro ends' });
  expect(notifee.createTriggerNotification.mock.calls.map(([, trigger]) => trigger)).toEqual([
    { type: 0, timestamp: later.getTime(), repeatFrequency: -1 },
  ]);
});
