import { FakeSqlite } from '@testing/FakeSqlite';

import { parseSearchTerms } from '@/rules/searchText';

import { openDatabase } from '../database';
import { writeRecord } from '../records';
import { ENTRY_PAGE_SIZE, listJournalEntries, listMindsetResponses } from './journalEntries';

let database;

beforeEach(async () => {
  database = await openDatabase(new FakeSqlite(), 'id');
});

function insertEntry({ id = 'entry', localDate = '2027-01-08', ...fields }) {
  const entry = {
    id,
    kind: 'journal',
    body: 'text',
    localDate,
    createdAt: `${localDate}T08:00:00Z`,
    ...fields,
  };
  return database.runQuery((sql) =>
    writeRecord(sql, { collection: 'journalEntries', recordId: id }, entry),
  );
}

async function searchEntryIds(query, pageIndex) {
  const entries = await database.runQuery((sql) =>
    listJournalEntries(sql, parseSearchTerms(query), pageIndex),
  );
  return entries.map((entry) => entry.id);
}

test.each([
  ['CAFE', 'At the café'],
  ['café', 'At the cafe'],
  ['lodz', 'A day in Łódź'],
  ['strasse', 'Die Straße'],
  ['москва', 'МОСКВА'],
  ['שלום', 'שָׁלוֹם'],
  ['🌿', 'Calm 🌿'],
  ["didn't", 'I didn’t run'],
  ['  river,  walk ', 'A walk by the river'],
  ['morning river', 'A walk by the river'],
  ['100%', 'Gave it 100% today'],
])('the query %j finds the body %j', async (query, body) => {
  await insertEntry({ title: 'Slow morning', body });

  expect(await searchEntryIds(query)).toEqual(['entry']);
});

test.each(['%', 'w_lk', 'walk mountain', "' OR 1=1 --"])(
  'the query %j finds nothing',
  async (query) => {
    await insertEntry({ body: 'A walk by the river' });

    expect(await searchEntryIds(query)).toEqual([]);
  },
);

test('the oldest entry is on the last page', async () => {
  await insertEntry({ id: 'oldest', localDate: '2026-12-31' });
  for (let index = 0; index < ENTRY_PAGE_SIZE; index++) {
    await insertEntry({ id: `entry-${index}` });
  }

  expect(await searchEntryIds('', 1)).toEqual(['oldest']);
});

test('an exercise answered twice is listed once, with its latest response', async () => {
  await insertEntry({ id: 'later', kind: 'mindset', promptId: 'rest', localDate: '2027-01-08' });
  await insertEntry({ id: 'earlier', kind: 'mindset', promptId: 'rest', localDate: '2027-01-02' });

  const actual = await database.runQuery(listMindsetResponses);

  expect(actual).toMatchObject([{ exerciseId: 'rest', entryId: 'later' }]);
});
