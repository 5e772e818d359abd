import type { Badge } from '@/store/api/generated';

export const isEarned = (badge: Badge) => badge.earnedAt !== undefined;

export const getProgressFraction = ({ progress, target }: Badge) => progress / target;

/** Returns the locked badge with the largest share of its target reached. */
export function findNextBadge(badges: readonly Badge[]): Badge | undefined {
  return badges
    .filter((badge) => !isEarned(badge))
    .sort((left, right) => getProgressFraction(right) - getProgressFraction(left))[0];
}
