import type { BodyPart, Exercise, Experience, Prescription } from '@/store/api/generated';

import { isEligible, isWithinExperience, type Restrictions } from './eligibility';
import { listPrimaryGroups, targetsAnyGroup } from './muscles';
import { isSteadyCardio, prescribeExercise, type TrainingProfile } from './prescription';

type SwapContext = Restrictions & {
  exercises: readonly Exercise[];
  experience: Experience;
  /** Exercises that are already in the workout. */
  excludedIds?: readonly string[];
  /** A part to treat as injured in addition to `injuries`. */
  avoidedPart?: BodyPart;
};

/** Each criterion outweighs all those after it. */
function scoreSwap(candidate: Exercise, original: Exercise, experience: Experience): number {
  const criteria = [
    candidate.muscles.some((muscle) => original.muscles.includes(muscle)),
    isWithinExperience(candidate, experience),
    candidate.muscles[0] === original.muscles[0],
    candidate.movementPattern === original.movementPattern,
    candidate.isolation === original.isolation,
    candidate.loadType === original.loadType,
  ];
  return criteria.reduce((score, isMet) => score * 2 + Number(isMet), 0);
}

/**
 * Lists the eligible replacements for `original`, closest first. They share its mode and, except
 * for cardio, its muscle group. An empty result means that the exercise can only be skipped.
 */
export function rankSwaps(original: Exercise, context: SwapContext): Exercise[] {
  const { exercises, experience, equipment, excludedIds = [], avoidedPart } = context;
  const injuries = avoidedPart ? [...context.injuries, avoidedPart] : context.injuries;
  const groups = listPrimaryGroups([original]);
  return exercises
    .filter(
      ({ id, mode }) => mode === original.mode && id !== original.id && !excludedIds.includes(id),
    )
    .filter((exercise) => exercise.mode === 'cardio' || targetsAnyGroup(exercise, groups))
    .filter((exercise) => isEligible(exercise, { injuries, equipment }))
    .map((exercise) => ({ exercise, score: scoreSwap(exercise, original, experience) }))
    .sort((left, right) => right.score - left.score)
    .map(({ exercise }) => exercise);
}

/**
 * Prescribes `replacement` with the mode and set count of `original`. Steady cardio is limited to
 * its own set count, because one of its sets is as long as several intervals.
 */
export function prescribeSwap(
  original: Prescription,
  replacement: Exercise,
  profile: TrainingProfile,
): Prescription {
  const prescription = prescribeExercise(replacement, [original.mode], profile);
  const maxSetCount = isSteadyCardio(replacement) ? prescription.setCount : Infinity;
  return { ...prescription, setCount: Math.min(original.setCount, maxSetCount) };
}
