import type { SqlConnection } from '@/services/sqlite';
import type { CheckIn } from '@/store/api/generated';

import { queryRecord, type Table } from '../table';

export type CheckInPeriod = Pick<CheckIn, 'kind' | 'localDate'>;

export const checkInsTable: Table<CheckIn> = {
  name: 'check_ins',
  getId: (checkIn) => checkIn.id,
  toColumns: (checkIn) => ({ kind: checkIn.kind, local_date: checkIn.localDate }),
};

/** Another device's check-in can arrive while this one's is pending. The pending one is returned. */
export function findCheckIn(sql: SqlConnection, period: CheckInPeriod): Promise<CheckIn | null> {
  return queryRecord(
    sql,
    `SELECT data FROM check_ins WHERE kind = ? AND local_date = ? ORDER BY data ->> 'revision'`,
    [period.kind, period.localDate],
  );
}
