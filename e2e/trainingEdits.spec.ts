import { expect, test } from './support/fixtures';
import { captureScreen } from './support/screenshots';
import { generateWorkout, logSet, startChestWorkout } from './support/training';

test('Hurts swaps the exercise and keeps its logged sets', async ({ phone }) => {
  await phone.launchAsNewMember();
  await generateWorkout(phone, 'Legs');
  await phone.pressButton('Start without warm-up');
  await phone.fillField('Set 1 weight', '80');
  await logSet(phone, 1);

  await phone.pressButton('Hurts');
  await phone.getByRole('radio', 'Back').click();
  await captureScreen(phone, 'training/hurts-back');
  await phone.getByRole('radio', 'Front').click();
  await captureScreen(phone, 'training/hurts-front');
  await phone.getByRole('radio', 'Knee').click();
  await captureScreen(phone, 'training/hurts-swaps');
  await phone.pressButton('Swap and continue');

  await expect(phone.getByRole('button', /squat 80 × 8$/i)).toBeVisible();
  await phone.pressButton('Minimise');
  await expect(
    phone.getByText('Workouts leave out your knee for the rest of today.'),
  ).toBeVisible();
});

test('an exercise can be swapped', async ({ phone }) => {
  await phone.launchAsNewMember();
  await startChestWorkout(phone);

  await phone.pressButton('Exercise options');
  await captureScreen(phone, 'training/active-options');
  await phone.pressButton('Swap exercise');
  await captureScreen(phone, 'training/active-swap');
  await phone.pressButton(/^Machine chest press/);

  await expect(phone.getByRole('heading', 'Machine chest press')).toBeVisible();
});

test('an exercise can be given a note', async ({ phone }) => {
  await phone.launchAsNewMember();
  await startChestWorkout(phone);

  await phone.pressButton('Exercise options');
  await phone.pressButton('Note');
  await phone.fillField('Note', 'Seat on 4');
  await captureScreen(phone, 'training/note');
  await phone.pressButton('Save note');

  await expect(phone.getByRole('button', 'Finish')).toBeVisible();
  await expect(phone.getByText('Seat on 4')).toBeVisible();
});

test('a set can be made a warm-up set', async ({ phone }) => {
  await phone.launchAsNewMember();
  await startChestWorkout(phone);

  await phone.pressButton('Set 1 options');
  await captureScreen(phone, 'training/active-set-options');
  await phone.pressButton(/^Make it a warm-up set/);

  await expect(phone.getByRole('checkbox', 'Warm-up set done')).toBeVisible();
});

test('exercises can be reordered', async ({ phone }) => {
  await phone.launchAsNewMember();
  await startChestWorkout(phone);

  await phone.pressButton('Exercise options');
  await phone.pressButton('Reorder exercises');
  await phone.pressButton('Move Bench press down');
  await captureScreen(phone, 'training/active-reorder');
  await phone.pressButton('Close');

  await expect(phone.getByText(/^Exercise 2 of/)).toBeVisible();
});
