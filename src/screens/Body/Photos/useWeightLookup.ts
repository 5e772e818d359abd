import { formatMeasure } from '@/rules/body/measures';
import { findNearestPoint } from '@/rules/body/series';
import { formatDate } from '@/rules/format';
import type { Photo } from '@/store/api/generated';

import { useSeries } from '../useSeries';

/** `findWeight` returns the weight for a photo. The label names a date that is not the photo's. */
export function useWeightLookup() {
  const { series, unit } = useSeries('weightKg');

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
