import { GROUP_BY_MUSCLE, MUSCLE_GROUPS, targetsGroup } from './muscles';
import { CHALLENGES, EXERCISES } from './testing/fixtures';

function listIds(predicate) {
  return EXERCISES.filter(predicate).map(({ id }) => id);
}

describe('exercises', () => {
  test('has at least 220 exercises', () => {
    expect(EXERCISES.length).toBeGreaterThanOrEqual(220);
  });

  test.each(['mobility', 'flex'])('has at least 25 %s exercises', (mode) => {
    expect(listIds((exercise) => exercise.mode === mode).length).toBeGreaterThanOrEqual(25);
  });

  test.each(['id', 'name'])('has no duplicate %s', (field) => {
    expect(new Set(EXERCISES.map((exercise) => exercise[field])).size).toBe(EXERCISES.length);
  });

  test('gives every exercise three distinct cues', () => {
    expect(listIds(({ cues }) => cues.length !== 3 || new Set(cues).size !== 3)).toEqual([]);
  });

  test.each(Object.keys(GROUP_BY_MUSCLE))('has an exercise whose main target is %s', (muscle) => {
    expect(listIds(({ muscles }) => muscles[0] === muscle)).not.toEqual([]);
  });

  test.each(MUSCLE_GROUPS)('has four strength exercises for %s without equipment', (group) => {
    const ids = listIds(
      (exercise) =>
        exercise.mode === 'strength' &&
        exercise.equipment.length === 0 &&
        targetsGroup(exercise, group),
    );
    expect(ids.length).toBeGreaterThanOrEqual(4);
  });

  test.each(['rowing', 'sled-push', 'battle-ropes', 'stair-climber'])('has %s as cardio', (id) => {
    expect(listIds(({ mode }) => mode === 'cardio')).toContain(id);
  });

  test('sets durationSec on exactly the timed exercises', () => {
    expect(listIds(({ durationSec }) => durationSec > 0)).toEqual(
      listIds(({ loadType }) => loadType === 'timed'),
    );
  });

  test('estimates enough time for both sides of a timed set', () => {
    const ids = listIds(
      ({ durationSec, isUnilateral, estMinutesPerSet }) =>
        durationSec * (isUnilateral ? 2 : 1) > estMinutesPerSet * 60,
    );
    expect(ids).toEqual([]);
  });

  test.each([
    ['knee', ['squat', 'lunge', 'jump', 'kneeExtension', 'kneeFlexion', 'locomotion']],
    ['ankle', ['squat', 'lunge', 'jump', 'calfRaise', 'locomotion', 'carry']],
    ['hip', ['squat', 'lunge', 'hinge', 'bridge', 'hipExtension', 'hipAbduction', 'hipAdduction']],
    ['hamstring', ['hinge', 'bridge', 'kneeFlexion']],
    ['lowerBack', ['squat', 'hinge', 'carry', 'trunkFlexion', 'trunkExtension', 'trunkRotation']],
    ['abdomen', ['trunkFlexion', 'trunkRotation', 'trunkStability']],
    ['shoulder', ['horizontalPush', 'inclinePush', 'verticalPush', 'dip', 'fly', 'raise']],
    ['shoulder', ['horizontalPull', 'verticalPull', 'pullover', 'reverseFly', 'shoulderRotation']],
    ['elbow', ['horizontalPush', 'dip', 'verticalPull', 'elbowFlexion', 'elbowExtension']],
    ['wrist', ['horizontalPush', 'verticalPush', 'dip', 'grip', 'carry']],
    ['chest', ['horizontalPush', 'inclinePush', 'dip', 'fly']],
    ['neck', ['shrug', 'verticalPush', 'trunkFlexion']],
  ])('loads the %s in every exercise of %j', (part, patterns) => {
    const ids = listIds(
      ({ movementPattern, loadsParts }) =>
        patterns.includes(movementPattern) && !loadsParts.includes(part),
    );
    expect(ids).toEqual([]);
  });

  test.each(['barbell', 'dumbbell', 'kettlebell'])('loads the wrist with every %s', (item) => {
    expect(
      listIds(
        ({ equipment, loadsParts }) => equipment.includes(item) && !loadsParts.includes('wrist'),
      ),
    ).toEqual([]);
  });

  test.each([
    ['chest', 'chest'],
    ['biceps', 'upperArm'],
    ['triceps', 'upperArm'],
    ['forearms', 'wrist'],
    ['lowerBack', 'lowerBack'],
    ['quads', 'thigh'],
    ['hamstrings', 'hamstring'],
    ['glutes', 'hip'],
    ['calves', 'ankle'],
  ])('marks every exercise for the %s as loading the %s', (muscle, part) => {
    expect(
      listIds(({ muscles, loadsParts }) => muscles.includes(muscle) && !loadsParts.includes(part)),
    ).toEqual([]);
  });
});

describe('daily challenges', () => {
  test('has at least 60 challenges', () => {
    expect(CHALLENGES.length).toBeGreaterThanOrEqual(60);
  });

  test('has no duplicate id', () => {
    expect(new Set(CHALLENGES.map(({ id }) => id)).size).toBe(CHALLENGES.length);
  });

  test.each(['standard', 'gentle'])('limits every %s variant to five minutes', (variant) => {
    expect(CHALLENGES.filter((challenge) => challenge[variant].durationSec > 300)).toEqual([]);
  });

  test('requires no equipment for a gentle variant', () => {
    expect(CHALLENGES.flatMap(({ gentle }) => gentle.equipment)).toEqual([]);
  });
});
