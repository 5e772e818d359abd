import type { NotificationData, NotificationHandler } from '@/services/notificationTaps';

/** Holds a tap until the app subscribes, as the system does during a cold start. */
export class FakeNotificationTaps {
  private tapHandler: NotificationHandler | null = null;
  private readonly pendingTaps: NotificationData[] = [];

  onTap(handler: NotificationHandler) {
    this.tapHandler = handler;
    this.pendingTaps.splice(0).forEach((data) => handler(data));
    return () => {
      this.tapHandler = null;
    };
  }

  emitTap(data: NotificationData): void {
    if (this.tapHandler) {
      this.tapHandler(data);
    } else {
      this.pendingTaps.push(data);
    }
  }
}
