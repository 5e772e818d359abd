import { formatPlayedTime } from './trackLabels';

test.each([
  [0, '0\u00a0min'],
  [10, '1\u00a0min'],
  [600, '10\u00a0min'],
])('%i s of practice is shown as %s', (playedSec, expected) => {
  expect(formatPlayedTime(playedSec)).toBe(expected);
});
