import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';

import {
  subscribeToTaps,
  type NotificationData,
  type NotificationHandler,
} from './notificationTaps';

const ANDROID_14_API_LEVEL = 34;

/** Android channels, with the names that members see in the system settings. Pushes use `updates`. */
const CHANNEL_NAMES = {
  restTimer: 'Rest timer',
  reminders: 'Daily reminders',
  updates: 'Milestones and updates',
};

/** It covers pushes too. While it is `undetermined`, the system can still show its prompt. */
export type NotificationPermission = 'granted' | 'denied' | 'undetermined';

export interface LocalNotification {
  /** Scheduling an id again replaces the earlier notification. */
  id: string;
  channel: keyof typeof CHANNEL_NAMES;
  title: string;
  body: string;
  deliveryTimeMs: number;
  data?: NotificationData;
}

export interface LocalNotifications {
  getPermission(): Promise<NotificationPermission>;
  /** Asks the first time, and afterwards returns the member's answer. */
  requestPermission(): Promise<boolean>;
  scheduleNotification(notification: LocalNotification): Promise<void>;
  cancelNotification(id: string): Promise<void>;
  cancelAllNotifications(): Promise<void>;
  /** Reports taps, starting with one that launched the app. Returns the function that unsubscribes. */
  onTap(handler: NotificationHandler): () => void;
  /** Present from Android 14, which delays notifications until the member allows exact alarms. */
  openAlarmSettings?: () => Promise<void>;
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
    async getPermission() {
      // Before Android 13 the permission needs no request, which would have created the channels.
      await createChannels();
      const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
      if (granted) {
        return 'granted';
      }
      return canAskAgain ? 'undetermined' : 'denied';
    },
    async requestPermission() {
      // Android shows its permission prompt only once a channel exists.
      await createChannels();
      return (await Notifications.requestPermissionsAsync()).granted;
    },
    async scheduleNotification({ id, channel, title, body, deliveryTimeMs, data = {} }) {
      await Notifications.scheduleNotificationAsync({
        identifier: id,
        content: { title, body, data, sound: true },
        trigger: {
          type: Notifications.SchedulableTriggerInputTypes.DATE,
          date: deliveryTimeMs,
          channelId: channel,
        },
      });
    },
    cancelNotification: Notifications.cancelScheduledNotificationAsync,
    cancelAllNotifications: Notifications.cancelAllScheduledNotificationsAsync,
    onTap: (handler) => subscribeToTaps('local', handler),
    openAlarmSettings:
      Platform.OS === 'android' && Platform.Version >= ANDROID_14_API_LEVEL
        ? () => Linking.sendIntent('android.settings.REQUEST_SCHEDULE_EXACT_ALARM')
        : undefined,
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
