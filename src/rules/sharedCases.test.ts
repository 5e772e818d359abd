import cases from '../../server/testdata/rule-cases.json';
import { getDailyItem, getLocalDate, getNextMidnight } from './localDate';
import { computeScore } from './pillarDay';

test.each(cases.score)('score: $name', ({ doneCount, recoveryPct, expected }) => {
  expect(computeScore(doneCount, recoveryPct)).toBe(expected);
});

test.each(cases.localDate)('local date: $name', ({ instant, timeZone, expected }) => {
  expect(getLocalDate(new Date(instant), timeZone)).toBe(expected);
});

test.each(cases.nextMidnight)('next midnight: $name', ({ instant, timeZone, expected }) => {
  expect(getNextMidnight(new Date(instant), timeZone)).toEqual(new Date(expected));
});

test.each(cases.dailyIndex)('daily item: $name', ({ localDate, itemCount, expected }) => {
  const indexes = Array.from({ length: itemCount }, (_, index) => index);

  expect(getDailyItem(indexes, localDate)).toBe(expected);
});
