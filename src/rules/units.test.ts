import fc from 'fast-check';

import {
  convertFromKg,
  convertToKg,
  formatRoundedWeight,
  formatWeight,
  formatWeightValue,
} from './units';

test.each([
  [135, 'lb', '135\u00a0lb'],
  [540, 'lb', '540\u00a0lb'],
  [13.75, 'lb', '13.75\u00a0lb'],
  [13.75, 'kg', '13.75\u00a0kg'],
])('shows a stored %d %s as %s', (weight, unit, expected) => {
  expect(formatWeight(convertToKg(weight, unit), unit)).toBe(expected);
});

test('round-trips every lb weight with two decimals', () => {
  const weights = fc.integer({ min: 0, max: 110_200 }).map((hundredths) => hundredths / 100);
  fc.assert(
    fc.property(weights, (weight) => {
      expect(convertFromKg(convertToKg(weight, 'lb'), 'lb')).toBe(weight);
    }),
    { seed: 1 },
  );
});

test('shows a kg weight in lb with two decimals', () => {
  expect(formatWeight(60, 'lb')).toBe('132.28\u00a0lb');
});

test('groups the thousands of a displayed weight', () => {
  expect(formatWeight(convertToKg(1002.5, 'lb'), 'lb')).toBe('1,002.5\u00a0lb');
});

test('does not group the thousands of a field’s value', () => {
  expect(formatWeightValue(convertToKg(1002.5, 'lb'), 'lb')).toBe('1002.5');
});

test('groups the thousands of a rounded weight', () => {
  expect(formatRoundedWeight(5839.6, 'kg')).toBe('5,840\u00a0kg');
});
