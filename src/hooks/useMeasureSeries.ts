import { useMemo } from 'react';

import { getDisplayUnit, type Measure } from '@/rules/body/measures';
import { buildSeries } from '@/rules/body/series';
import type { BodyMetric } from '@/store/api/generated';
import { selectUser } from '@/store/member/selectors';

import { useAppSelector } from './useStore';

/** Returns the history of `measure` in the member's unit. */
export function useMeasureSeries(metrics: BodyMetric[] | undefined, measure: Measure) {
  const { weightUnit } = useAppSelector(selectUser);
  return useMemo(() => {
    const unit = getDisplayUnit(measure, weightUnit);
    return { unit, series: buildSeries(metrics ?? [], measure, unit) };
  }, [metrics, measure, weightUnit]);
}
