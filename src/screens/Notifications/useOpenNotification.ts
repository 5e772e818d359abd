import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

import { useServices } from '@/hooks/useServices';
import { useAppDispatch } from '@/hooks/useStore';
import {
  parseNotificationLink,
  type NotificationLink,
} from '@/rules/notifications/notificationLink';
import { useMarkNotificationsReadMutation } from '@/store/notifications/inbox';
import { requestSync } from '@/store/sync/synchronize';

import { openTarget } from './notificationRoutes';

/** Returns the function that marks a notification as read and opens its screen. */
export function useOpenNotification() {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const [markRead] = useMarkNotificationsReadMutation();
  return (link: NotificationLink) => {
    if (link.notificationId) {
      void markRead({ notificationSelection: { ids: [link.notificationId] } });
    }
    // The target can be a record from another device.
    void dispatch(requestSync());
    openTarget(navigation, link);
  };
}

/** Opens the pushes and reminders that the member taps, including one that launched the app. */
export function useNotificationTaps(): void {
  const { push, localNotifications } = useServices();
  const openNotification = useOpenNotification();
  const handleTap = useEffectEvent((data: unknown) => {
    const link = parseNotificationLink(data);
    if (link) {
      openNotification(link);
    }
  });
  useEffect(() => push.onTap((data) => handleTap(data)), [push]);
  useEffect(() => localNotifications.onTap((data) => handleTap(data)), [localNotifications]);
}
