import { describeSchedule, sortByStatus } from './schedule';

const SCHEDULE = { startDate: '2027-01-10', endDate: '2027-01-16' };

test.each([
  ['2027-01-07', 'Starts in 3 days'],
  ['2027-01-09', 'Starts tomorrow'],
  ['2027-01-10', '7 days left'],
  ['2027-01-16', 'Last day'],
  ['2027-01-17', 'Finished'],
])('describes the schedule on %s as %s', (today, expected) => {
  expect(describeSchedule(SCHEDULE, today)).toContain(expected);
});

test('a challenge that finished at midnight moves behind the one that started', () => {
  const nextSchedule = { startDate: '2027-01-17', endDate: '2027-01-23' };

  expect(sortByStatus([SCHEDULE, nextSchedule], '2027-01-17')).toEqual([nextSchedule, SCHEDULE]);
});
