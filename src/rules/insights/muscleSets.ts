import type { Muscle, Workout } from '@/store/api/generated';

import { isWorkingSet } from '../training/records';
import type { TrainingContext } from '../training/workoutPlan';

interface MuscleSets {
  setCount: number;
  /** Most sets first. A set counts once for each of its exercise's primary muscles. */
  muscles: { muscle: Muscle; setCount: number; intensity: number }[];
}

/** Counts the done working sets of lifts. Cardio, mobility and stretches are left out. */
export function countMuscleSets(
  workouts: readonly Workout[],
  getExercise: TrainingContext['getExercise'],
): MuscleSets {
  const lifts = workouts
    .flatMap(({ sets }) => sets.filter(isWorkingSet))
    .map(({ exerciseId }) => getExercise(exerciseId))
    .filter(({ mode }) => mode === 'strength');
  const setCounts = new Map<Muscle, number>();
  for (const muscle of lifts.flatMap(({ muscles }) => muscles)) {
    setCounts.set(muscle, (setCounts.get(muscle) ?? 0) + 1);
  }
  const maxSetCount = Math.max(...setCounts.values());
  const muscles = [...setCounts]
    .map(([muscle, setCount]) => ({ muscle, setCount, intensity: setCount / maxSetCount }))
    .sort((left, right) => right.setCount - left.setCount);
  return { setCount: lifts.length, muscles };
}
