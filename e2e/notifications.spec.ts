import type { User } from '@/store/api/generated';

import type { FakePush } from '../dev/FakePush';
import { expect, test } from './support/fixtures';
import {
  createMemberWithWorkouts,
  launchWithDeviceToken,
  listPushes,
} from './support/notifications';
import { captureScreen } from './support/screenshots';
import { finishWorkout, logSet, saveBenchWorkout, startChestWorkout } from './support/training';

declare const services: { push: FakePush };

test('acceptance 11: workout 10 brings its notification and badge once', async ({ phone }) => {
  const member = await createMemberWithWorkouts(9);
  await launchWithDeviceToken(phone, member);

  await startChestWorkout(phone);
  await phone.fillField('Set 1 weight', '60');
  await logSet(phone, 1);
  await finishWorkout(phone);

  await expect(phone.getByRole('button', /^New badge 10 workouts/)).toBeVisible();
  await captureScreen(phone, 'badges/summary');
  await expect
    .poll(() => listPushes(phone, member))
    .toMatchObject([{ title: 'Milestone: 10 workouts' }]);
  await saveBenchWorkout(member, { ageDays: 1, weightKg: 60 });
  await phone.restartApp();
  await phone.pressButton('Inbox, 1 unread');
  await expect(phone.getByText('Milestone: 10 workouts')).toHaveCount(1);
  await phone.pressButton(/^Milestone: 10 workouts/);
  await phone.pressButton('All badges');
  await expect(phone.getByRole('button', '10 workouts, earned')).toHaveCount(1);
});

test('a push tapped at a cold start opens its badge', async ({ phone }) => {
  const member = await createMemberWithWorkouts(10);
  await phone.launchAs(member);
  // The dev entry assigns `services` before it renders anything.
  await phone.page.addInitScript(() => {
    Object.defineProperty(globalThis, 'services', {
      set: ({ push }: typeof services) =>
        push.emitTap({ targetType: 'badge', targetId: 'workouts10' }),
    });
  });

  await phone.restartApp();

  await expect(phone.getByRole('heading', '10 workouts')).toBeVisible();
  await captureScreen(phone, 'badges/earned');
});

test('a record from another device raises the unread count without a reload', async ({ phone }) => {
  const member = await createMemberWithWorkouts(1);
  await launchWithDeviceToken(phone, member);

  await saveBenchWorkout(member, { ageDays: 1, weightKg: 70 });

  await expect(phone.getByRole('button', 'Inbox, 1 unread')).toBeVisible();
});

test('a record’s push opens its workout as read', async ({ phone }) => {
  const member = await createMemberWithWorkouts(1);
  await launchWithDeviceToken(phone, member);
  await saveBenchWorkout(member, { ageDays: 1, weightKg: 70 });
  await phone.getByRole('button', 'Inbox, 1 unread').waitFor();
  await expect.poll(() => listPushes(phone, member)).toHaveLength(1);
  const [push] = await listPushes(phone, member);

  await phone.page.evaluate((data) => services.push.emitTap(data), push?.data ?? {});

  await expect(phone.getByLabel(/^Set 1: 70\skg × 8/)).toBeVisible();
  await phone.pressButton('Back');
  await expect(phone.getByRole('button', 'Inbox')).toBeVisible();
});

test('a muted kind reaches the inbox without a push', async ({ phone }) => {
  const member = await createMemberWithWorkouts(9);
  await launchWithDeviceToken(phone, member);
  await phone.pressButton('Inbox');
  await phone.getByText('Nothing new').waitFor();
  await captureScreen(phone, 'notifications/inbox-empty');
  await phone.pressButton('Notification settings');
  await phone.getByRole('switch', /^Personal records/).click();
  await expect
    .poll(() => member.sendRequest<User>('GET', '/me'))
    .toMatchObject({ mutedNotificationKinds: ['personalRecord'] });
  await phone.pressButton('Back');

  await saveBenchWorkout(member, { ageDays: 1, weightKg: 70 });

  await expect(phone.getByText('New personal record')).toBeVisible();
  await expect
    .poll(() => listPushes(phone, member))
    .toMatchObject([{ title: 'Milestone: 10 workouts' }]);
  await captureScreen(phone, 'notifications/inbox');
});

test('Mark all read clears the bell', async ({ phone }) => {
  await phone.launchAs(await createMemberWithWorkouts(10));
  await phone.pressButton('Inbox, 1 unread');

  await phone.pressButton('Mark all read');

  await phone.pressButton('Back');
  await expect(phone.getByRole('button', 'Inbox')).toBeVisible();
});
