import { randomUUID } from 'node:crypto';

import type { BodyMetric, LocalDate } from '@/store/api/generated';

import { roundToDecimals } from '../../decimal';
import { addLocalDays } from '../../localDate';

/** One weight a day, latest first: a slow loss with seasonal swings and daily noise. */
export function createDailyWeights(dayCount: number, lastDate: LocalDate): BodyMetric[] {
  return Array.from({ length: dayCount }, (_, age) => ({
    id: randomUUID(),
    revision: 1,
    date: addLocalDays(lastDate, -age),
    weightKg: roundToDecimals(
      78 + age / 200 + 1.5 * Math.sin(age / 58) + 0.6 * Math.sin(age ** 2),
      1,
    ),
  }));
}
