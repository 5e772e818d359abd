import type { Exercise, Mode, MuscleGroup, Prescription, WeightUnit } from '@/store/api/generated';

import type { Restrictions } from './eligibility';
import { generateWorkout, type GeneratedWorkout } from './generateWorkout';
import type { TrainingProfile } from './prescription';
import { adaptPrescriptions, type AdaptedRoutine } from './routines';
import { buildWarmUp } from './warmUp';

/** What the rules need to know about a member today. */
export type TrainingContext = Restrictions &
  TrainingProfile & {
    /** The exercises on offer: the catalog, and the member's own unless archived. */
    exercises: readonly Exercise[];
    /** Also resolves archived and unknown ids, which logged sets can hold. */
    getExercise: (exerciseId: string) => Exercise;
    unit: WeightUnit;
  };

export type WorkoutHeading = { title?: string; muscles: MuscleGroup[]; modes: Mode[] };
export type WorkoutFocus = WorkoutHeading & { targetMinutes: number };
export type WorkoutPlan = WorkoutHeading & { warmUp: Prescription[]; main: Prescription[] };

/** A focus to generate from, or the prescriptions of a routine or an earlier workout. */
export type PlanSource = WorkoutFocus | (WorkoutHeading & { prescriptions: Prescription[] });

/** How a plan differs from what its source asked for. */
export type PlanDeviations = Partial<
  Pick<GeneratedWorkout, 'shortfallReason' | 'omittedMuscles' | 'omittedModes'> &
    Pick<AdaptedRoutine, 'replacements' | 'removedIds'>
>;

export const EMPTY_PLAN: WorkoutPlan = { muscles: [], modes: [], warmUp: [], main: [] };

export function buildWorkoutPlan(
  source: PlanSource,
  context: TrainingContext,
  seed: number,
): WorkoutPlan & PlanDeviations {
  const { title, muscles } = source;
  const modes: Mode[] = source.modes.length > 0 ? source.modes : ['strength'];
  if ('targetMinutes' in source) {
    return { title, muscles, modes, ...generateWorkout({ ...context, ...source, seed }) };
  }
  const { prescriptions: main, ...deviations } = adaptPrescriptions(source.prescriptions, context);
  const mainExercises = main.map(({ exerciseId }) => context.getExercise(exerciseId));
  return {
    title,
    muscles,
    modes,
    main,
    warmUp: buildWarmUp(mainExercises, context),
    ...deviations,
  };
}
