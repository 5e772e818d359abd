import type { SqlConnection } from '@/services/sqlite';
import type { CustomExercise, Routine } from '@/store/api/generated';

import { queryRecords } from '../table';

const BY_NAME = `ORDER BY lower(data ->> 'name'), id`;

export function listCustomExercises(sql: SqlConnection): Promise<CustomExercise[]> {
  return queryRecords(sql, `SELECT data FROM custom_exercises ${BY_NAME}`);
}

export function listRoutines(sql: SqlConnection): Promise<Routine[]> {
  return queryRecords(sql, `SELECT data FROM routines ${BY_NAME}`);
}
