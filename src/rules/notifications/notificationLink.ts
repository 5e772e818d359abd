import { z } from 'zod';

/** What a tap opens, and the inbox entry that it marks as read. A reminder has no such entry. */
export interface NotificationLink {
  notificationId?: string;
  targetType: string;
  targetId: string;
}

const linkSchema = z
  .object({ notificationId: z.string().optional(), targetType: z.string(), targetId: z.string() })
  .nullable()
  .catch(null);

/** Returns null for data that names no target. */
export function parseNotificationLink(data: unknown): NotificationLink | null {
  return linkSchema.parse(data);
}
