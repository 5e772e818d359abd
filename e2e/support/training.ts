import { randomUUID } from 'node:crypto';

import { createTestMember, type TestMember } from '@testing/testMember';

import type { Workout, WorkoutInput, WorkoutPage } from '@/store/api/generated';

import { expect } from './fixtures';
import type { Phone } from './Phone';

const DAY_MS = 86_400_000;

/** Saves three sets of 8 bench presses on the server, `ageDays` days ago. */
export async function saveBenchWorkout(
  member: TestMember,
  { ageDays, weightKg }: { ageDays: number; weightKg: number },
): Promise<void> {
  const startedAtMs = Date.now() - ageDays * DAY_MS;
  const set = {
    exerciseId: 'bench-press',
    weightKg,
    reps: 8,
    targetReps: 8,
    done: true,
    isWarmup: false,
  };
  await member.sendRequest('POST', '/workouts', {
    id: randomUUID(),
    startedAt: new Date(startedAtMs).toISOString(),
    endedAt: new Date(startedAtMs + 20 * 60_000).toISOString(),
    status: 'done',
    muscles: ['chest'],
    modes: ['strength'],
    sets: [0, 1, 2].map((order) => ({ ...set, id: randomUUID(), order })),
  } satisfies WorkoutInput);
}

export async function launchWithBenchHistory(phone: Phone, weightKg = 60): Promise<TestMember> {
  const member = await createTestMember({ ageDays: 7 });
  await saveBenchWorkout(member, { ageDays: 2, weightKg });
  await phone.launchAs(member);
  return member;
}

/** Opens the preview of a strength workout for the chip `muscleLabel` alone. */
export async function generateWorkout(phone: Phone, muscleLabel: string): Promise<void> {
  await phone.openTab('Physical');
  const chips = phone.getByRole('group', 'Muscles').getByRole('checkbox');
  await chips.first().waitFor();
  for (const chip of await chips.all()) {
    await chip.setChecked((await chip.innerText()) === muscleLabel);
  }
  await phone.pressButton('Generate');
  await expect(phone.getByRole('heading', muscleLabel)).toBeVisible();
}

export async function startChestWorkout(phone: Phone): Promise<void> {
  await generateWorkout(phone, 'Chest');
  await phone.pressButton('Start without warm-up');
  await expect(phone.getByRole('heading', 'Bench press')).toBeVisible();
}

/** Ticks a set and waits until it is stored, which is when the progress bars change. */
export async function logSet(phone: Phone, setNumber: number): Promise<void> {
  const readProgress = () =>
    phone
      .getByRole('progressbar', /^(?!Time left)/)
      .evaluateAll((bars) => bars.map((bar) => bar.getAttribute('aria-valuenow')));
  const checkbox = phone.getByRole('checkbox', `Set ${setNumber} done`);
  await checkbox.waitFor();
  const previousProgress = await readProgress();
  await checkbox.click();
  await expect.poll(readProgress).not.toEqual(previousProgress);
}

/** Finishes a workout that still has open sets, and waits for its summary. */
export async function finishWorkout(phone: Phone): Promise<void> {
  await phone.pressButton('Finish');
  await phone.pressButton('Finish workout');
  await expect(phone.getByRole('heading', 'Strong work')).toBeVisible();
}

/** Completes the physical pillar with one set, and returns to the tabs. */
export async function completeWorkout(phone: Phone): Promise<void> {
  await startChestWorkout(phone);
  await phone.fillField('Set 1 weight', '40');
  await logSet(phone, 1);
  await finishWorkout(phone);
  await phone.pressButton('Done');
}

export async function openLatestWorkout(phone: Phone): Promise<void> {
  await phone.openTab('Physical');
  await phone
    .getByRole('button', /^Chest .* kg/)
    .first()
    .click();
}

/** Lists the member's finished workouts as the server holds them, newest first. */
export async function listServerWorkouts(member: TestMember): Promise<Workout[]> {
  const { items } = await member.sendRequest<WorkoutPage>('GET', '/workouts');
  return Promise.all(items.map(({ id }) => member.sendRequest<Workout>('GET', `/workouts/${id}`)));
}
