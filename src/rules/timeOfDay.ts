import type { TimeOfDay } from '@/store/api/generated';

/** Uses the device's clock, which is where the member is. The hours before 04:00 are evening. */
export function getTimeOfDay(nowMs: number): TimeOfDay {
  const hour = new Date(nowMs).getHours();
  if (hour < 4 || hour >= 18) {
    return 'evening';
  }
  return hour < 12 ? 'morning' : 'afternoon';
}
