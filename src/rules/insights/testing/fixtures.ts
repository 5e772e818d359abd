import type { PillarDay } from '@/store/api/generated';

import { addLocalDays } from '../../localDate';
import { createEmptyPillarDay } from '../../pillarDay';

/** Returns consecutive days that start on the date of `createFinishedWorkout(0)`. */
export function createDays(overrides: Partial<PillarDay>[]): PillarDay[] {
  return overrides.map((override, dayIndex) => ({
    ...createEmptyPillarDay(addLocalDays('2018-01-01', dayIndex)),
    ...override,
  }));
}

export const ALL_PILLARS_DONE = { physicalDone: true, mentalDone: true, spiritDone: true };
