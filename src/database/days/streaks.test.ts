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

describe('once a streak of one day has been read', () => {
  let sqlite, database;

  const writeDay = (recordId, flags) =>
    database.runTransaction((sql) =>
      writeRecord(
        sql,
        { collection: 'pillarDays', recordId },
        flags && { ...createEmptyPillarDay(recordId), ...flags },
      ),
    );

  beforeEach(async () => {
    sqlite = new FakeSqlite();
    database = await openDatabase(sqlite, 'member');
    await writeDay('2026-10-26', { physicalDone: true });
    await database.runQuery(listStreaks);
  });

  test('reading it again takes one statement', async () => {
    sqlite.onStatement = jest.fn();

    await database.runQuery(listStreaks);

    expect(sqlite.onStatement).toHaveBeenCalledTimes(1);
  });

  test.each([
    ['a new', '2026-10-27', { physicalDone: true }, [2, 0, 0]],
    ['a changed', '2026-10-26', { physicalDone: true, spiritDone: true }, [1, 0, 1]],
    ['a deleted', '2026-10-26', null, [0, 0, 0]],
  ])('%s day refreshes it', async (_, localDate, flags, expected) => {
    await writeDay(localDate, flags);

    const streaks = await database.runQuery(listStreaks);

    expect(streaks.map(({ current }) => current)).toEqual(expected);
  });
});
