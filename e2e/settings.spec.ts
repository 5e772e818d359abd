import { readFileSync } from 'node:fs';

import { createTestMember } from '@testing/testMember';

import type { Catalog } from '@/store/api/generated';

import { expect, test } from './support/fixtures';
import type { Phone } from './support/Phone';
import { captureScreen } from './support/screenshots';
import { launchWithBenchHistory } from './support/training';

const DARK_FOREGROUND = 'rgb(247, 237, 227)';

async function openSetting(phone: Phone, name: string | RegExp) {
  await phone.pressButton('Settings');
  await phone.pressButton(name);
}

test('the plan row upgrades the member', async ({ phone }) => {
  await phone.launchAsNewMember();
  await phone.pressButton('Settings');
  await captureScreen(phone, 'settings/hub');

  await phone.pressButton(/^Free plan/);
  await phone.pressButton('Upgrade to Aligned');

  await expect(phone.getByText('Aligned plan')).toBeVisible();
  await phone.getByText(/^Tercet \d/).scrollIntoViewIfNeeded();
  await captureScreen(phone, 'settings/hub-end');
});

test('the dark theme lasts across a restart on a light phone', async ({ phone }) => {
  await phone.launchAsNewMember();
  await openSetting(phone, /^Theme/);
  await captureScreen(phone, 'settings/theme');

  await phone.getByRole('radio', 'Dark').click();
  await phone.restartApp();

  await expect(phone.getByText('A fresh day')).toHaveCSS('color', DARK_FOREGROUND);
});

test('the privacy page says what a coach sees', async ({ phone }) => {
  await phone.launchAsNewMember();

  await openSetting(phone, 'Who sees what');

  await expect(phone.getByText('Your coach, while you’re on Elite')).toBeVisible();
  await captureScreen(phone, 'settings/data-use');
});

test('a help question opens its answer', async ({ phone }) => {
  await phone.launchAsNewMember();
  await openSetting(phone, 'Help and contact');

  await phone.pressButton('How is alignment scored?');

  await expect(phone.getByText(/^One pillar scores 20/)).toBeVisible();
  await expect(phone.getByText(/^Tercet gives no medical advice/)).toBeVisible();
  await captureScreen(phone, 'settings/help');
});

test('help offers the operator’s contact address', async ({ phone }) => {
  const member = await phone.launchAsNewMember();
  const { contactEmail } = await member.sendRequest<Catalog>('GET', '/catalog');

  await openSetting(phone, 'Help and contact');

  await expect(phone.getByRole('button', `Write to us ${contactEmail}`)).toBeVisible();
});

test('the licenses name fonts, voices and packages', async ({ phone }) => {
  await phone.launchAsNewMember();

  await openSetting(phone, 'Licences');

  await expect(phone.getByText(/^(Lora|Coach voice.*|react-native)$/)).toHaveCount(3);
  await captureScreen(phone, 'settings/licenses');
});

test('the password changes once the current one is right', async ({ phone }) => {
  const member = await phone.launchAsNewMember();
  await openSetting(phone, /^Account/);
  await phone.pressButton('Change password');
  await phone.fillField('Current password', 'not the password');
  await phone.fillField('New password', 'a longer passphrase');
  await phone.pressButton('Save password');
  await expect(phone.getByText('That password isn’t right.')).toBeVisible();
  await captureScreen(phone, 'settings/password');

  await phone.fillField('Current password', member.password);
  await phone.pressButton('Save password');

  await expect(phone.getByText('Password changed')).toBeVisible();
  const credentials = { email: member.user.email, password: 'a longer passphrase' };
  expect(await member.sendRequest('POST', '/auth/session', credentials)).toHaveProperty(
    'accessToken',
  );
});

test('the export is shared as a JSON file with the member’s records', async ({ phone }) => {
  await launchWithBenchHistory(phone);
  await openSetting(phone, /^Account/);
  await captureScreen(phone, 'settings/account');
  const download = phone.page.waitForEvent('download');

  await phone.pressButton(/^Export everything/);

  const json = readFileSync(await (await download).path(), 'utf8');
  expect(JSON.parse(json)).toMatchObject({ workouts: [{ status: 'done' }] });
});

test('an export without a connection says so', async ({ phone }) => {
  await phone.launchAsNewMember();
  await openSetting(phone, /^Account/);
  await phone.setOffline(true);

  await phone.pressButton(/^Export everything/);

  await expect(phone.getByRole('alert')).toContainText('You’re offline');
  await captureScreen(phone, 'settings/account-offline');
});

test('deleting recovery data empties the energy card', async ({ phone }) => {
  const member = await createTestMember({ tier: 'aligned' });
  const samples = [{ id: 'sample', kind: 'restingHr', startedAt: new Date(), value: 52 }];
  await member.sendRequest('POST', '/health-readings', { source: 'healthKit', samples });
  await phone.launchAs(member);
  await expect(phone.getByText('Resting 52 bpm')).toBeVisible();
  await openSetting(phone, /^Account/);

  await phone.pressButton(/^Delete recovery data/);
  await captureScreen(phone, 'settings/delete-recovery');
  await phone.pressButton('Delete readings');
  await expect(phone.getByText('Recovery data deleted')).toBeVisible();
  await phone.restartApp();

  await expect(phone.getByText('Connect a wearable')).toBeVisible();
});

test('deleting the account ends its sessions and returns to the welcome screen', async ({
  phone,
}) => {
  const member = await launchWithBenchHistory(phone);
  await openSetting(phone, /^Account/);
  await phone.pressButton(/^Delete account/);
  await captureScreen(phone, 'settings/delete-account');

  await phone.fillField('Password', member.password);
  await phone.pressButton('Delete my account');

  await expect(phone.getByText('Your account and its data have been deleted.')).toBeVisible();
  await expect(member.sendRequest('GET', '/me')).rejects.toThrow('401');
});
