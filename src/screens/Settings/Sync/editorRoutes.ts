import type { CollectionName, RecordOf } from '@/database/records';
import type { RootRoutes } from '@/navigation/routes';
import { getCheckInPeriod } from '@/rules/checkIn';
import type { LocalDate } from '@/store/api/generated';
import { toEditTarget } from '@/store/journal/entries';

type Route = {
  [Name in keyof RootRoutes]: { name: Name; params?: RootRoutes[Name] };
}[keyof RootRoutes];

type RouteFinders = {
  [Name in CollectionName]?: (record: RecordOf<Name>, today: LocalDate) => Route | undefined;
};

const ROUTE_FINDERS: RouteFinders = {
  users: () => ({ name: 'PracticeSettings' }),
  // The forms edit the current day or week only.
  checkIns: ({ kind, localDate }, today) =>
    localDate === getCheckInPeriod(kind, today).localDate
      ? { name: kind === 'daily' ? 'DailyCheckIn' : 'WeeklyCheckIn' }
      : undefined,
  workouts: ({ id, status }) =>
    status === 'active'
      ? { name: 'ActiveWorkout' }
      : { name: 'WorkoutDetail', params: { workoutId: id } },
  routines: (routine) => ({ name: 'RoutineEditor', params: { routine } }),
  customExercises: (exercise) => ({ name: 'CustomExercise', params: { exercise } }),
  bodyMetrics: (metric) => ({ name: 'BodyMetricEditor', params: { metric } }),
  journalEntries: (entry) => ({ name: 'JournalEditor', params: toEditTarget(entry) }),
};

/** Returns the screen that edits `record`, if there is one. */
export function findEditorRoute<Name extends CollectionName>(
  collection: Name,
  record: RecordOf<Name>,
  today: LocalDate,
): Route | undefined {
  return ROUTE_FINDERS[collection]?.(record, today);
}
