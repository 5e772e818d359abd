import type { WeightUnit } from '@/store/api/generated';

import { parseDecimal, parseInteger } from '../decimal';
import { formatQuantity } from '../format';
import { convertFromKg, convertToKg } from '../units';

export const MAX_WEIGHT_KG = 500;
export const MAX_REPS = 100;
export const MAX_DURATION_SEC = 86_400;

/** `message` is shown to the member beside the field. */
export type InputResult = { isValid: true; value: number } | { isValid: false; message: string };

/** Validates a weight typed in `unit`. The value is in kg. */
export function parseWeightInput(text: string, unit: WeightUnit): InputResult {
  const result = parseDecimal(text);
  if (!result.isValid) {
    const messages = {
      empty: 'Enter a weight',
      notANumber: 'Enter a number, such as 62.5',
      ambiguousSeparator: `${text.trim()} could mean thousands or decimals. Use up to two decimals`,
    };
    return { isValid: false, message: messages[result.error] };
  }
  if (result.value < 0) return { isValid: false, message: 'Enter a weight of 0 or more' };

  const weightKg = convertToKg(result.value, unit);
  if (weightKg > MAX_WEIGHT_KG) {
    const maxWeight = Math.floor(convertFromKg(MAX_WEIGHT_KG, unit));
    return { isValid: false, message: `Enter a weight up to ${formatQuantity(maxWeight, unit)}` };
  }
  return { isValid: true, value: weightKg };
}

export function parseRepsInput(text: string): InputResult {
  const reps = parseInteger(text, 1, MAX_REPS);
  return reps === undefined
    ? { isValid: false, message: `Enter whole reps from 1 to ${MAX_REPS}` }
    : { isValid: true, value: reps };
}

/** Validates seconds (`90`) or minutes and seconds (`1:30`). The value is in seconds. */
export function parseDurationInput(text: string): InputResult {
  const colonIndex = text.indexOf(':');
  const hasMinutes = colonIndex >= 0;
  const minutes = hasMinutes ? parseInteger(text.slice(0, colonIndex), 0, Infinity) : 0;
  const seconds = parseInteger(text.slice(colonIndex + 1), 0, hasMinutes ? 59 : Infinity);
  if (minutes === undefined || seconds === undefined) {
    return { isValid: false, message: 'Enter seconds, such as 90, or a time, such as 1:30' };
  }
  const durationSec = minutes * 60 + seconds;
  return durationSec >= 1 && durationSec <= MAX_DURATION_SEC
    ? { isValid: true, value: durationSec }
    : { isValid: false, message: 'Enter a time from 1 second to 24 hours' };
}
