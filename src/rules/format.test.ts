import {
  formatClock,
  formatCount,
  formatDate,
  formatDateRange,
  formatList,
  formatMinutes,
  formatQuantity,
} from './format';

test.each([
  [84, '1:24'],
  [3725, '1:02:05'],
  [-3, '0:00'],
])('formatClock(%d) is %s', (durationSec, expected) => {
  expect(formatClock(durationSec)).toBe(expected);
});

test.each([
  [51.4, '51\u00a0min'],
  [59.6, '1\u00a0h'],
  [425, '7\u00a0h\u00a005'],
])('formatMinutes(%d) is %s', (durationMin, expected) => {
  expect(formatMinutes(durationMin)).toBe(expected);
});

test.each([
  [0, '0 entries'],
  [1, '1 entry'],
])('formatCount(%d) is %s', (count, expected) => {
  expect(formatCount(count, 'entry', 'entries')).toBe(expected);
});

test('formatQuantity joins the value and the unit with a no-break space', () => {
  expect(formatQuantity(54, 'bpm')).toBe('54\u00a0bpm');
});

test('formatList joins the last item with "and"', () => {
  expect(formatList(['chest', 'back', 'arms'])).toBe('chest, back and arms');
});

test.each([
  ['one date', '2027-01-16', ''],
  ['one year', '2027-01-08', `${formatDate('2027-01-08', 'short')} to `],
  ['two years', '2026-12-28', `${formatDate('2026-12-28', 'medium')} to `],
])('formatDateRange of %s names each year once', (_name, firstDate, expectedPrefix) => {
  expect(formatDateRange(firstDate, '2027-01-16')).toBe(
    expectedPrefix + formatDate('2027-01-16', 'medium'),
  );
});
