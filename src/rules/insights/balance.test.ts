import { listTrailingPillars } from './balance';
import { ALL_PILLARS_DONE, createDays } from './testing/fixtures';

const WITHOUT_SPIRIT = { physicalDone: true, mentalDone: true };

test('a pillar with half of the leading pillar’s days trails', () => {
  expect(listTrailingPillars(createDays([ALL_PILLARS_DONE, WITHOUT_SPIRIT]))).toEqual(['spirit']);
});

test('a pillar with three quarters of the leading pillar’s days does not trail', () => {
  const days = createDays([...Array(3).fill(ALL_PILLARS_DONE), WITHOUT_SPIRIT]);

  expect(listTrailingPillars(days)).toEqual([]);
});
