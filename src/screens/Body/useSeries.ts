import { useMemo } from 'react';

import { useAppSelector } from '@/hooks/useStore';
import { getDisplayUnit, type Measure } from '@/rules/body/measures';
import { buildSeries } from '@/rules/body/series';
import { useListBodyMetricsQuery } from '@/store/body/metrics';
import { selectUser } from '@/store/member/selectors';

/** Returns the history of `measure` in the member's unit. */
export function useSeries(measure: Measure) {
  const { weightUnit } = useAppSelector(selectUser);
  const { data: metrics } = useListBodyMetricsQuery();
  return useMemo(() => {
    const unit = getDisplayUnit(measure, weightUnit);
    return { unit, series: buildSeries(metrics ?? [], measure, unit) };
  }, [metrics, measure, weightUnit]);
}
