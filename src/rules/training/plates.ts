import type { WeightUnit } from '@/store/api/generated';

import { roundToDecimals } from '../decimal';
import { convertFromKg } from '../units';

/** All weights are in the member's unit. */
type PlateLoad = {
  barWeight: number;
  /** Heaviest first. */
  platesPerSide: number[];
  /** The part of the total weight that no pair of plates makes up. */
  remainder: number;
};

const BAR_WEIGHTS: Record<WeightUnit, number> = { kg: 20, lb: 45 };
const PLATE_WEIGHTS: Record<WeightUnit, readonly number[]> = {
  kg: [20, 15, 10, 5, 2.5, 1.25],
  lb: [45, 25, 10, 5, 2.5],
};

/** Loads a standard barbell. Returns undefined when `weightKg` is lighter than the bar. */
export function computePlateLoad(weightKg: number, unit: WeightUnit): PlateLoad | undefined {
  const barWeight = BAR_WEIGHTS[unit];
  let remainder = convertFromKg(weightKg, unit) - barWeight;
  if (remainder < 0) return undefined;

  const platesPerSide: number[] = [];
  for (const plate of PLATE_WEIGHTS[unit]) {
    while (remainder >= plate * 2) {
      platesPerSide.push(plate);
      remainder -= plate * 2;
    }
  }
  return { barWeight, platesPerSide, remainder: roundToDecimals(remainder, 2) };
}
