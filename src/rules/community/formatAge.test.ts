import { formatDate } from '../format';
import { formatAge } from './formatAge';

const NOW_MS = new Date('2027-03-20T12:00').getTime();

test.each([
  ['2027-03-20T12:05', 'Just now'],
  ['2027-03-20T11:01', '59\u00a0min ago'],
  ['2027-03-20T11:00', '1\u00a0h ago'],
  ['2027-03-19T11:00', '1 day ago'],
  ['2027-03-01T12:00', formatDate('2027-03-01', 'short')],
  ['2026-12-01T12:00', formatDate('2026-12-01', 'medium')],
])('formats %s as %s', (instant, expected) => {
  expect(formatAge(instant, NOW_MS)).toBe(expected);
});
