import { teamCodeSchema, teamSchema } from './teamForms';

const TEAM = { name: 'Reset', metric: 'workouts', startDate: '2027-01-10' };

test.each(['abc234', ' ABC 234 ', 'abc-234'])('reads "%s" as ABC234', (code) => {
  expect(teamCodeSchema.parse({ code })).toEqual({ code: 'ABC234' });
});

test('rejects a code of five characters', () => {
  expect(teamCodeSchema.safeParse({ code: 'ABC 23' }).success).toBe(false);
});

test.each([
  ['2027-01-09', 'The end date can’t be before the start date'],
  ['2027-01-10', undefined],
  ['2028-01-10', undefined],
  ['2028-01-11', 'A challenge can last up to a year'],
])('the end date %s has the error %s', (endDate, expected) => {
  expect(teamSchema.safeParse({ ...TEAM, endDate }).error?.issues[0].message).toBe(expected);
});
