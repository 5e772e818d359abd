import type { NotificationData, NotificationHandler } from '@/services/notificationTaps';
import type { Push } from '@/services/push';
import type { DeviceToken } from '@/store/api/generated';

import { FakeNotificationTaps } from './FakeNotificationTaps';

/** Records registrations. The dev server lists a token's pushes at `GET /dev/pushes`. */
export class FakePush extends FakeNotificationTaps implements Push {
  isRegistered = false;
  private readonly receiveHandlers = new Set<NotificationHandler>();

  constructor(readonly deviceToken: DeviceToken) {
    super();
  }

  async register() {
    this.isRegistered = true;
    return this.deviceToken;
  }

  async unregister() {
    this.isRegistered = false;
  }

  onReceive(handler: NotificationHandler) {
    this.receiveHandlers.add(handler);
    return () => void this.receiveHandlers.delete(handler);
  }

  emitNotification(data: NotificationData): void {
    this.receiveHandlers.forEach((handler) => handler(data));
  }
}
