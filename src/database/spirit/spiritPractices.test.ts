import { FakeSqlite } from '@testing/FakeSqlite';

import { openDatabase } from '../database';
import { getRecordKey, writeRecord } from '../records';
import { listPractices, summarizePractices } from './spiritPractices';

const START_TIMES = ['2027-01-04T07:00:00Z', '2027-01-03T21:00:00Z', '2027-01-04T21:00:00Z'];

let database;

beforeAll(async () => {
  database = await openDatabase(new FakeSqlite(), 'id');
  for (const startedAt of START_TIMES) {
    const practice = {
      id: startedAt,
      startedAt,
      localDate: startedAt.slice(0, 10),
      playedSec: 300,
    };
    await database.runQuery((sql) =>
      writeRecord(sql, getRecordKey('spiritPractices', practice), practice),
    );
  }
});

test('practices are listed newest first', async () => {
  const actual = await database.runQuery((sql) => listPractices(sql, 2));

  expect(actual.map((practice) => practice.startedAt)).toEqual([START_TIMES[2], START_TIMES[0]]);
});

test('last Sunday counts toward the total but not this week', async () => {
  const actual = await database.runQuery((sql) => summarizePractices(sql, '2027-01-06'));

  expect(actual).toMatchObject({ practiceCount: 3, totalSec: 900, weekSec: 600 });
  expect(actual.week.map((day) => day.playedSec)).toEqual([600, 0, 0, 0, 0, 0, 0]);
});
