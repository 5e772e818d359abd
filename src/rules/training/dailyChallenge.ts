import type { DailyChallenge } from '@/store/api/generated';

import { isEligible, type Restrictions } from './eligibility';

const VARIANT_NAMES = ['standard', 'gentle'] as const;

export type ChallengeSelection = {
  challenge: DailyChallenge;
  /** The variants that may be offered, standard first. Never empty. */
  eligibleVariants: (typeof VARIANT_NAMES)[number][];
};

/**
 * Selects the challenge at `dayNumber` (days since 1970-01-01) modulo the list's length, or the
 * next one with an eligible variant.
 */
export function selectDailyChallenge(
  challenges: readonly DailyChallenge[],
  dayNumber: number,
  restrictions: Restrictions,
): ChallengeSelection | undefined {
  const startIndex = dayNumber % challenges.length;
  return [...challenges.slice(startIndex), ...challenges.slice(0, startIndex)]
    .map((challenge) => ({
      challenge,
      eligibleVariants: VARIANT_NAMES.filter((name) => isEligible(challenge[name], restrictions)),
    }))
    .find(({ eligibleVariants }) => eligibleVariants.length > 0);
}
