import type { LocalNotification, LocalNotifications } from '@/services/localNotifications';

export class FakeLocalNotifications implements LocalNotifications {
  isPermissionGranted = true;
  readonly scheduledById = new Map<string, LocalNotification>();

  async requestPermission() {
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
