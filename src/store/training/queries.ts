import type { BaseQueryApi } from '@reduxjs/toolkit/query';

import { readRecord } from '@/database/records';
import { findChallengeCompletion } from '@/database/training/challengeCompletions';
import { listCustomExercises, listRoutines } from '@/database/training/library';
import { findLastPerformances, listRecentPerformances } from '@/database/training/performances';
import {
  listPersonalRecords,
  listWorkoutRecords,
  type ExerciseRecord,
} from '@/database/training/personalRecords';
import {
  countFinishedWorkouts,
  findActiveSession,
  listWorkoutPage,
  listWorkoutsInRange,
  WORKOUT_PAGE_SIZE,
  type WorkoutCursor,
} from '@/database/training/workouts';
import { convertCustomExercise } from '@/rules/training/customExercise';
import type { WorkoutSession } from '@/rules/training/workoutSession';
import type { SqlConnection } from '@/services/sqlite';

import type { CustomExercise, Exercise, Routine, Workout } from '../api/generated';
import { createLocalQuery, localApi } from '../api/localApi';
import { selectCatalog } from '../member/selectors';
import type { RootState } from '../rootReducer';

/** Like `createLocalQuery`, for a query that needs the catalog's and the member's exercises. */
function createExerciseQuery<Result, Argument>(
  query: (sql: SqlConnection, exercises: Exercise[], argument: Argument) => Promise<Result>,
) {
  return (argument: Argument, api: BaseQueryApi) => {
    const { exercises } = selectCatalog(api.getState() as RootState);
    return createLocalQuery(async (sql) => {
      const customExercises = (await listCustomExercises(sql)).map(convertCustomExercise);
      return query(sql, [...exercises, ...customExercises], argument);
    })(argument, api);
  };
}

export const trainingApi = localApi.injectEndpoints({
  endpoints: (build) => ({
    findActiveSession: build.query<WorkoutSession | null, void>({
      queryFn: createLocalQuery(findActiveSession),
      keepUnusedDataFor: 0,
      providesTags: ['workouts'],
    }),
    findWorkout: build.query({
      queryFn: createLocalQuery((sql, workoutId: string) => readRecord(sql, 'workouts', workoutId)),
      providesTags: ['workouts'],
    }),
    listRecentWorkouts: build.query<Workout[], void>({
      queryFn: createLocalQuery((sql) => listWorkoutPage(sql, null)),
      providesTags: ['workouts'],
    }),
    listWorkoutHistory: build.infiniteQuery<Workout[], void, WorkoutCursor | null>({
      infiniteQueryOptions: {
        initialPageParam: null,
        getNextPageParam: (page) => page[WORKOUT_PAGE_SIZE - 1],
      },
      queryFn: createLocalQuery((sql, { pageParam }) => listWorkoutPage(sql, pageParam)),
      providesTags: ['workouts'],
    }),
    listWorkoutsInRange: build.query({
      queryFn: createLocalQuery(listWorkoutsInRange),
      providesTags: ['workouts'],
    }),
    countFinishedWorkouts: build.query<number, void>({
      queryFn: createLocalQuery(countFinishedWorkouts),
      providesTags: ['workouts'],
    }),
    findLastPerformances: build.query({
      queryFn: createLocalQuery(findLastPerformances),
      providesTags: ['workouts'],
    }),
    listRecentPerformances: build.query({
      queryFn: createLocalQuery(listRecentPerformances),
      providesTags: ['workouts'],
    }),
    listExerciseRecords: build.query<ExerciseRecord[], void>({
      queryFn: createExerciseQuery((sql, exercises) => listPersonalRecords(sql, exercises)),
      providesTags: ['workouts', 'customExercises'],
    }),
    listWorkoutRecords: build.query({
      queryFn: createExerciseQuery(listWorkoutRecords),
      providesTags: ['workouts', 'customExercises'],
    }),
    listCustomExercises: build.query<CustomExercise[], void>({
      queryFn: createLocalQuery(listCustomExercises),
      providesTags: ['customExercises'],
    }),
    listRoutines: build.query<Routine[], void>({
      queryFn: createLocalQuery(listRoutines),
      providesTags: ['routines'],
    }),
    findChallengeCompletion: build.query({
      queryFn: createLocalQuery(findChallengeCompletion),
      providesTags: ['challengeCompletions'],
    }),
  }),
});

export const {
  useCountFinishedWorkoutsQuery,
  useFindActiveSessionQuery,
  useFindChallengeCompletionQuery,
  useFindLastPerformancesQuery,
  useFindWorkoutQuery,
  useListCustomExercisesQuery,
  useListExerciseRecordsQuery,
  useListRecentPerformancesQuery,
  useListRecentWorkoutsQuery,
  useListRoutinesQuery,
  useListWorkoutHistoryInfiniteQuery,
  useListWorkoutRecordsQuery,
  useListWorkoutsInRangeQuery,
} = trainingApi;
