import type { WorkoutProgress, WorkoutSession } from '@/rules/training/workoutSession';
import type { SqlConnection } from '@/services/sqlite';
import type { Workout } from '@/store/api/generated';

import type { DateRange } from '../days/pillarDays';
import { readStoredValue, type StoredValueKey } from '../storedValues';
import { queryRecord, queryRecords } from '../table';

export const WORKOUT_PAGE_SIZE = 20;

export type WorkoutCursor = Pick<Workout, 'localDate' | 'startedAt' | 'id'>;

const SELECT_FINISHED = `SELECT data FROM workouts WHERE status = 'done'`;
const NEWEST_FIRST = 'ORDER BY local_date DESC, started_at_ms DESC, id DESC';
const FROM_ACTIVE = `FROM workouts WHERE status = 'active' ${NEWEST_FIRST} LIMIT 1`;

export function getProgressKey(workoutId: string): StoredValueKey<WorkoutProgress> {
  return { scope: 'draft', name: `workoutProgress/${workoutId}` };
}

export async function readSession(sql: SqlConnection, workout: Workout): Promise<WorkoutSession> {
  return { ...(await readStoredValue(sql, getProgressKey(workout.id))), workout };
}

export async function findActiveSession(sql: SqlConnection): Promise<WorkoutSession | null> {
  const workout = await queryRecord<Workout>(sql, `SELECT data ${FROM_ACTIVE}`);
  return workout && readSession(sql, workout);
}

export async function findActiveWorkoutId(sql: SqlConnection): Promise<string | undefined> {
  return (await sql.getFirstAsync<{ id: string }>(`SELECT id ${FROM_ACTIVE}`, []))?.id;
}

/** Lists the finished workouts that are older than `cursor`, or the newest ones without it. */
export function listWorkoutPage(
  sql: SqlConnection,
  cursor: WorkoutCursor | null,
): Promise<Workout[]> {
  const condition = cursor ? 'AND (local_date, started_at_ms, id) < (?, ?, ?)' : '';
  return queryRecords(
    sql,
    `${SELECT_FINISHED} ${condition} ${NEWEST_FIRST} LIMIT ${WORKOUT_PAGE_SIZE}`,
    cursor ? [cursor.localDate, Date.parse(cursor.startedAt), cursor.id] : [],
  );
}

export function listWorkoutsInRange(sql: SqlConnection, range: DateRange): Promise<Workout[]> {
  return queryRecords(sql, `${SELECT_FINISHED} AND local_date BETWEEN ? AND ? ${NEWEST_FIRST}`, [
    range.firstDate,
    range.lastDate,
  ]);
}

/** An imported workout counts only when a watch also recorded it. */
export async function countFinishedWorkouts(sql: SqlConnection): Promise<number> {
  const row = await sql.getFirstAsync<{ workoutCount: number }>(
    `SELECT count(*) AS workoutCount FROM workouts
     WHERE status = 'done' AND (data ->> 'source' <> 'import' OR data ->> 'isWatchLinked')`,
    [],
  );
  return row?.workoutCount ?? 0;
}
