import type { Exercise, Muscle, MuscleGroup, Prescription } from '@/store/api/generated';

import { isEligible, type Restrictions } from './eligibility';
import { listPrimaryGroups } from './muscles';
import { estimateTotalMinutes } from './prescription';

type WarmUpContext = Restrictions & { exercises: readonly Exercise[] };

export const MAX_WARM_UP_MINUTES = 5;
const TARGET_WARM_UP_MINUTES = 3.5;
const MAX_DRILL_MINUTES = MAX_WARM_UP_MINUTES - TARGET_WARM_UP_MINUTES;

/** The muscles around the joints that each group moves, by descending priority. */
const WARM_UP_MUSCLES: Record<MuscleGroup, readonly Muscle[]> = {
  chest: ['upperBack', 'frontDelts', 'chest', 'rearDelts'],
  back: ['upperBack', 'lats', 'lowerBack', 'rearDelts'],
  shoulders: ['frontDelts', 'rearDelts', 'traps', 'upperBack'],
  arms: ['biceps', 'forearms', 'triceps'],
  legs: ['hipFlexors', 'calves', 'hamstrings', 'adductors'],
  glutes: ['glutes', 'hipFlexors', 'hamstrings', 'adductors'],
  core: ['lowerBack', 'obliques', 'abs'],
};

/** Interleaves the groups' muscles, so that every group's first priority precedes any second. */
function listWarmUpMuscles(groups: readonly MuscleGroup[]): Muscle[] {
  const rankedMuscles = groups
    .flatMap((group) => WARM_UP_MUSCLES[group].map((muscle, rank) => ({ muscle, rank })))
    .sort((left, right) => left.rank - right.rank);
  return [...new Set(rankedMuscles.map(({ muscle }) => muscle))];
}

/** Orders the drills that target `muscles` round-robin, one drill per muscle in each round. */
function rankDrills(drills: readonly Exercise[], muscles: readonly Muscle[]): Exercise[] {
  const ranked = new Set<Exercise>();
  let previousSize;
  do {
    previousSize = ranked.size;
    for (const muscle of muscles) {
      const nextDrill = drills.find(
        (drill) => !ranked.has(drill) && drill.muscles.includes(muscle),
      );
      if (nextDrill) ranked.add(nextDrill);
    }
  } while (ranked.size > previousSize);
  return [...ranked];
}

function isWarmUpDrill({ mode, loadType, difficulty, estMinutesPerSet }: Exercise): boolean {
  return (
    mode === 'mobility' &&
    loadType === 'timed' &&
    difficulty === 'beginner' &&
    estMinutesPerSet <= MAX_DRILL_MINUTES
  );
}

/**
 * Builds 3–5 minutes of drills for `groups`. Drills repeat when few are eligible, and general
 * drills are used when injuries exclude every targeted one.
 */
export function buildWarmUpForGroups(
  groups: readonly MuscleGroup[],
  context: WarmUpContext,
): Prescription[] {
  if (groups.length === 0) return [];
  const eligible = context.exercises.filter(
    (exercise) => isWarmUpDrill(exercise) && isEligible(exercise, context),
  );
  const targeted = rankDrills(eligible, listWarmUpMuscles(groups));
  const drills = targeted.length > 0 ? targeted : eligible;

  const warmUp: Prescription[] = [];
  for (let setCount = 1; drills.length > 0; setCount += 1) {
    for (const [index, { id, durationSec }] of drills.entries()) {
      warmUp[index] = { exerciseId: id, mode: 'mobility', setCount, durationSec, restSec: 0 };
      if (estimateTotalMinutes(warmUp, drills) >= TARGET_WARM_UP_MINUTES) return warmUp;
    }
  }
  return warmUp;
}

/** Builds the warm-up for a routine, a repeated workout or any other list of exercises. */
export function buildWarmUp(
  mainExercises: readonly Exercise[],
  context: WarmUpContext,
): Prescription[] {
  const mainIds = new Set(mainExercises.map(({ id }) => id));
  const exercises = context.exercises.filter(({ id }) => !mainIds.has(id));
  return buildWarmUpForGroups(listPrimaryGroups(mainExercises), { ...context, exercises });
}
