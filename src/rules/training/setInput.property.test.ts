import fc from 'fast-check';

import { formatClock } from '../format';
import { numberLikeTexts, PROPERTY_OPTIONS } from '../testing/arbitraries';
import { parseDurationInput, parseRepsInput, parseWeightInput } from './setInput';

const isIntegerInRange = (value, min, max) =>
  Number.isInteger(value) && value >= min && value <= max;

test.each([
  ['weight in kg', (text) => parseWeightInput(text, 'kg'), (value) => value >= 0 && value <= 500],
  ['weight in lb', (text) => parseWeightInput(text, 'lb'), (value) => value >= 0 && value <= 500],
  ['rep count', parseRepsInput, (value) => isIntegerInRange(value, 1, 100)],
  ['duration', parseDurationInput, (value) => isIntegerInRange(value, 1, 86_400)],
])('an accepted %s is within the server’s limits', (_name, parseInput, isWithinLimits) => {
  fc.assert(
    fc.property(numberLikeTexts, (text) => {
      const result = parseInput(text);
      return !result.isValid || isWithinLimits(result.value);
    }),
    PROPERTY_OPTIONS,
  );
});

test('a duration under an hour round-trips through the timer’s format', () => {
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 3599 }), (value) => {
      expect(parseDurationInput(formatClock(value))).toEqual({ isValid: true, value });
    }),
    PROPERTY_OPTIONS,
  );
});
