import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import type { DailyChallenge, Exercise, WorkoutSet } from '@/store/api/generated';

import type { WorkoutRequest } from '../generateWorkout';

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
