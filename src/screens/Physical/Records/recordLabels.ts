import { formatCount } from '@/rules/format';
import { formatRoundedWeight, formatWeight } from '@/rules/units';
import type { LoadType, WeightUnit } from '@/store/api/generated';

/** Names the result of `getRecordValue`. */
export const RECORD_VALUE_LABELS: Record<LoadType, string> = {
  external: 'Est. max',
  bodyweight: 'One set',
  assisted: 'Assistance',
  timed: 'Time',
};

/** Formats a result of `getRecordValue`, or the difference of two. */
export function formatRecordValue(value: number, loadType: LoadType, unit: WeightUnit): string {
  if (loadType === 'bodyweight') {
    return formatCount(value, 'rep');
  }
  return loadType === 'assisted' ? formatWeight(value, unit) : formatRoundedWeight(value, unit);
}
