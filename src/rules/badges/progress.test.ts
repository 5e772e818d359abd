import { findNextBadge } from './progress';

const EARNED_BADGE = { progress: 1, target: 1, earnedAt: '2027-01-01T10:00:00Z' };

test('the next badge is the locked one with the largest share reached', () => {
  const expected = { progress: 5, target: 7 };

  expect(findNextBadge([EARNED_BADGE, { progress: 40, target: 100 }, expected])).toBe(expected);
});

test('there is no next badge once all are earned', () => {
  expect(findNextBadge([EARNED_BADGE])).toBeUndefined();
});
