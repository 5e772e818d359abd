import * as Notifications from 'expo-notifications';

/** Android channels, with the names that members see in the system settings. */
const CHANNEL_NAMES = { restTimer: 'Rest timer' };

export interface LocalNotification {
  /** Scheduling an id again replaces the earlier notification. */
  id: string;
  channel: keyof typeof CHANNEL_NAMES;
  title: string;
  body: string;
  deliveryTimeMs: number;
}

export interface LocalNotifications {
  /** Asks the first time, and afterwards returns the member's answer. */
  requestPermission(): Promise<boolean>;
  scheduleNotification(notification: LocalNotification): Promise<void>;
  cancelNotification(id: string): Promise<void>;
  cancelAllNotifications(): Promise<void>;
}

export function createDeviceLocalNotifications(): LocalNotifications {
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: false,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });
  return {
    async requestPermission() {
      // Android shows its permission prompt only once a channel exists.
      await createChannels();
      return (await Notifications.requestPermissionsAsync()).granted;
    },
    async scheduleNotification({ id, channel, title, body, deliveryTimeMs }) {
      await Notifications.scheduleNotificationAsync({
        identifier: id,
        content: { title, body, sound: true },
        trigger: {
          type: Notifications.SchedulableTriggerInputTypes.DATE,
          date: deliveryTimeMs,
          channelId: channel,
        },
      });
    },
    cancelNotification: Notifications.cancelScheduledNotificationAsync,
    cancelAllNotifications: Notifications.cancelAllScheduledNotificationsAsync,
  };
}

async function createChannels(): Promise<void> {
  for (const [channelId, name] of Object.entries(CHANNEL_NAMES)) {
    await Notifications.setNotificationChannelAsync(channelId, {
      name,
      importance: Notifications.AndroidImportance.HIGH,
    });
  }
}
