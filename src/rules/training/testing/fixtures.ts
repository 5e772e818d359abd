import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import type { DailyChallenge, Exercise, Workout, WorkoutSet } from '@/store/api/generated';

import { addLocalDays } from '../../localDate';
import type { WorkoutRequest } from '../generateWorkout';
import type { TrainingContext } from '../workoutPlan';

const CONTENT_DIRECTORY = path.join(__dirname, '../../../../server/content');

function readContentList<Item>(relativePath: string): Item[] {
  return JSON.parse(readFileSync(path.join(CONTENT_DIRECTORY, relativePath), 'utf8')) as Item[];
}

export const EXERCISES = readdirSync(path.join(CONTENT_DIRECTORY, 'exercises'))
  .sort()
  .flatMap((fileName) => readContentList<Exercise>(`exercises/${fileName}`));
export const CHALLENGES = readContentList<DailyChallenge>('challenges.json');
export const ALL_EQUIPMENT = [...new Set(EXERCISES.flatMap(({ equipment }) => equipment))];
export const ALL_BODY_PARTS = [...new Set(EXERCISES.flatMap(({ loadsParts }) => loadsParts))];

export function getExercise(exerciseId: string): Exercise {
  const exercise = EXERCISES.find(({ id }) => id === exerciseId);
  if (!exercise) throw new Error(`exerciseId ${exerciseId} is not in the catalog`);
  return exercise;
}

/** Defaults to 50 minutes of chest strength for an uninjured intermediate in a full gym. */
export function createRequest(overrides: Partial<WorkoutRequest> = {}): WorkoutRequest {
  return {
    exercises: EXERCISES,
    muscles: ['chest'],
    modes: ['strength'],
    targetMinutes: 50,
    goals: [],
    experience: 'intermediate',
    injuries: [],
    equipment: ALL_EQUIPMENT,
    seed: 0,
    ...overrides,
  };
}

/** Defaults to a done working set of bench press without values. */
export function createSet(overrides: Partial<WorkoutSet> = {}): WorkoutSet {
  return {
    id: 'set',
    exerciseId: 'bench-press',
    order: 0,
    done: true,
    isWarmup: false,
    ...overrides,
  };
}

/** The ids are `<exerciseId>/1`, `<exerciseId>/2` and so on. */
export function createOpenSets(
  exerciseId: string,
  setCount: number,
  overrides: Partial<WorkoutSet> = {},
): WorkoutSet[] {
  return Array.from({ length: setCount }, (_, index) =>
    createSet({ id: `${exerciseId}/${index + 1}`, exerciseId, done: false, ...overrides }),
  );
}

/** Defaults to an active workout without muscles or modes. */
export function createWorkout(sets: WorkoutSet[], overrides: Partial<Workout> = {}): Workout {
  return {
    id: 'workout',
    localDate: '2026-01-01',
    startedAt: '2026-01-01T10:00:00Z',
    timeZone: 'UTC',
    source: 'app',
    status: 'active',
    muscles: [],
    modes: [],
    exerciseNotes: {},
    sets: sets.map((set, order) => ({ ...set, order })),
    removedSetIds: [],
    revision: 0,
    ...overrides,
  };
}

/** `dayIndex` counts days from 2018-01-01 and determines the id. */
export function createFinishedWorkout(dayIndex: number, sets: WorkoutSet[]): Workout {
  const localDate = addLocalDays('2018-01-01', dayIndex);
  return createWorkout(sets, {
    id: `workout/${dayIndex}`,
    status: 'done',
    localDate,
    startedAt: `${localDate}T10:00:00Z`,
  });
}

/** Defaults to the member of `createRequest`, who uses kg. */
export function createContext(overrides: Partial<TrainingContext> = {}): TrainingContext {
  const { exercises, goals, experience, injuries, equipment } = createRequest();
  return {
    exercises,
    goals,
    experience,
    injuries,
    equipment,
    getExercise,
    unit: 'kg',
    ...overrides,
  };
}
