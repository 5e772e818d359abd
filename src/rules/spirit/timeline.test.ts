import { computeBreathLevel, findCaptionText } from './timeline';

const captions = [
  { startSec: 5, endSec: 7, text: 'Sit.' },
  { startSec: 8, endSec: 10, text: 'Breathe.' },
];

const phases = ['inhale', 'holdFull', 'exhale', 'holdEmpty'].map((action, index) => ({
  action,
  startSec: 10 + index * 4,
  endSec: 14 + index * 4,
}));

test.each([
  [4, undefined],
  [7.5, 'Sit.'],
  [8, 'Breathe.'],
  [14, undefined],
])('the caption at %d s is %s', (positionSec, expected) => {
  expect(findCaptionText({ captions }, positionSec)).toBe(expected);
});

test.each([
  [9, 0],
  [12, 0.5],
  [16, 1],
  [18, 1],
  [20, 0.5],
  [24, 0],
])('the breath level at %d s is %d', (positionSec, expected) => {
  expect(computeBreathLevel(phases, positionSec)).toBeCloseTo(expected);
});
