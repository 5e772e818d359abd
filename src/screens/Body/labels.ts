import type { PhotoPair } from '@/rules/body/timeline';
import { formatCount, formatDate } from '@/rules/format';
import { countDaysBetween } from '@/rules/localDate';
import type { Photo, Pose } from '@/store/api/generated';

export const POSE_LABELS: Record<Pose, string> = { front: 'Front', side: 'Side', back: 'Back' };

export function describePhoto({ pose, takenOn }: Photo): string {
  return `${POSE_LABELS[pose]} photo, ${formatDate(takenOn, 'medium')}`;
}

export function formatInterval({ before, after }: PhotoPair): string {
  const dayCount = countDaysBetween(before.takenOn, after.takenOn);
  return dayCount === 0 ? 'Same day' : formatCount(dayCount, 'day');
}
