import notifee, {
  AuthorizationStatus,
  EventType,
  TriggerType,
  type Event,
  type Notification,
} from '@notifee/react-native';
import type { Reminders } from '@/services/ports/online';

const tapped = new Set<Notification['id']>();
let onTap: (() => void) | undefined;
let isTapWaiting = false;

/** A tap can be told as an event, as the cause of the launch, and again whenever Android mounts the app anew. */
function noteTap(notification?: Notification): void {
  if (!notification || tapped.has(notification.id)) return;
  tapped.add(notification.id);
  isTapWaiting = !onTap;
  onTap?.();
}

async function noteEvent({ type, detail }: Event): Promise<void> {
  if (type === EventType.PRESS) noteTap(detail.notification);
}

// Notifee drops an event that nothing listens to, and one can come before the book is open.
notifee.onForegroundEvent(noteEvent);
notifee.onBackgroundEvent(noteEvent);

export const reminders: Reminders = {
  async replace(times, { title, body }) {
    await notifee.cancelTriggerNotifications();
    if (times.length === 0) return;
    // Notifee would ask Android even for what is granted, and asking can pause the app under the lock's prompt.
    const { authorizationStatus } = await notifee.getNotificationSettings();
    if (authorizationStatus !== AuthorizationStatus.AUTHORIZED) await notifee.requestPermission();
    const channelId = await notifee.createChannel({ id: 'reminders', name: title });
    for (const time of times) {
      // Notifee throws on a time that went by while the user was being asked.
      if (time.getTime() <= Date.now()) continue;
      // Without `alarmManager`, Android schedules this as ordinary background work and needs no exact alarm.
      await notifee.createTriggerNotification(
        {
          id: time.toISOString(),
          title,
          body,
          android: { channelId, smallIcon: 'ic_launcher_monochrome', pressAction: { id: 'default' } },
        },
        { type: TriggerType.TIMESTAMP, timestamp: time.getTime() }
      );
    }
  },

  onTap(listener) {
    onTap = listener;
    if (isTapWaiting) listener();
    isTapWaiting = false;
    void notifee.getInitialNotification().then((initial) => noteTap(initial?.notification));
    return () => (onTap = undefined);
  },
};
