import type { Pillar, PillarDay } from '@/store/api/generated';

import { isPillarDone, PILLARS } from '../pillarDay';

/** A pillar trails when it has less than this share of the leading pillar's days. */
const MIN_BALANCED_RATIO = 0.75;

export function countDoneDays(days: readonly PillarDay[], pillar: Pillar): number {
  return days.filter((day) => isPillarDone(day, pillar)).length;
}

export function listTrailingPillars(days: readonly PillarDay[]): Pillar[] {
  const maxCount = Math.max(...PILLARS.map((pillar) => countDoneDays(days, pillar)));
  return PILLARS.filter((pillar) => countDoneDays(days, pillar) < maxCount * MIN_BALANCED_RATIO);
}
