import type { RecoveryDay } from '@/store/api/generated';

import type { Table } from '../table';

export const recoveryDaysTable: Table<RecoveryDay> = {
  name: 'recovery_days',
  getId: (day) => day.localDate,
};
