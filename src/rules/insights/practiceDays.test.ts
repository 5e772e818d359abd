import { computeRollingMeans, fillPillarDays, listFinishedDays } from './practiceDays';
import { ALL_PILLARS_DONE, createDays } from './testing/fixtures';

test('a date without a stored day scores 0', () => {
  const range = { firstDate: '2017-12-31', lastDate: '2018-01-02' };

  const actual = fillPillarDays(createDays([{ score: 60 }]), range);

  expect(actual.map(({ score }) => score)).toEqual([0, 60, 0]);
});

test('today is not finished while a pillar is open', () => {
  expect(listFinishedDays(createDays([{}, { mentalDone: true }]), '2018-01-02')).toHaveLength(1);
});

test('today is finished once all three pillars are done', () => {
  expect(listFinishedDays(createDays([{}, ALL_PILLARS_DONE]), '2018-01-02')).toHaveLength(2);
});

test('a rolling mean covers at most seven values', () => {
  expect(computeRollingMeans([420, 0, 0, 0, 0, 0, 0, 0])).toEqual([
    420, 210, 140, 105, 84, 70, 60, 0,
  ]);
});
