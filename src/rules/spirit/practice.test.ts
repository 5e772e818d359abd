import cases from '../../../server/testdata/rule-cases.json';
import { isPracticeComplete, measurePlayedSec } from './practice';

test.each(cases.practiceCompletion)('completion: $name', ({ playedSec, durationSec, expected }) => {
  expect(isPracticeComplete(playedSec, durationSec)).toBe(expected);
});

test.each([
  ['a regular status', 'playing', 0.25, 0.25, 0.25],
  ['one status after four minutes in the background', 'playing', 240, 240, 240],
  ['a status delivered in a burst', 'playing', 0.25, 0, 0.25],
  ['a status delivered long after the track stopped', 'playing', 30, 600, 30],
  ['a forward seek', 'playing', 120, 0.25, 0.25],
  ['a backward seek', 'playing', -15, 0.25, 0],
  ['a seek while paused', 'paused', 120, 300, 0],
  ['a seek after the clock was set back', 'playing', 120, -3600, 0],
])('played time of %s', (_name, state, advancedSec, elapsedSec, expected) => {
  const previous = { state, positionSec: 20, playbackRate: 1, receivedAtMs: 0 };
  const next = { ...previous, positionSec: 20 + advancedSec, receivedAtMs: elapsedSec * 1000 };

  expect(measurePlayedSec(previous, next)).toBe(expected);
});
