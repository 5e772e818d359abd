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

test('a reminder opens its pillar, and skips a day on which that is done', async ({ phone }) => {
  const today = new Date().toISOString().slice(0, 10);
  const reminderTimeMs = Date.parse(`${today}T19:15:00Z`);
  const getNextTimeMs = async () =>
    Math.min(...(await listReminders(phone)).map(({ deliveryTimeMs }) => deliveryTimeMs));
  await phone.page.clock.install({ time: new Date(`${today}T00:01:00Z`) });
  await phone.launchAsNewMember({ ageDays: 7 });
  await openNotificationSettings(phone);
  await phone.getByRole('switch', /^Mental/).click();
  await phone.getByRole('button', /^Mental reminder/).waitFor();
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
