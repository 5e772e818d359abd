import type { ChallengeCompletion, Workout } from '@/store/api/generated';

import type { Table } from '../table';
import { insertPerformances } from './performances';

const getId = (record: { id: string }) => record.id;

const workouts: Table<Workout> = {
  name: 'workouts',
  getId,
  toColumns: (workout) => ({
    status: workout.status,
    local_date: workout.localDate,
    started_at_ms: Date.parse(workout.startedAt),
  }),
  insertDerivedRows: insertPerformances,
};

const challengeCompletions: Table<ChallengeCompletion> = {
  name: 'challenge_completions',
  getId,
  toColumns: (completion) => ({ local_date: completion.localDate }),
};

export const trainingTables = {
  customExercises: { name: 'custom_exercises', getId },
  workouts,
  routines: { name: 'routines', getId },
  challengeCompletions,
};
