import type { SqlConnection } from '@/services/sqlite';
import type { LocalDate, PillarDay } from '@/store/api/generated';

import { queryRecords, type Table } from '../table';

/** Both dates are inclusive. */
export interface DateRange {
  firstDate: LocalDate;
  lastDate: LocalDate;
}

export const pillarDaysTable: Table<PillarDay> = {
  name: 'pillar_days',
  getId: (day) => day.localDate,
};

export function listPillarDays(sql: SqlConnection, range: DateRange): Promise<PillarDay[]> {
  return queryRecords(sql, 'SELECT data FROM pillar_days WHERE id BETWEEN ? AND ? ORDER BY id', [
    range.firstDate,
    range.lastDate,
  ]);
}
