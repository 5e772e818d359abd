import { createDataFile } from '@testing/FakeFiles';
import { createStrongCsv } from '@testing/importFiles';
import { TestDevice } from '@testing/TestDevice';
import { createTestMember } from '@testing/testMember';

import { addLocalDays } from '@/rules/localDate';

import { selectLocalDate } from '../member/selectors';
import { trainingApi } from '../training/queries';
import { importWorkouts, previewImport, undoImport } from './imports';

let phone;

beforeEach(async () => {
  phone = await TestDevice.createSignedIn(await createTestMember({ ageDays: 7 }));
});

/** One workout from yesterday, which is after sign-up. */
function createImportRequest() {
  const yesterday = addLocalDays(selectLocalDate(phone.store.getState()), -1);
  const csv = createStrongCsv([{ date: `${yesterday} 09:00:00` }]);
  const file = { ...createDataFile(csv, 'text/csv'), name: 'strong.csv', sizeBytes: csv.length };
  return { file, options: { weightUnit: 'kg' }, onProgress: () => undefined };
}

const runImport = () => phone.store.dispatch(importWorkouts(createImportRequest()));

test('a preview stores nothing', async () => {
  const preview = await phone.store.dispatch(previewImport(createImportRequest()));
  await phone.runSync();

  expect(preview.workoutCount).toBe(1);
  expect(await phone.listRecords('workouts')).toEqual([]);
});

test('the workouts are on the phone when the import resolves', async () => {
  await runImport();

  expect(await phone.listRecords('workouts')).toMatchObject([{ source: 'import' }]);
});

test('an imported workout completes no pillar', async () => {
  await runImport();

  expect(await phone.listRecords('pillarDays')).toEqual([]);
});

test('an imported workout is not counted as finished in Tercet', async () => {
  await runImport();

  const actual = await phone.store.dispatch(trainingApi.endpoints.countFinishedWorkouts.initiate());

  expect(actual.data).toBe(0);
});

test('undoing an import removes its workouts from the phone', async () => {
  const { id } = await runImport();

  await phone.store.dispatch(undoImport(id));

  expect(await phone.listRecords('workouts')).toEqual([]);
});
