import { getCheckInPeriod, wasMemberOn } from './checkIn';

test.each([
  ['2027-01-03', '2027-01-03'],
  ['2027-01-09', '2027-01-03'],
  ['2027-01-10', '2027-01-10'],
])('the weekly check-in on %s is the one that opened on %s', (today, expected) => {
  expect(getCheckInPeriod('weekly', today).localDate).toBe(expected);
});

test.each([
  ['America/Denver', true],
  ['UTC', false],
])(
  'membership on Sunday after a sign-up at 02:00 UTC on Monday in %s is %s',
  (timeZone, expected) => {
    expect(wasMemberOn({ createdAt: '2027-01-04T02:00:00Z', timeZone }, '2027-01-03')).toBe(
      expected,
    );
  },
);
