import type { LocalNotification } from '@/services/localNotifications';

import type { FakeLocalNotifications } from '../dev/FakeLocalNotifications';
import { configureFake } from './support/fakes';
import { expect, test } from './support/fixtures';
import type { Phone } from './support/Phone';
import { captureScreen } from './support/screenshots';
import { logSet, startChestWorkout } from './support/training';

declare const services: { localNotifications: FakeLocalNotifications };

function listReminders({ page }: Phone): Promise<LocalNotification[]> {
  return page.evaluate(() => [...services.localNotifications.scheduledById.values()]);
}

async function openNotificationSettings(phone: Phone) {
  await phone.pressButton('Settings');
  await phone.pressButton(/^Notifications/);
}

test('a denied permission leaves every switch off and schedules nothing', async ({ phone }) => {
  await phone.launchAsNewMember();
  await openNotificationSettings(phone);
  await configureFake(phone, 'localNotifications', { isPermissionGranted: false });

  await phone.getByRole('switch', /^Mental/).click();

  await expect(phone.getByRole('button', 'Open system settings')).toBeVisible();
  await expect(phone.page.getByRole('switch', { checked: true })).toHaveCount(0);
  expect(await listReminders(phone)).toEqual([]);
  await captureScreen(phone, 'notifications/settings-denied');
});

async function getNextReminderTimeMs(phone: Phone): Promise<number> {
  return Math.min(...(await listReminders(phone)).map(({ deliveryTimeMs }) => deliveryTimeMs));
}

/** Starts just after midnight, sets the Mental reminder to 19:15, and returns today's reminder time. */
async function launchWithMentalReminder(phone: Phone): Promise<number> {
  const today = new Date().toISOString().slice(0, 10);
  const reminderTimeMs = Date.parse(`${today}T19:15:00Z`);
  await phone.page.clock.install({ time: new Date(`${today}T00:01:00Z`) });
  await phone.launchAsNewMember({ ageDays: 7 });
  await openNotificationSettings(phone);
  await phone.getByRole('switch', /^Mental/).click();
  await phone.pressButton(/^Mental reminder/);
  await phone.getByLabel('Time picker').fill('19:15');
  await expect.poll(() => getNextReminderTimeMs(phone)).toBe(reminderTimeMs);
  return reminderTimeMs;
}

async function tapFirstReminder(phone: Phone): Promise<void> {
  const [reminder] = await listReminders(phone);
  await phone.page.evaluate(
    (data) => services.localNotifications.emitTap(data),
    reminder?.data ?? {},
  );
}

test('a reminder that is switched on offers its time', async ({ phone }) => {
  await phone.launchAsNewMember();
  await openNotificationSettings(phone);

  await phone.getByRole('switch', /^Mental/).click();

  await expect(phone.getByRole('button', /^Mental reminder/)).toBeVisible();
  await captureScreen(phone, 'notifications/settings');
});

test('a reminder opens its pillar', async ({ phone }) => {
  await launchWithMentalReminder(phone);

  await tapFirstReminder(phone);

  await expect(phone.getByRole('button', 'Write')).toBeVisible();
});

test('a reminder skips a day on which its pillar is done', async ({ phone }) => {
  const reminderTimeMs = await launchWithMentalReminder(phone);
  await tapFirstReminder(phone);

  await phone.pressButton('Write');
  await phone.fillField('Entry', 'A first line.');
  await phone.pressButton('Save');

  await expect.poll(() => getNextReminderTimeMs(phone)).toBe(reminderTimeMs + 86_400_000);
});

test('the rest timer’s notification opens a minimized workout', async ({ phone }) => {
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
