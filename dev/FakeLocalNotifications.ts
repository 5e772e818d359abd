import type { LocalNotification, LocalNotifications } from '@/services/localNotifications';

import { FakeNotificationTaps } from './FakeNotificationTaps';

export class FakeLocalNotifications extends FakeNotificationTaps implements LocalNotifications {
  isPermissionGranted = true;
  hasRequestedPermission = true;
  readonly scheduledById = new Map<string, LocalNotification>();

  async getPermission() {
    if (!this.hasRequestedPermission) {
      return 'undetermined';
    }
    return this.isPermissionGranted ? 'granted' : 'denied';
  }

  async requestPermission() {
    this.hasRequestedPermission = true;
    return this.isPermissionGranted;
  }

  async scheduleNotification(notification: LocalNotification) {
    this.scheduledById.set(notification.id, notification);
  }

  async cancelNotification(id: string) {
    this.scheduledById.delete(id);
  }

  async cancelAllNotifications() {
    this.scheduledById.clear();
  }
}
