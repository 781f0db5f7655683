import notifee, { TriggerType } from '@notifee/react-native';
import type { Reminders } from '@/services/ports/online';

export const reminders: Reminders = {
  async replace(times, { title, body }) {
    await notifee.cancelTriggerNotifications();
    if (times.length === 0) return;
    await notifee.requestPermission();
    const channelId = await notifee.createChannel({ id: 'reminders', name: title });
    for (const time of times) {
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
};
