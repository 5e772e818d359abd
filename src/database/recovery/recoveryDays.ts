import type { SqlConnection } from '@/services/sqlite';
import type { RecoveryDay } from '@/store/api/generated';

import type { DateRange } from '../days/pillarDays';
import { queryRecords, type Table } from '../table';

export const recoveryDaysTable: Table<RecoveryDay> = {
  name: 'recovery_days',
  getId: (day) => day.localDate,
};

/** Lists the days that have a reading, oldest first. */
export async function listRecoveryDays(
  sql: SqlConnection,
  { firstDate, lastDate }: DateRange,
): Promise<RecoveryDay[]> {
  const query = 'SELECT data FROM recovery_days WHERE id BETWEEN ? AND ? ORDER BY id';
  const days = await queryRecords<RecoveryDay>(sql, query, [firstDate, lastDate]);
  return days.filter(({ source }) => source !== undefined);
}
