import { convertToKg } from '../units';
import { computeOverloadHint } from './overload';
import { createSet, getExercise } from './testing/fixtures';

function createSets(weightKg, repCounts, overrides = { targetReps: 8 }) {
  return repCounts.map((reps) => createSet({ weightKg, reps, ...overrides }));
}

function getHintText(exerciseId, lastSets, unit = 'kg') {
  const exercise = getExercise(exerciseId);
  return computeOverloadHint({ exercise, mode: exercise.mode, lastSets, unit })?.text;
}

describe('computeOverloadHint', () => {
  test('acceptance 3: adds 2.5 kg to the bench press when every target rep was reached', () => {
    expect(getHintText('bench-press', createSets(60, [8, 8, 8]))).toBe(
      'Last: 60 × 8 → Today try: 62.5 × 8',
    );
  });

  test.each([
    ['bench-press', 60, [8, 8, 6], 'Last: 60 × 6 → Today try: 60 × 7'],
    ['bench-press', 60, [7, 7, 7], 'Last: 60 × 7 → Today try: 60 × 8'],
    ['bench-press', 60, [11, 10], 'Last: 60 × 10 → Today try: 62.5 × 8'],
    ['dumbbell-curl', 13.75, [8], 'Last: 13.75 × 8 → Today try: 16.25 × 8'],
    ['back-squat', 100, [8, 8], 'Last: 100 × 8 → Today try: 105 × 8'],
    ['deadlift', 140, [8], 'Last: 140 × 8 → Today try: 145 × 8'],
    ['hip-thrust', 80, [8], 'Last: 80 × 8 → Today try: 85 × 8'],
    ['leg-press', 500, [8], 'Last: 500 × 8 → Today try: 500 × 9'],
    ['push-up', undefined, [8, 8], 'Last: 8 reps → Today try: 9 reps'],
    ['push-up', undefined, [100], 'Last: 100 reps → Today try: 100 reps'],
    ['pull-up', undefined, [2, 1], 'Last: 1 rep → Today try: 2 reps'],
    ['assisted-pull-up', 20, [8, 8], 'Last: 20 × 8 → Today try: 17.5 × 8'],
    ['assisted-pull-up', 20, [8, 5], 'Last: 20 × 5 → Today try: 20 × 6'],
    ['assisted-pull-up', 1, [8], 'Last: 1 × 8 → Today try: 0 × 8'],
    ['assisted-pull-up', 0, [8], 'Last: 0 × 8 → Today try: 0 × 9'],
  ])('%s at %s kg × %j with target 8 reads "%s"', (exerciseId, weightKg, repCounts, expected) => {
    expect(getHintText(exerciseId, createSets(weightKg, repCounts))).toBe(expected);
  });

  test.each([
    ['back-squat', 225, 'Last: 225 × 8 → Today try: 235 × 8'],
    ['bench-press', 135, 'Last: 135 × 8 → Today try: 140 × 8'],
  ])('steps %s from %d lb in lb', (exerciseId, weightLb, expected) => {
    expect(getHintText(exerciseId, createSets(convertToKg(weightLb, 'lb'), [8]), 'lb')).toBe(
      expected,
    );
  });

  test('suggests a loadable weight after a change of unit', () => {
    expect(getHintText('bench-press', createSets(60, [8]), 'lb')).toBe(
      'Last: 132.28 × 8 → Today try: 137.5 × 8',
    );
  });

  test('uses only the sets at the heaviest weight', () => {
    const sets = [...createSets(60, [8, 8]), ...createSets(50, [5])];
    expect(getHintText('bench-press', sets)).toBe('Last: 60 × 8 → Today try: 62.5 × 8');
  });

  test('takes a missing target from the first set', () => {
    expect(getHintText('bench-press', createSets(60, [10, 9], {}))).toBe(
      'Last: 60 × 9 → Today try: 60 × 10',
    );
  });

  test('adds five seconds to the shortest hold', () => {
    const sets = [createSet({ durationSec: 45 }), createSet({ durationSec: 40 })];
    expect(getHintText('plank', sets)).toBe('Last: 40\u00a0s → Today try: 45\u00a0s');
  });

  test.each([
    ['bench-press', 'Choose a starting weight'],
    ['push-up', 'Stop while your form is good'],
    ['rowing', undefined],
  ])('%s without history reads %j', (exerciseId, expected) => {
    expect(getHintText(exerciseId, [])).toBe(expected);
  });
});
