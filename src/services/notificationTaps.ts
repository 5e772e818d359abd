import * as Notifications from 'expo-notifications';

/** The custom keys of a push or a local notification. They are unchecked input. */
export type NotificationData = Record<string, unknown>;

export type NotificationHandler = (data: NotificationData) => void;

type NotificationSource = 'push' | 'local';

export function parseNotification({ request: { content, trigger } }: Notifications.Notification): {
  source: NotificationSource;
  data: NotificationData;
} {
  const data = content.data ?? {};
  // On iOS, `content.data` holds only the `body` key of a push, and the trigger holds all of them.
  return trigger && 'type' in trigger && trigger.type === 'push'
    ? { source: 'push', data: trigger.payload ?? data }
    : { source: 'local', data };
}

/** Reports each tap on a notification from `source` once, starting with one that launched the app. */
export function subscribeToTaps(source: NotificationSource, handler: NotificationHandler) {
  function handleResponse(response: Notifications.NotificationResponse | null) {
    const notification = response && parseNotification(response.notification);
    if (notification?.source === source) {
      Notifications.clearLastNotificationResponse();
      handler(notification.data);
    }
  }
  const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
  handleResponse(Notifications.getLastNotificationResponse());
  return () => subscription.remove();
}
