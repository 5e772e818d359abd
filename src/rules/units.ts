import type { WeightUnit } from '@/store/api/generated';

import { roundToDecimals } from './decimal';
import { formatQuantity } from './format';

const KG_PER_UNIT: Record<WeightUnit, number> = { kg: 1, lb: 0.45359237 };

/** The locale is fixed, so that the decimal separator matches that of `formatWeightValue`. */
const WEIGHT_FORMAT = new Intl.NumberFormat('en-GB');

/** Converts without rounding, so that `convertFromKg` returns exactly the typed weight. */
export function convertToKg(weight: number, unit: WeightUnit): number {
  return weight * KG_PER_UNIT[unit];
}

/** Converts to `unit`, rounded to two decimals. */
export function convertFromKg(weightKg: number, unit: WeightUnit): number {
  return roundToDecimals(weightKg / KG_PER_UNIT[unit], 2);
}

/** Formats without the unit, for fields and hints: `62.5`. */
export function formatWeightValue(weightKg: number, unit: WeightUnit): string {
  return String(convertFromKg(weightKg, unit));
}

/** Formats with the unit, for display: `62.5 kg` or `1,002.5 lb`. */
export function formatWeight(weightKg: number, unit: WeightUnit): string {
  return formatQuantity(WEIGHT_FORMAT.format(convertFromKg(weightKg, unit)), unit);
}

/** Formats a volume or an estimate as a whole number: `5,840 kg`. */
export function formatRoundedWeight(weightKg: number, unit: WeightUnit): string {
  return formatQuantity(WEIGHT_FORMAT.format(Math.round(convertFromKg(weightKg, unit))), unit);
}
