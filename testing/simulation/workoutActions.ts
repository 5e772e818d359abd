import { findActiveSession } from '@/database/training/workouts';
import { createContext } from '@/rules/training/testing/fixtures';
import {
  addSet,
  removeSet,
  replaceSets,
  updateSet,
  type WorkoutEdit,
} from '@/rules/training/workoutEdits';
import type { Workout } from '@/store/api/generated';
import { BENCH_PLAN } from '@/store/training/testing/benchWorkout';
import { deleteWorkout, finishWorkout, startWorkout } from '@/store/training/workouts';
import { editWorkout } from '@/store/training/writeSession';

import type { Action, ActionContext } from './action';
import { toSetCell } from './cells';
import { OPEN_SET_VALUE, type Write } from './Model';

const trainingContext = createContext();

async function findActiveWorkout({ dispatch }: ActionContext): Promise<Workout | undefined> {
  const session = await dispatch((_dispatch, _getState, { database }) =>
    database.runQuery(findActiveSession),
  );
  return session?.workout;
}

function listSetWrites(previous: Workout, next: Workout): Write[] {
  const removedSets = previous.sets.filter(({ id }) => next.removedSetIds.includes(id));
  const writes: Write[] = removedSets
    .map((set) => toSetCell(next, set))
    .map(({ key, value }) => ({ key, value: null, replacedValue: value }));
  for (const set of next.sets) {
    const cell = toSetCell(next, set);
    const previousSet = previous.sets.find(({ id }) => id === set.id);
    const replacedValue = previousSet && toSetCell(previous, previousSet).value;
    if (cell.value !== replacedValue) {
      writes.push({ ...cell, replacedValue });
    }
  }
  return writes;
}

const startBenchPlan: Action = ({ dispatch, declareWrite, predictId }) => {
  const key = `workout/${predictId(0)}`;
  declareWrite({ key, value: 'active' });
  for (const offset of [1, 2, 3]) {
    declareWrite({ key: `${key}/set/${predictId(offset)}`, value: OPEN_SET_VALUE });
  }
  return dispatch(startWorkout(BENCH_PLAN, trainingContext));
};

const startOrEndWorkout: Action = async (context) => {
  const { dispatch, declareWrite, random } = context;
  const workout = await findActiveWorkout(context);
  if (!workout) {
    return startBenchPlan(context);
  }
  const key = `workout/${workout.id}`;
  if (random.drawBoolean(20)) {
    declareWrite({ key, value: null });
    return dispatch(deleteWorkout(workout.id));
  }
  const doneSets = workout.sets.filter(({ done }) => done);
  declareWrite({ key, value: 'done', replacedValue: 'active' });
  listSetWrites(workout, replaceSets(workout, doneSets)).forEach(declareWrite);
  return dispatch(finishWorkout(workout.id, trainingContext));
};

function generateRandomEdit(
  { random, uniqueWeightKg: weightKg }: ActionContext,
  { sets }: Workout,
): WorkoutEdit {
  const set = random.drawItem(sets);
  if (random.drawBoolean(80)) {
    return updateSet(set.id, { weightKg, reps: 8, done: true }, () => ({ weightKg }));
  }
  return sets.length > 3 ? removeSet(set.id) : addSet(set.exerciseId);
}

const changeSets: Action = async (context) => {
  const workout = (await findActiveWorkout(context)) ?? (await context.drawRecord('workouts'));
  if (!workout?.sets.length) {
    return startOrEndWorkout(context);
  }
  const applyEdit = generateRandomEdit(context, workout);
  return context.dispatch(
    editWorkout(workout.id, (previous, createId) => {
      const next = applyEdit(previous, createId);
      listSetWrites(previous, next).forEach(context.declareWrite);
      return next;
    }),
  );
};

export const WORKOUT_ACTIONS = [startOrEndWorkout, ...Array<Action>(6).fill(changeSets)];
