import {
  addNotificationResponseReceivedListener,
  AndroidImportance,
  cancelScheduledNotificationAsync,
  clearLastNotificationResponse,
  dismissNotificationAsync,
  getAllScheduledNotificationsAsync,
  getLastNotificationResponse,
  type NotificationResponse,
  type NotificationTriggerInput,
  SchedulableTriggerInputTypes,
  scheduleNotificationAsync,
  setNotificationChannelAsync,
  setNotificationHandler,
} from 'expo-notifications';
import { Platform } from 'react-native';
import { DeviceSupport } from '../../../modules/device-support';
import type { LocalNotification, NotificationChannel, Notifications } from '../notifications';

/** Shown in Android's notification settings. */
const CHANNEL_NAMES: Record<NotificationChannel, string> = {
  dueBack: 'Due-back reminders',
  drink: 'Drink reminders',
  offRoute: 'Off-route alerts',
};

function convertTrigger({ trigger, channel: channelId }: LocalNotification): NotificationTriggerInput {
  switch (trigger.type) {
    case 'immediate':
      return { channelId };
    case 'date':
      return { type: SchedulableTriggerInputTypes.DATE, date: trigger.timestampMs, channelId };
    case 'interval':
      return {
        type: SchedulableTriggerInputTypes.TIME_INTERVAL,
        seconds: trigger.intervalS,
        repeats: true,
        channelId,
      };
  }
}

export function createNativeNotifications(): Notifications {
  const isAndroid = Platform.OS === 'android';

  // Without a handler, a notification that arrives in the foreground is dropped.
  setNotificationHandler({
    handleNotification: () =>
      Promise.resolve({
        shouldShowBanner: true,
        shouldShowList: true,
        shouldPlaySound: true,
        shouldSetBadge: false,
      }),
  });

  return {
    async scheduleNotification(notification) {
      const { id, channel, title, body } = notification;
      if (isAndroid) {
        await setNotificationChannelAsync(channel, {
          name: CHANNEL_NAMES[channel],
          importance: AndroidImportance.HIGH,
          enableVibrate: true,
        });
      }
      await scheduleNotificationAsync({
        identifier: id,
        content: { title, body, sound: true },
        trigger: convertTrigger(notification),
      });
    },

    async cancelNotification(id) {
      await cancelScheduledNotificationAsync(id);
      await dismissNotificationAsync(id);
    },

    listScheduledIds: async () =>
      (await getAllScheduledNotificationsAsync()).map(({ identifier }) => identifier),

    subscribeToTaps(listener) {
      function reportTap(response: NotificationResponse): void {
        // The library keeps the last response, and a later subscriber would receive it again.
        clearLastNotificationResponse();
        listener(response.notification.request.identifier);
      }

      const subscription = addNotificationResponseReceivedListener(reportTap);
      const launchResponse = getLastNotificationResponse();
      if (launchResponse) reportTap(launchResponse);
      return () => subscription.remove();
    },

    canScheduleExactAlarms: async () => !isAndroid || (await DeviceSupport.canScheduleExactAlarms()),
    openExactAlarmSettings: () => DeviceSupport.openExactAlarmSettings(),
  };
}
