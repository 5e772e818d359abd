import * as Notifications from 'expo-notifications';

import type { DeviceToken } from '@/store/api/generated';

import { parseNotification, subscribeToTaps, type NotificationHandler } from './notificationTaps';

/** Each subscription returns the function that ends it. `LocalNotifications` has the permission. */
export interface Push {
  /** Resolves to the device's own APNs or FCM token. */
  register(): Promise<DeviceToken>;
  /** Stops delivery to this device, whatever the server has stored. */
  unregister(): Promise<void>;
  /** Reports the pushes that arrive while the app is in the foreground. */
  onReceive(handler: NotificationHandler): () => void;
  /** Reports taps, starting with one that launched the app. */
  onTap(handler: NotificationHandler): () => void;
}

export const devicePush: Push = {
  async register() {
    const token = await Notifications.getDevicePushTokenAsync();
    return { token: String(token.data), platform: token.type === 'ios' ? 'ios' : 'android' };
  },
  unregister: Notifications.unregisterForNotificationsAsync,
  onReceive(handler) {
    const subscription = Notifications.addNotificationReceivedListener((notification) => {
      const { source, data } = parseNotification(notification);
      if (source === 'push') {
        handler(data);
      }
    });
    return () => subscription.remove();
  },
  onTap: (handler) => subscribeToTaps('push', handler),
};
