import { createTestMember, signInSeededMember } from '@testing/testMember';

import { convertToKg } from '@/rules/units';

import { expect, test } from './support/fixtures';
import { rejectRequests } from './support/rejectRequests';
import { captureScreen } from './support/screenshots';
import {
  completeWorkout,
  launchWithBenchHistory,
  listServerWorkouts,
  openLatestWorkout,
  saveBenchWorkout,
} from './support/training';

test('a day on the calendar leads to its workout', async ({ phone }) => {
  await phone.launchAs(await signInSeededMember('aligned'));
  await phone.openTab('Physical');
  await phone.getByRole('button', 'Generate').waitFor();
  await captureScreen(phone, 'training/physical');
  await phone.pressButton('All workouts');
  await phone.getByRole('heading', 'All workouts').waitFor();
  await captureScreen(phone, 'training/history');

  await phone.pressButton('Previous month');
  await phone.pressButton(/: 1 workout$/);
  await expect(phone.getByRole('button', / · /)).toHaveCount(1);
  await phone.pressButton(/ · /);

  await expect(phone.getByLabel(/^Set 1: /).first()).toBeVisible();
  await captureScreen(phone, 'training/detail');
});

test('History totals the month', async ({ phone }) => {
  const member = await createTestMember();
  await saveBenchWorkout(member, { ageDays: 0, weightKg: 60 });
  await saveBenchWorkout(member, { ageDays: 0, weightKg: 40 });
  await phone.launchAs(member);
  await phone.openTab('Physical');

  await phone.pressButton('All workouts');

  for (const label of ['Workouts: 2', 'Trained: 40 min', 'Volume: 2,400 kg']) {
    await expect(phone.getByLabel(label)).toBeVisible();
  }
});

test('scrolling the history loads pages back to the first workout', async ({ phone }) => {
  const member = await createTestMember({ ageDays: 60 });
  for (let ageDays = 1; ageDays <= 45; ageDays += 1) {
    await saveBenchWorkout(member, { ageDays, weightKg: ageDays });
  }
  await phone.launchAs(member);
  await phone.openTab('Physical');
  await phone.pressButton('All workouts');
  await phone.getByRole('heading', 'All workouts').hover();

  await expect(async () => {
    await phone.page.mouse.wheel(0, 2_000);
    expect(await phone.getByRole('button', /1,080 kg$/).count()).toBe(1);
  }).toPass();
});

test('the library finds an exercise and shows its chart', async ({ phone }) => {
  await phone.launchAs(await signInSeededMember('aligned'));
  await phone.openTab('Physical');

  await phone.pressButton('Exercises');
  await phone.getByRole('textbox', 'Search exercises').waitFor();
  await captureScreen(phone, 'training/library');
  await phone.fillField('Search exercises', 'bb bench');
  await phone.pressButton(/^Bench press/);
  await captureScreen(phone, 'training/exercise');

  await phone.getByRole('heading', 'Recent history').scrollIntoViewIfNeeded();
  await expect(phone.getByRole('img', /^Estimated max: /)).toBeVisible();
  await captureScreen(phone, 'training/exercise-chart');
});

test('Records filters its lifts by muscle', async ({ phone }) => {
  await phone.launchAs(await signInSeededMember('aligned'));
  await phone.openTab('Physical');
  await phone.pressButton('Records');
  await phone
    .getByText(/^\+\d+\skg in /)
    .first()
    .waitFor();
  await captureScreen(phone, 'training/records');

  await phone.getByRole('radio', 'Chest').click();

  await expect(phone.getByRole('button', /^Bench press/)).toBeVisible();
  await expect(phone.getByRole('button', /squat/i)).toHaveCount(0);
});

test('a record shows its gain in pounds', async ({ phone }) => {
  const member = await createTestMember({ ageDays: 30, profile: { weightUnit: 'lb' } });
  await saveBenchWorkout(member, { ageDays: 14, weightKg: convertToKg(585, 'lb') });
  await saveBenchWorkout(member, { ageDays: 7, weightKg: convertToKg(1002.5, 'lb') });
  await phone.launchAs(member);
  await phone.openTab('Physical');

  await phone.pressButton('Records');

  await expect(
    phone.getByRole('button', /^Bench press 1,002.5 lb × 8 .*\+529 lb in 7 days 1,270 lb/),
  ).toBeVisible();
  await captureScreen(phone, 'training/records-pounds');
});

test('correcting a set corrects the record', async ({ phone }) => {
  await launchWithBenchHistory(phone);
  await openLatestWorkout(phone);

  await phone.pressButton('Correct');
  await phone.pressButton('Correct Set 2: 60 kg × 8');
  await phone.fillField('Weight in kg', '70');
  await captureScreen(phone, 'training/correction');
  await phone.pressButton('Save correction');
  await phone.pressButton('Back');
  await phone.pressButton('Records');

  await expect(
    phone.getByRole('button', /^Bench press 70 kg × 8 .* 89 kg Est. max$/),
  ).toBeVisible();
});

test('Repeat previews the workout with its next weights', async ({ phone }) => {
  await launchWithBenchHistory(phone, 80);
  await openLatestWorkout(phone);

  await phone.pressButton('Repeat');

  await expect(phone.getByRole('button', /^1 Bench press 3 × 8 .* 82.5 × 8$/)).toBeVisible();
});

test('deleting a workout removes it from the server and from Records', async ({ phone }) => {
  const member = await launchWithBenchHistory(phone);
  await openLatestWorkout(phone);

  await phone.pressButton('Delete');
  await captureScreen(phone, 'training/detail-delete');
  await phone.pressButton('Delete workout');
  await phone.pressButton('Records');

  await expect(phone.getByRole('heading', 'No records yet')).toBeVisible();
  await captureScreen(phone, 'training/records-empty');
  await expect.poll(() => listServerWorkouts(member)).toEqual([]);
});

test('a rejected workout keeps its sets and says why', async ({ phone }) => {
  await phone.launchAsNewMember();
  await rejectRequests(phone, '/workouts');

  await completeWorkout(phone);
  await openLatestWorkout(phone);

  await expect(phone.getByText(/^Saved on this phone only/)).toBeVisible();
  await expect(phone.getByLabel('Set 1: 40 kg × 8')).toBeVisible();
  await captureScreen(phone, 'training/detail-rejected');
});
