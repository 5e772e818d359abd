import { formatCount } from '@/rules/format';
import type { Badge, BadgeCategory } from '@/store/api/generated';

export const BADGE_CATEGORIES: Record<BadgeCategory, { label: string; unit: string }> = {
  workouts: { label: 'Workouts', unit: 'workout' },
  programWeeks: { label: 'Programme', unit: 'week' },
  records: { label: 'Records', unit: 'record' },
  physicalStreak: { label: 'Physical streak', unit: 'day' },
  mentalStreak: { label: 'Mental streak', unit: 'day' },
  spiritStreak: { label: 'Spirit streak', unit: 'day' },
  completeDays: { label: 'Complete days', unit: 'day' },
};

/** Formats `3 of 10 workouts`. */
export function describeBadgeProgress({ category, progress, target }: Badge): string {
  return `${progress} of ${formatCount(target, BADGE_CATEGORIES[category].unit)}`;
}
