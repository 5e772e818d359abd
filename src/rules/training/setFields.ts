import type { LoadType, WeightUnit } from '@/store/api/generated';

import { formatWeightValue } from '../units';
import type { SetValues } from './overload';
import { parseDurationInput, parseRepsInput, parseWeightInput, type InputResult } from './setInput';

export type SetFieldName = keyof SetValues;

/** The values that a set needs before it can be logged. */
export const FIELDS_BY_LOAD_TYPE: Record<LoadType, readonly SetFieldName[]> = {
  external: ['weightKg', 'reps'],
  assisted: ['weightKg', 'reps'],
  bodyweight: ['reps'],
  timed: ['durationSec'],
};

const FIELD_PARSERS = {
  weightKg: parseWeightInput,
  reps: parseRepsInput,
  durationSec: parseDurationInput,
};

export function parseSetField(field: SetFieldName, text: string, unit: WeightUnit): InputResult {
  return FIELD_PARSERS[field](text, unit);
}

export function formatSetField(field: SetFieldName, values: SetValues, unit: WeightUnit): string {
  const value = values[field];
  if (value === undefined) return '';
  return field === 'weightKg' ? formatWeightValue(value, unit) : String(value);
}
