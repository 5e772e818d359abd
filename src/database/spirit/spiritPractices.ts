import type { SpiritPractice } from '@/store/api/generated';

import type { Table } from '../table';

export const spiritPracticesTable: Table<SpiritPractice> = {
  name: 'spirit_practices',
  getId: (practice) => practice.id,
};
