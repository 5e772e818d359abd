import { createStrongCsv, FITNOTES_CSV, HEVY_CSV } from '@testing/importFiles';

import { expect, test } from './support/fixtures';
import type { Phone } from './support/Phone';
import { captureScreen } from './support/screenshots';
import { generateWorkout } from './support/training';

async function launchOnImportScreen(phone: Phone) {
  await phone.launchAsNewMember();
  await phone.pressButton('Settings');
  await phone.pressButton(/^Import workouts/);
}

async function pickFile(phone: Phone, content: string) {
  await phone.chooseFile('Choose a file', {
    name: 'workouts.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from(content),
  });
}

async function confirmImport(phone: Phone) {
  await phone.pressButton(/^Import \d+ workouts?$/);
  await expect(phone.getByRole('heading', 'History imported')).toBeVisible();
}

test('the empty history offers an import, which then feeds the next hint', async ({ phone }) => {
  await phone.launchAsNewMember();
  await phone.openTab('Physical');
  await phone.getByText('No workouts yet').scrollIntoViewIfNeeded();
  await captureScreen(phone, 'training/physical-empty');
  await phone.pressButton('Import workouts');
  await captureScreen(phone, 'import/start');

  await pickFile(phone, HEVY_CSV);
  await confirmImport(phone);
  await phone.pressButton('Done');
  await phone.pressButton('Back');
  await generateWorkout(phone, 'Chest');

  await expect(phone.getByText('Last: 60 × 8 → Today try: 62.5 × 8')).toBeVisible();
});

test('an import sets records', async ({ phone }) => {
  await launchOnImportScreen(phone);
  await pickFile(phone, HEVY_CSV);
  await confirmImport(phone);
  await phone.restartApp();

  await phone.openTab('Physical');
  await phone.pressButton('Records');

  await expect(phone.getByRole('button', /^Bench press 60 kg × 8/)).toBeVisible();
});

test('the result names the heaviest imported records', async ({ phone }) => {
  await launchOnImportScreen(phone);
  const sets = [{}, { exerciseName: 'Squat (Barbell)', weight: 100, reps: 5 }];
  await pickFile(phone, createStrongCsv(sets));
  await phone.getByRole('radio', 'Kilograms').click();

  await confirmImport(phone);

  await expect(phone.getByText(/estimated max/)).toHaveText([/^100\skg × 5/, /^60\skg × 8/]);
  await captureScreen(phone, 'import/result');
});

test('a file chosen offline says so', async ({ phone }) => {
  await launchOnImportScreen(phone);
  await phone.setOffline(true);

  await pickFile(phone, HEVY_CSV);

  await expect(phone.getByText(/^You’re offline, or Tercet/)).toBeVisible();
  await captureScreen(phone, 'import/offline');
});

test('the preview lists counts, new exercises and skipped rows', async ({ phone }) => {
  await launchOnImportScreen(phone);
  const invalidSets = [{ reps: 877777 }, { date: 'soon' }, { exerciseName: '' }, { reps: 0 }];

  await pickFile(
    phone,
    createStrongCsv([
      {},
      ...invalidSets,
      { date: '2024-11-20 18:00:00', exerciseName: 'Zottman Thruster' },
    ]),
  );

  await expect(phone.getByLabel('Workouts: 2')).toBeVisible();
  await expect(phone.getByText('4 Mar to 20 Nov 2024')).toBeVisible();
  await expect(phone.getByText('Zottman Thruster')).toBeVisible();
  await expect(phone.getByText('Line 3')).toBeVisible();
  await expect(phone.getByText(/^The reps aren’t .*877777/)).toBeVisible();
  await captureScreen(phone, 'import/preview');
  await phone.pressButton('Show all 4 rows');
  await expect(phone.getByText('Line 6')).toBeVisible();
  await captureScreen(phone, 'import/skipped-rows');
});

test('a file without a unit is imported in the unit that the member gives', async ({ phone }) => {
  await launchOnImportScreen(phone);
  await pickFile(phone, createStrongCsv([{ weight: 135 }]));
  await expect(phone.getByRole('button', 'Import 1 workout')).toBeDisabled();

  await phone.getByRole('radio', 'Pounds').click();
  await confirmImport(phone);
  await phone.pressButton('See your history');
  await phone.pressButton(/^Push day/);

  await expect(phone.getByText('61.23 kg × 8')).toBeVisible();
});

test('a workout without a time shows no duration', async ({ phone }) => {
  await launchOnImportScreen(phone);
  await pickFile(phone, FITNOTES_CSV);
  await confirmImport(phone);

  await phone.pressButton('See your history');
  await phone.pressButton(/4 Mar 2024 · 480 kg$/);

  await expect(phone.getByText('4 Mar 2024 · Imported')).toBeVisible();
  await expect(phone.getByLabel(/^Time:/)).toBeHidden();
  await captureScreen(phone, 'import/workout');
});

test('the same file again adds nothing', async ({ phone }) => {
  await launchOnImportScreen(phone);
  await pickFile(phone, HEVY_CSV);
  await confirmImport(phone);
  await phone.pressButton('Done');

  await pickFile(phone, HEVY_CSV);

  await expect(phone.getByRole('heading', 'Nothing new')).toBeVisible();
  await expect(phone.getByText(/^1 workout from an earlier import/)).toBeVisible();
  await captureScreen(phone, 'import/nothing-new');
});

test('Undo empties the history again', async ({ phone }) => {
  await launchOnImportScreen(phone);
  await pickFile(phone, HEVY_CSV);
  await confirmImport(phone);
  await phone.pressButton('Done');
  await phone.getByText('1 workout from Hevy').waitFor();
  await captureScreen(phone, 'import/past', phone.getByText('1 workout from Hevy'));

  await phone.pressButton('Undo 1 workout from Hevy');
  await captureScreen(phone, 'import/undo');
  await phone.pressButton('Undo import');
  await expect(phone.getByText('Import undone')).toBeVisible();
  await phone.restartApp();
  await phone.openTab('Physical');

  await expect(phone.getByText('No workouts yet')).toBeVisible();
});

test('ambiguous dates prompt for the date order', async ({ phone }) => {
  await launchOnImportScreen(phone);
  await pickFile(phone, FITNOTES_CSV.replace('2024-03-04', '04/03/2024'));
  await expect(phone.getByRole('heading', 'How are the dates written?')).toBeVisible();
  await captureScreen(phone, 'import/date-order');

  await phone.getByRole('radio', 'Month first').click();

  await expect(phone.getByText('3 Apr 2024')).toBeVisible();
});

test('another kind of file is rejected with the reason', async ({ phone }) => {
  await launchOnImportScreen(phone);

  await pickFile(phone, 'Item,Price\nOats,2');

  await expect(phone.getByText(/isn’t a CSV export from Strong, Hevy or FitNotes/)).toBeVisible();
  await captureScreen(phone, 'import/unrecognized');
});

test('an upload shows its progress', async ({ phone }) => {
  await launchOnImportScreen(phone);
  await phone.page.route('**/imports?*', () => {});

  await pickFile(phone, HEVY_CSV);

  await expect(phone.getByRole('progressbar', 'Upload')).toBeVisible();
  await captureScreen(phone, 'import/progress');
});

test('a failed upload can be retried', async ({ phone }) => {
  await launchOnImportScreen(phone);
  await phone.page.route('**/imports?*', (route) => route.abort(), { times: 1 });
  await pickFile(phone, HEVY_CSV);

  await phone.pressButton('Retry');

  await expect(phone.getByRole('heading', 'Ready to import')).toBeVisible();
});
