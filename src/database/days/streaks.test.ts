import { FakeSqlite } from '@testing/FakeSqlite';

import { createEmptyPillarDay } from '@/rules/pillarDay';
import { resetLapsedStreak } from '@/rules/streak';

import cases from '../../../server/testdata/rule-cases.json';
import { openDatabase } from '../database';
import { writeRecord } from '../records';
import { listStreaks } from './streaks';

test.each(cases.streak)('$name', async ({ doneDates, today, expectedCurrent, expectedBest }) => {
  const database = await openDatabase(new FakeSqlite(), 'member');
  await database.runTransaction(async (sql) => {
    for (const recordId of doneDates) {
      const day = { ...createEmptyPillarDay(recordId), mentalDone: true };
      await writeRecord(sql, { collection: 'pillarDays', recordId }, day);
    }
  });

  const streaks = await database.runQuery(listStreaks);

  expect(streaks.map((streak) => resetLapsedStreak(streak, today))).toMatchObject([
    { pillar: 'physical', current: 0, best: 0 },
    { pillar: 'mental', current: expectedCurrent, best: expectedBest },
    { pillar: 'spirit', current: 0, best: 0 },
  ]);
});
