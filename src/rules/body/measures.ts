import { z } from 'zod';

import type { BodyMetricInput, WeightUnit } from '@/store/api/generated';

import { parseDecimal, roundToDecimals } from '../decimal';
import { formatQuantity } from '../format';
import { convertToKg } from '../units';

export const MEASURES = ['weightKg', 'bodyFatPct', 'waistCm'] as const;
export type Measure = (typeof MEASURES)[number];

/** The unit in which a member types and reads a measure. */
export interface DisplayUnit {
  symbol: string;
  /** Multiplying a displayed value by this gives the stored value. */
  factor: number;
}

/** The limits of `BodyMetricInput`, in stored units. */
const LIMITS: Record<Measure, { min: number; max: number }> = {
  weightKg: { min: 1, max: 500 },
  bodyFatPct: { min: 1, max: 80 },
  waistCm: { min: 20, max: 300 },
};

/** A member who weighs in pounds measures in inches. */
export function getDisplayUnit(measure: Measure, weightUnit: WeightUnit): DisplayUnit {
  return {
    weightKg: { symbol: weightUnit, factor: convertToKg(1, weightUnit) },
    bodyFatPct: { symbol: '%', factor: 1 },
    waistCm: weightUnit === 'lb' ? { symbol: 'in', factor: 2.54 } : { symbol: 'cm', factor: 1 },
  }[measure];
}

/** Formats a value that is already in `unit`: `82.4 kg` or `21%`. */
export function formatMeasure(value: number, { symbol }: DisplayUnit): string {
  const roundedValue = roundToDecimals(value, 2);
  return symbol === '%' ? `${roundedValue}%` : formatQuantity(roundedValue, symbol);
}

/** Formats a difference that is already in `unit`: `+0.4 kg` or `−2 cm`. */
export function formatChange(change: number, unit: DisplayUnit): string {
  const magnitude = roundToDecimals(Math.abs(change), 1);
  return magnitude === 0
    ? 'No change'
    : `${change > 0 ? '+' : '−'}${formatMeasure(magnitude, unit)}`;
}

export function toMetricFormValues(metric: Omit<BodyMetricInput, 'id'>, weightUnit: WeightUnit) {
  function formatField(measure: Measure): string {
    const value = metric[measure];
    const { factor } = getDisplayUnit(measure, weightUnit);
    return value === undefined ? '' : String(roundToDecimals(value / factor, 2));
  }
  return {
    date: metric.date,
    weightKg: formatField('weightKg'),
    bodyFatPct: formatField('bodyFatPct'),
    waistCm: formatField('waistCm'),
  };
}

/** Parses values typed in the member's units into stored units. A blank field is undefined. */
export function createMetricSchema(weightUnit: WeightUnit) {
  return z
    .object({
      date: z.iso.date(),
      weightKg: createMeasureSchema('weightKg', weightUnit),
      bodyFatPct: createMeasureSchema('bodyFatPct', weightUnit),
      waistCm: createMeasureSchema('waistCm', weightUnit),
    })
    .refine((metric) => MEASURES.some((measure) => metric[measure] !== undefined), {
      path: ['weightKg'],
      message: 'Enter your weight, body fat or waist',
    });
}

function createMeasureSchema(measure: Measure, weightUnit: WeightUnit) {
  const unit = getDisplayUnit(measure, weightUnit);
  const { min, max } = LIMITS[measure];
  const range = `${Math.ceil(min / unit.factor)} to ${formatMeasure(Math.floor(max / unit.factor), unit)}`;

  return z.string().transform((text, context) => {
    if (text.trim() === '') {
      return undefined;
    }
    const result = parseDecimal(text);
    const value = result.isValid ? result.value * unit.factor : NaN;
    if (value >= min && value <= max) {
      return value;
    }
    const isAmbiguous = !result.isValid && result.error === 'ambiguousSeparator';
    context.addIssue(isAmbiguous ? 'Use up to two decimals' : `Enter a number from ${range}`);
    return z.NEVER;
  });
}
