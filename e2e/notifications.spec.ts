import { signInSeededMember, type TestMember } from '@testing/testMember';

import type { LocalNotification } from '@/services/localNotifications';
import type { NotificationData } from '@/services/notificationTaps';
import type { User } from '@/store/api/generated';

import type { FakeLocalNotifications } from '../dev/FakeLocalNotifications';
import type { FakePush } from '../dev/FakePush';
import { createNamedMember, listOwnPosts, waitForCacheWrites } from './support/community';
import { configureFake } from './support/fakes';
import { expect, test } from './support/fixtures';
import type { Phone } from './support/Phone';
import { captureScreen } from './support/screenshots';
import { finishWorkout, logSet, saveBenchWorkout, startChestWorkout } from './support/training';

declare const services: { push: FakePush; localNotifications: FakeLocalNotifications };

/** Starts the app and waits until the server holds its device token. */
async function launchRegistered(phone: Phone, member: TestMember) {
  await Promise.all([phone.page.waitForResponse('**/device-token'), phone.launchAs(member)]);
}

async function listPushes({ page }: Phone, member: TestMember) {
  const { token } = await page.evaluate(() => services.push.deviceToken);
  return member.sendRequest<{ title: string; data: NotificationData }[]>(
    'GET',
    `/dev/pushes?token=${token}`,
  );
}

function listReminders({ page }: Phone): Promise<LocalNotification[]> {
  return page.evaluate(() => [...services.localNotifications.scheduledById.values()]);
}

async function createMemberWithWorkouts(workoutCount: number) {
  const member = await createNamedMember('Ada Osei');
  for (let ageDays = workoutCount + 1; ageDays > 1; ageDays--) {
    await saveBenchWorkout(member, { ageDays, weightKg: 60 });
  }
  return member;
}

async function openNotificationSettings(phone: Phone) {
  await phone.pressButton('Settings');
  await phone.pressButton(/^Notifications/);
}

test('acceptance 11: workout 10 brings its notification and badge once', async ({ phone }) => {
  const member = await createMemberWithWorkouts(9);
  await launchRegistered(phone, member);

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

test('a workout is shared from its summary only on request', async ({ phone }) => {
  const member = await createMemberWithWorkouts(1);
  await phone.launchAs(member);
  await startChestWorkout(phone);
  await logSet(phone, 1);
  await finishWorkout(phone);

  await phone.pressButton(/^Share with the community/);
  await expect(phone.getByLabel('Lifted: 500 kg')).toBeVisible();
  await captureScreen(phone, 'community/share-workout');
  expect(await listOwnPosts(member)).toEqual([]);
  await phone.pressButton('Post');

  await expect.poll(() => listOwnPosts(member)).toMatchObject([{ workout: { volumeKg: 500 } }]);
});

test('the grid shows earned badges and progress, also offline', async ({ phone }) => {
  await phone.launchAs(await signInSeededMember('aligned'));
  await phone.pressButton('Settings');
  await phone.pressButton(/^Badges/);
  await phone.getByText('Next up').waitFor();
  await captureScreen(phone, 'badges/grid');
  await phone.pressButton(/^100 workouts, locked/);
  await expect(phone.getByText(/^\d+ of 100 workouts$/)).toBeVisible();
  await captureScreen(phone, 'badges/locked');
  await phone.pressButton('Back');
  await phone.pressButton('Back');
  await phone.pressButton('Back');
  await waitForCacheWrites(phone);

  await phone.setOffline(true);
  await phone.restartApp();
  await phone.pressButton('Settings');
  await phone.pressButton(/^Badges/);

  await expect(phone.getByRole('button', /, (earned|locked)/)).toHaveCount(26);
});

test('a push tapped at a cold start opens its badge, which can be shared', async ({ phone }) => {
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
  await phone.pressButton('Share with the community');
  await captureScreen(phone, 'community/share-badge');
  await phone.pressButton('Post');
  await expect.poll(() => listOwnPosts(member)).toMatchObject([{ badge: { type: 'workouts10' } }]);
});

test('a record from another device reaches the bell live, and its push opens the workout', async ({
  phone,
}) => {
  const member = await createMemberWithWorkouts(1);
  await launchRegistered(phone, member);

  await saveBenchWorkout(member, { ageDays: 1, weightKg: 70 });

  await expect(phone.getByRole('button', 'Inbox, 1 unread')).toBeVisible();
  await expect.poll(() => listPushes(phone, member)).toHaveLength(1);
  const [push] = await listPushes(phone, member);
  await phone.page.evaluate((data) => services.push.emitTap(data), push?.data ?? {});
  await expect(phone.getByLabel(/^Set 1: 70 kg × 8/)).toBeVisible();
  await phone.pressButton('Back');
  await expect(phone.getByRole('button', 'Inbox')).toBeVisible();
});

test('a muted kind reaches the inbox without a push', async ({ phone }) => {
  const member = await createMemberWithWorkouts(9);
  await launchRegistered(phone, member);
  await phone.pressButton('Inbox');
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

test('a refused permission leaves every switch off and schedules nothing', async ({ phone }) => {
  await phone.launchAsNewMember();
  await openNotificationSettings(phone);
  await configureFake(phone, 'localNotifications', { isPermissionGranted: false });

  await phone.getByRole('switch', /^Mental/).click();

  await expect(phone.getByRole('button', 'Open system settings')).toBeVisible();
  await expect(phone.page.getByRole('switch', { checked: true })).toHaveCount(0);
  expect(await listReminders(phone)).toEqual([]);
  await captureScreen(phone, 'notifications/settings-denied');
});

test('a reminder opens its pillar, and skips a day on which that is done', async ({ phone }) => {
  const today = new Date().toISOString().slice(0, 10);
  const reminderTimeMs = Date.parse(`${today}T19:15:00Z`);
  const getNextTimeMs = async () =>
    Math.min(...(await listReminders(phone)).map(({ deliveryTimeMs }) => deliveryTimeMs));
  await phone.page.clock.install({ time: new Date(`${today}T00:01:00Z`) });
  await phone.launchAsNewMember({ ageDays: 7 });
  await openNotificationSettings(phone);
  await phone.getByRole('switch', /^Mental/).click();
  await captureScreen(phone, 'notifications/settings');
  await phone.pressButton(/^Mental reminder/);
  await phone.getByLabel('Time picker').fill('19:15');
  await expect.poll(getNextTimeMs).toBe(reminderTimeMs);

  const [reminder] = await listReminders(phone);
  await phone.page.evaluate(
    (data) => services.localNotifications.emitTap(data),
    reminder?.data ?? {},
  );
  await phone.pressButton('Write');
  await phone.fillField('Entry', 'A first line.');
  await phone.pressButton('Save');

  await expect.poll(getNextTimeMs).toBe(reminderTimeMs + 86_400_000);
});

test('the rest timer’s notification opens a minimised workout', async ({ phone }) => {
  await phone.launchAsNewMember();
  await startChestWorkout(phone);
  await phone.fillField('Set 1 weight', '40');
  await logSet(phone, 1);
  await phone.page.waitForFunction(() =>
    services.localNotifications.scheduledById.has('workoutTimer'),
  );
  await phone.pressButton('Minimise');

  await phone.page.evaluate(() => {
    const { localNotifications } = services;
    localNotifications.emitTap(localNotifications.scheduledById.get('workoutTimer')?.data ?? {});
  });

  await expect(phone.getByRole('heading', 'Bench press')).toBeVisible();
});
