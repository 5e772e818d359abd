import { createOpenSets, createWorkout, EXERCISES } from './testing/fixtures';
import {
  adjustTimer,
  completeSet,
  expireTimer,
  finishSession,
  getCurrentExercise,
  reopenSet,
  skipExercises,
  startTimer,
} from './workoutSession';

const workout = createWorkout([
  ...createOpenSets('arm-circles', 1, { isWarmup: true, mode: 'mobility', durationSec: 30 }),
  ...createOpenSets('bench-press', 2, { weightKg: 60, reps: 8, restSec: 90 }),
  ...createOpenSets('push-up', 1, { reps: 12 }),
]);
const START_MS = Date.parse(workout.startedAt);
const MINUTE_MS = 60_000;

const applyEdits = (...edits) =>
  edits.reduce((session, edit) => edit(session, START_MS), { workout });

test.each([
  ['stays while it has open sets', [completeSet('bench-press/2')], 'bench-press'],
  [
    'advances after its last set',
    [completeSet('bench-press/1'), completeSet('bench-press/2')],
    'push-up',
  ],
  ['returns to an earlier open exercise', [completeSet('push-up/1')], 'bench-press'],
  ['advances when skipped', [skipExercises(['bench-press'])], 'push-up'],
])('the current exercise %s', (_, edits, expectedId) => {
  expect(getCurrentExercise(applyEdits(...edits)).exerciseId).toBe(expectedId);
});

test('the first working set drops the open warm-up drills', () => {
  expect(applyEdits(completeSet('bench-press/1')).workout.removedSetIds).toEqual(['arm-circles/1']);
});

describe('timer', () => {
  test('15 seconds more moves the deadline', () => {
    const { timer } = applyEdits(completeSet('bench-press/1'), adjustTimer(15));
    expect(timer.deadlineMs).toBe(START_MS + 105_000);
  });

  test('shortening a rest past its end stops it', () => {
    expect(applyEdits(completeSet('bench-press/1'), adjustTimer(-90)).timer).toBeUndefined();
  });

  test('reopening a set stops its rest', () => {
    expect(
      applyEdits(completeSet('bench-press/1'), reopenSet('bench-press/1')).timer,
    ).toBeUndefined();
  });

  test.each([
    [29_999, false],
    [30_000, true],
  ])('after %i ms of a 30 s set, done is %s', (elapsedMs, expected) => {
    const session = applyEdits(startTimer('work', 'arm-circles/1', 30));
    expect(expireTimer(session, START_MS + elapsedMs).workout.sets[0].done).toBe(expected);
  });
});

describe('finishSession', () => {
  const session = completeSet('bench-press/1')({ workout }, START_MS + 10 * MINUTE_MS);
  const finishSessionAfter = (elapsedMin) =>
    finishSession(EXERCISES)(session, START_MS + elapsedMin * MINUTE_MS).workout;

  test('keeps the done sets only', () => {
    expect(finishSessionAfter(15).sets).toMatchObject([{ id: 'bench-press/1' }]);
  });

  test('gives a workout that began empty the muscles and modes of its sets', () => {
    expect(finishSessionAfter(15)).toMatchObject({ muscles: ['chest'], modes: ['strength'] });
  });

  test.each([
    ['now', 15, 15],
    ['at the last set when it was left overnight', 900, 10],
    ['at the start when the clock was set back', -60, 0],
  ])('ends %s', (_, elapsedMin, expectedMin) => {
    expect(Date.parse(finishSessionAfter(elapsedMin).endedAt)).toBe(
      START_MS + expectedMin * MINUTE_MS,
    );
  });
});
