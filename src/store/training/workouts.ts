import { readStoredValue, writeStoredValue } from '@/database/storedValues';
import { findLastPerformances } from '@/database/training/performances';
import { findActiveSession, getProgressKey } from '@/database/training/workouts';
import { removeHistogram } from '@/database/wearables/heartRateHistograms';
import { computeOverloadHint } from '@/rules/training/overload';
import { prescribeExercise } from '@/rules/training/prescription';
import { isWorkingSet } from '@/rules/training/records';
import {
  planInjurySwaps,
  swapOpenSets,
  type ExerciseSwap,
} from '@/rules/training/sessionExercises';
import { prescribeSwap } from '@/rules/training/swaps';
import { replaceSets } from '@/rules/training/workoutEdits';
import { getRemainingPrescription, listWorkoutExercises } from '@/rules/training/workoutExercises';
import type { TrainingContext, WorkoutPlan } from '@/rules/training/workoutPlan';
import { finishSession, type WorkoutSession } from '@/rules/training/workoutSession';
import { buildEmptySets, buildWorkoutSets } from '@/rules/training/workoutSets';
import { getMaxHeartRate, summarizeHeartRate } from '@/rules/wearables/heartRateZones';

import type { BodyPart, Exercise, Prescription, WorkoutSet } from '../api/generated';
import { markPillarDone } from '../days/pillarDays';
import type { AppThunk } from '../store';
import { invalidateStoredValue } from '../storedValues';
import { writeLocally, type LocalWrite } from '../sync/localWrite';
import { addTemporaryInjury, TEMPORARY_INJURIES_KEY } from './temporaryInjuries';
import { updateTimerNotifications } from './timerNotification';
import { refreshActiveSession, saveWorkout, writeSession } from './writeSession';

async function buildHintedSets(
  write: LocalWrite,
  plan: Pick<WorkoutPlan, 'warmUp' | 'main'>,
  { getExercise, unit }: TrainingContext,
): Promise<WorkoutSet[]> {
  const performancesById = await findLastPerformances(write.sql, plan.main);
  const getHint = ({ exerciseId, mode }: Prescription) => {
    const lastSets = performancesById[exerciseId]?.sets ?? [];
    return computeOverloadHint({ exercise: getExercise(exerciseId), mode, lastSets, unit });
  };
  return buildWorkoutSets(plan, getHint, write.createUuid);
}

/** Starts `plan` with prefilled sets. It does nothing while another workout is active. */
export const startWorkout =
  (plan: WorkoutPlan, context: TrainingContext): AppThunk =>
  async (dispatch) => {
    await dispatch(
      writeLocally(async (write) => {
        if (await findActiveSession(write.sql)) {
          return;
        }
        const { instant, timeZone, localDate } = write.timestamp;
        await saveWorkout(write, {
          id: write.createUuid(),
          startedAt: instant,
          timeZone,
          localDate,
          source: 'app',
          status: 'active',
          title: plan.title,
          muscles: plan.muscles,
          modes: plan.modes,
          exerciseNotes: {},
          sets: await buildHintedSets(write, plan, context),
          removedSetIds: [],
          revision: 0,
        });
      }),
    );
    await dispatch(refreshActiveSession());
  };

/** Appends `exercise` with empty sets, and makes it the current one. */
export const addExercise = (workoutId: string, exercise: Exercise, context: TrainingContext) =>
  writeSession(workoutId, (session, write) => {
    const { workout } = session;
    if (workout.sets.some((set) => set.exerciseId === exercise.id)) {
      return session;
    }
    const prescription = prescribeExercise(exercise, workout.modes, context);
    const sets = buildEmptySets(prescription, {
      createId: write.createUuid,
      startOrder: workout.sets.length,
    });
    return {
      ...session,
      workout: replaceSets(workout, [...workout.sets, ...sets]),
      currentExerciseId: exercise.id,
    };
  });

async function applySwap(
  write: LocalWrite,
  session: WorkoutSession,
  { originalId, replacement }: ExerciseSwap,
  context: TrainingContext,
): Promise<WorkoutSession> {
  const entries = listWorkoutExercises(session.workout.sets);
  const entry = entries.find(({ exerciseId }) => exerciseId === originalId);
  if (!entry || !replacement) {
    return swapOpenSets(session, originalId, []);
  }
  const swapped = [prescribeSwap(getRemainingPrescription(entry), replacement, context)];
  const plan = entry.isWarmUpDrill ? { warmUp: swapped, main: [] } : { warmUp: [], main: swapped };
  return swapOpenSets(session, originalId, await buildHintedSets(write, plan, context));
}

export const swapExercise = (workoutId: string, swap: ExerciseSwap, context: TrainingContext) =>
  writeSession(workoutId, (session, write) => applySwap(write, session, swap, context));

/** Takes the load off `part` for the rest of the workout and of today. */
export const reportInjury =
  (workoutId: string, part: BodyPart, context: TrainingContext): AppThunk =>
  async (dispatch) => {
    await dispatch(
      writeSession(workoutId, async (storedSession, write) => {
        await addTemporaryInjury(write, part);
        let session = storedSession;
        for (const swap of planInjurySwaps(storedSession, part, context)) {
          session = await applySwap(write, session, swap, context);
        }
        return session;
      }),
    );
    dispatch(invalidateStoredValue(TEMPORARY_INJURIES_KEY));
  };

export const finishWorkout = (workoutId: string, { exercises }: TrainingContext) =>
  writeSession(workoutId, async (session, write) => {
    if (session.workout.sets.some(isWorkingSet)) {
      await markPillarDone(write, 'physical', session.workout.localDate);
    }
    const { workout } = finishSession(exercises)(session, Date.now());
    const histogram = await removeHistogram(write.sql, workoutId);
    const heartRate = histogram
      ? summarizeHeartRate(histogram, getMaxHeartRate(write.user))
      : workout.heartRate;
    return { workout: { ...workout, heartRate } };
  });

export const deleteWorkout =
  (workoutId: string): AppThunk =>
  async (dispatch) => {
    const progressKey = getProgressKey(workoutId);
    const hadTimer = await dispatch(
      writeLocally(async (write) => {
        const progress = await readStoredValue(write.sql, progressKey);
        await writeStoredValue(write.sql, progressKey, null);
        await removeHistogram(write.sql, workoutId);
        await write.deleteRecord(
          { collection: 'workouts', recordId: workoutId },
          `/workouts/${workoutId}`,
        );
        return progress?.timer !== undefined;
      }),
    );
    if (hadTimer) {
      await dispatch(updateTimerNotifications([]));
    }
  };
