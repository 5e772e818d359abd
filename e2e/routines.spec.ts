import { randomUUID } from 'node:crypto';

import { createTestMember, type MemberOptions } from '@testing/testMember';

import type { RoutineInput } from '@/store/api/generated';

import { expect, test } from './support/fixtures';
import type { Phone } from './support/Phone';
import { rejectRequests } from './support/rejectRequests';
import { captureScreen } from './support/screenshots';
import { finishWorkout, generateWorkout, logSet } from './support/training';

const EXERCISE_IDS_BY_ROUTINE = {
  'Lower body, heavy week before the regional meet': ['back-squat', 'bulgarian-split-squat'],
  'Upper A': ['bench-press', 'barbell-row', 'overhead-press', 'pull-up', 'hammer-curl'],
};

async function launchOnRoutines(phone: Phone, options?: MemberOptions) {
  const member = await createTestMember(options);
  for (const [name, exerciseIds] of Object.entries(EXERCISE_IDS_BY_ROUTINE)) {
    await member.sendRequest('POST', '/routines', {
      id: randomUUID(),
      name,
      muscles: [],
      modes: ['strength'],
      prescriptions: exerciseIds.map((exerciseId) => ({
        exerciseId,
        mode: 'strength',
        setCount: 4,
        targetReps: 8,
        restSec: 90,
      })),
    } satisfies RoutineInput);
  }
  await phone.launchAs(member);
  await phone.openTab('Physical');
  await phone.pressButton('Routines');
}

async function saveChestRoutine(phone: Phone) {
  await generateWorkout(phone, 'Chest');
  await phone.pressButton('Save as routine');
  await phone.fillField('Name', 'Push day');
  await phone.pressButton('Save routine');
  await phone.pressButton('Back');
  await phone.pressButton('Routines');
}

test('a routine saved offline opens with its exercises', async ({ phone }) => {
  await phone.launchAsNewMember();
  await phone.setOffline(true);
  await saveChestRoutine(phone);
  await phone.getByText('Waiting to sync').waitFor();
  await captureScreen(phone, 'training/routines-offline');

  await phone.pressButton('Train Push day');

  await expect(phone.getByRole('heading', 'Push day')).toBeVisible();
  await expect(phone.getByRole('button', /^1 Bench press/)).toBeVisible();
});

test('a routine built from nothing keeps its sets and reps', async ({ phone }) => {
  await phone.launchAsNewMember();
  await phone.openTab('Physical');
  await phone.pressButton('Routines');
  await phone.getByText('No routines yet').waitFor();
  await captureScreen(phone, 'training/routines-empty');

  await phone.pressButton('Create routine');
  await phone.fillField('Name', 'Five by five');
  await captureScreen(phone, 'training/routine-editor-empty');
  await phone.pressButton('Add Exercise');
  await phone.fillField('Search exercises', 'back squat');
  await phone.pressButton(/^Back squat/);
  await phone.pressButton(/^1 Back squat/);
  for (const groupName of ['Sets', 'Reps']) {
    await phone.getByRole('radiogroup', groupName).getByText('5', { exact: true }).click();
  }
  await captureScreen(phone, 'training/routine-exercise');
  await phone.pressButton('Close');
  await phone.pressButton('Save routine');
  await phone.pressButton('Train Five by five');

  await expect(phone.getByRole('button', /^1 Back squat 5 × 5/)).toBeVisible();
});

test('a routine says when it was last done', async ({ phone }) => {
  await launchOnRoutines(phone);
  await phone.pressButton('Train Upper A');
  await phone.pressButton('Start without warm-up');
  await phone.fillField('Set 1 weight', '40');
  await logSet(phone, 1);
  await finishWorkout(phone);
  await phone.pressButton('Done');

  await phone.pressButton('Routines');

  await expect(phone.getByText(/^Last done /)).toHaveCount(1);
  await captureScreen(phone, 'training/routines');
  await phone.pressButton('Edit Upper A');
  await captureScreen(phone, 'training/routine-editor');
});

test('a routine says how many exercises an injury changes', async ({ phone }) => {
  await launchOnRoutines(phone, { profile: { injuries: ['knee'] } });

  await expect(phone.getByText('2 exercises will change to suit you today')).toBeVisible();
  await captureScreen(phone, 'training/routines-injury');
});

test('a rejected routine says why in its editor', async ({ phone }) => {
  await phone.launchAsNewMember();
  await rejectRequests(phone, '/routines');
  await saveChestRoutine(phone);
  await phone.getByText('Needs your attention').waitFor();

  await phone.pressButton('Edit Push day');

  await expect(phone.getByText(/^Saved on this phone only/)).toBeVisible();
  await captureScreen(phone, 'training/routine-rejected');
});

test('a routine’s exercise takes its own rest', async ({ phone }) => {
  await launchOnRoutines(phone);
  await phone.pressButton('Edit Upper A');

  await phone.pressButton(/^1 Bench press/);
  await phone.getByRole('radio', '3:00').click();
  await phone.pressButton('Close');

  await expect(phone.getByRole('button', /^1 Bench press 4 × 8 · rest 3:00/)).toBeVisible();
});
