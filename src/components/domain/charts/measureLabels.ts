import type { Measure } from '@/rules/body/measures';

export const MEASURE_LABELS: Record<Measure, string> = {
  weightKg: 'Weight',
  bodyFatPct: 'Body fat',
  waistCm: 'Waist',
};
