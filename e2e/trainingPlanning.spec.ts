import type { Locator } from '@playwright/test';

import { EXERCISES } from '@/rules/training/testing/fixtures';

import { expect, test } from './support/fixtures';
import type { Phone } from './support/Phone';
import { captureScreen } from './support/screenshots';
import { generateWorkout, launchWithBenchHistory, startChestWorkout } from './support/training';

/** Returns the catalog entry that each of `rows` names. */
async function readExercises(rows: Locator) {
  await rows.first().waitFor();
  return (await rows.allInnerTexts()).map((text) => {
    const exercise = EXERCISES.find(({ name }) => text.split('\n').includes(name));
    if (!exercise) {
      throw new Error(`row "${text}" names no catalog exercise`);
    }
    return exercise;
  });
}

const getPreviewRows = (phone: Phone) => phone.getByRole('button', /\d × \d/);

test('acceptance 3: the preview suggests 62.5 × 8 after 60 × 8', async ({ phone }) => {
  await launchWithBenchHistory(phone);

  await generateWorkout(phone, 'Chest');

  await expect(phone.getByText('Last: 60 × 8 → Today try: 62.5 × 8')).toBeVisible();
  await captureScreen(phone, 'training/preview');
});

test('acceptance 4: arms and strength give 45 to 55 minutes of arm work', async ({ phone }) => {
  await phone.launchAsNewMember();

  await generateWorkout(phone, 'Arms');

  for (const { muscles } of await readExercises(getPreviewRows(phone))) {
    expect(muscles.join()).toMatch(/biceps|triceps|forearms/);
  }
  await expect(phone.getByText(/^Strength · about (4[5-9]|5[0-5])\smin$/)).toBeVisible();
});

test('acceptance 5: a leg workout loads no injured knee', async ({ phone }) => {
  await phone.launchAsNewMember({ profile: { injuries: ['knee'] } });

  await generateWorkout(phone, 'Legs');
  await phone.pressButton(/^Warm-up · /);

  const exercises = await readExercises(getPreviewRows(phone));
  expect(exercises.flatMap(({ loadsParts }) => loadsParts)).not.toContain('knee');
  await captureScreen(phone, 'training/preview-injury');
});

test('acceptance 6: Add Exercise lists today’s muscles and inserts empty rows', async ({
  phone,
}) => {
  await launchWithBenchHistory(phone);
  await startChestWorkout(phone);

  await phone.pressButton('Add Exercise');
  await expect(phone.getByRole('heading', 'Add Exercise')).toBeVisible();
  for (const { muscles } of await readExercises(phone.getByRole('button', / · /))) {
    expect(muscles).toContain('chest');
  }
  await captureScreen(phone, 'training/add-exercise');
  await phone.pressButton(/^Machine chest press/);

  await expect(phone.getByRole('heading', 'Machine chest press')).toBeVisible();
  await expect(phone.getByRole('textbox', 'Set 1 weight')).toHaveValue('');
  await expect(phone.getByRole('textbox', 'Set 1 reps')).toHaveValue('');
});

test('an empty workout takes a member’s own exercise', async ({ phone }) => {
  await phone.launchAsNewMember();
  await phone.openTab('Physical');
  await phone.pressButton('Empty workout');
  await phone.getByText('An empty workout').waitFor();
  await captureScreen(phone, 'training/active-empty');
  await phone.pressButton('Add Exercise');

  await phone.fillField('Search exercises', 'Viking press');
  await captureScreen(phone, 'training/library-no-match');
  await phone.pressButton('Create exercise');
  await phone.getByRole('checkbox', 'Front delts').click();
  await captureScreen(phone, 'training/custom-exercise');
  await phone.pressButton('Save exercise');
  await phone.pressButton(/^Viking press/);

  await expect(phone.getByRole('heading', 'Viking press')).toBeVisible();
});

test('the daily challenge completes the physical pillar', async ({ phone }) => {
  await phone.launchAsNewMember();
  await phone.openTab('Physical');

  await phone.pressButton(/^Daily challenge/);
  await captureScreen(phone, 'training/challenge');
  await phone.pressButton('Mark as done');

  await expect(phone.getByLabel('Physical streak: 1 day')).toBeVisible();
});

test('a finished challenge cannot be done again that day', async ({ phone }) => {
  await phone.launchAsNewMember();
  await phone.openTab('Physical');
  await phone.pressButton(/^Daily challenge/);
  await phone.pressButton('Mark as done');

  await phone.pressButton(/^Daily challenge/);

  await expect(phone.getByText(/^Done for today\. A new one/)).toBeVisible();
  await expect(phone.getByRole('button', 'Mark as done')).toBeHidden();
  await captureScreen(phone, 'training/challenge-done');
});
