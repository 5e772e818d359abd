import type { TestMember } from '@testing/testMember';

import type { PillarDayFlags, Today } from '@/store/api/generated';

import { expect, test } from './support/fixtures';
import type { Phone } from './support/Phone';
import { captureScreen } from './support/screenshots';

const getToday = (member: TestMember) => member.sendRequest<Today>('GET', '/today');

async function setTodayFlags(member: TestMember, flags: PillarDayFlags) {
  await member.sendRequest('PUT', `/pillar-days/${(await getToday(member)).localDate}`, flags);
}

async function rateCheckIn(phone: Phone) {
  await phone.pressButton(/^Check in/);
  for (const rating of ['Mood 4: Good', 'Energy 3: Steady', 'Soreness 2: Slight']) {
    await phone.getByRole('radio', rating).click();
  }
}

test('acceptance 1: a new account has three open tasks, no streaks and no wearable', async ({
  phone,
}) => {
  await phone.launchAsNewMember();

  for (const pillar of ['Physical', 'Mental', 'Spirit']) {
    await expect(phone.getByRole('button', new RegExp(`^${pillar}, not done`))).toBeVisible();
    await expect(phone.getByLabel(`${pillar} streak: 0 days`)).toBeVisible();
  }
  await expect(phone.getByText('Connect a wearable')).toBeVisible();
  await captureScreen(phone, 'today/empty');
});

test('a day completed on another device is celebrated once', async ({ phone }) => {
  const member = await phone.launchAsNewMember();
  await setTodayFlags(member, { physicalDone: true, mentalDone: true, spiritDone: true });

  await phone.restartApp();
  await expect(phone.getByRole('heading', 'All three')).toBeVisible();
  await captureScreen(phone, 'today/celebration');
  await phone.pressButton('Continue');
  await expect.poll(async () => (await getToday(member)).pillarDay.celebrated).toBe(true);
  await phone.restartApp();

  await expect(phone.getByText('Three of three')).toBeVisible();
  await expect(phone.getByRole('heading', 'All three')).toBeHidden();
});

test('a check-in saved offline survives a restart and then syncs', async ({ phone }) => {
  const member = await phone.launchAsNewMember();
  await phone.setOffline(true);

  await rateCheckIn(phone);
  await phone.fillField('Note', 'Slept well');
  await captureScreen(phone, 'today/check-in');
  await phone.pressButton('Save check-in');
  await expect(phone.getByText('Checked in')).toBeVisible();
  await phone.restartApp();
  await expect(phone.getByText('Waiting to sync')).toBeVisible();
  await expect(phone.getByText(/^You’re offline/)).toBeVisible();
  await captureScreen(phone, 'today/offline', phone.getByText('Waiting to sync'));
  await phone.setOffline(false);

  await expect
    .poll(async () => (await getToday(member)).checkIn)
    .toMatchObject({ mood: 4, note: 'Slept well' });
});

test('closing an edited check-in asks first', async ({ phone }) => {
  await phone.launchAsNewMember();
  await rateCheckIn(phone);

  await phone.pressButton('Close');
  await expect(phone.getByRole('dialog', 'Leave without saving?')).toBeVisible();
  await captureScreen(phone, 'today/check-in-discard');
  await phone.pressButton('Discard changes');

  await expect(phone.getByText('1 minute')).toBeVisible();
});

test('Today rolls over at midnight while open and offline', async ({ phone }) => {
  await phone.page.clock.install({ time: new Date().setUTCHours(23, 50) });
  const member = await phone.launchAsNewMember();
  await setTodayFlags(member, { mentalDone: true });
  await phone.restartApp();
  await expect(phone.getByText('One of three')).toBeVisible();
  await phone.setOffline(true);

  await phone.page.clock.fastForward('11:00');

  await expect(phone.getByText('A fresh day')).toBeVisible();
  await expect(phone.getByLabel('Mental streak: 1 day')).toBeVisible();
});
