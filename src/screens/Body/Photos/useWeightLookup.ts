import { useMeasureSeries } from '@/hooks/useMeasureSeries';
import { formatMeasure } from '@/rules/body/measures';
import { findNearestPoint } from '@/rules/body/series';
import { formatDate } from '@/rules/format';
import type { Photo } from '@/store/api/generated';
import { useListBodyMetricsQuery } from '@/store/body/metrics';

/** `findWeight` returns the weight for a photo. The label names a date that is not the photo's. */
export function useWeightLookup() {
  const { series, unit } = useMeasureSeries(useListBodyMetricsQuery().data, 'weightKg');

  function findWeight({ takenOn }: Photo) {
    const point = findNearestPoint(series, takenOn);
    if (!point) {
      return undefined;
    }
    const suffix = point.date === takenOn ? '' : ` on ${formatDate(point.date, 'short')}`;
    return { value: point.y, label: formatMeasure(point.y, unit) + suffix };
  }

  return { findWeight, unit };
}
