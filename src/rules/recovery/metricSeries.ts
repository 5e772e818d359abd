import type { LocalDate, RecoveryDay } from '@/store/api/generated';

import { addLocalDays } from '../localDate';

export const HISTORY_DAY_COUNT = 14;

const METRICS = ['recoveryPct', 'hrvMs', 'sleepMin', 'restingHr'] as const;
export type Metric = (typeof METRICS)[number];

export interface MetricSeries {
  metric: Metric;
  /** One per date, ending today. `value` is absent on a date without a reading. */
  points: { localDate: LocalDate; value?: number }[];
  /** What the latest reading was compared with. Only HRV and resting heart rate have one. */
  baseline?: number;
}

function buildSeries(metric: Metric, days: readonly RecoveryDay[], today: LocalDate): MetricSeries {
  const latestDay = days.filter((day) => day[metric] !== undefined).at(-1);
  // SDNN and RMSSD are different scales, so a chart shows only the latest method.
  const comparableDays = days.filter(
    (day) => metric !== 'hrvMs' || day.hrvMethod === latestDay?.hrvMethod,
  );
  const baselines: Partial<Record<Metric, number>> = {
    hrvMs: latestDay?.energy?.baselineHrvMs,
    restingHr: latestDay?.energy?.baselineRestingHr,
  };
  const points = Array.from({ length: HISTORY_DAY_COUNT }, (_, index) => {
    const localDate = addLocalDays(today, index + 1 - HISTORY_DAY_COUNT);
    return {
      localDate,
      value: comparableDays.find((day) => day.localDate === localDate)?.[metric],
    };
  });
  return { metric, points, baseline: baselines[metric] };
}

/** Returns a series for each metric with a reading in `days`, which are in date order. */
export function listMetricSeries(days: readonly RecoveryDay[], today: LocalDate): MetricSeries[] {
  return METRICS.map((metric) => buildSeries(metric, days, today)).filter(({ points }) =>
    points.some(({ value }) => value !== undefined),
  );
}
