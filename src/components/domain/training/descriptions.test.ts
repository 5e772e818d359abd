import { getWorkoutTitle } from './descriptions';

test.each([
  [['chest', 'back'], 'Chest and back'],
  [['chest', 'back', 'shoulders', 'arms'], 'Upper body'],
  [['chest', 'back', 'shoulders', 'legs'], 'Full body'],
])('a strength workout for %j is titled "%s"', (muscles, expected) => {
  expect(getWorkoutTitle({ muscles, modes: ['strength'] })).toBe(expected);
});
