import { readFileSync } from 'node:fs';

import { createTestMember } from '@testing/testMember';

import { expect, test } from './support/fixtures';
import type { Phone } from './support/Phone';
import { captureScreen } from './support/screenshots';
import { launchWithBenchHistory } from './support/training';

const NEW_PASSWORD = 'a longer passphrase';

async function openAccount(phone: Phone) {
  await phone.pressButton('Settings');
  await phone.pressButton(/^Account/);
}

async function submitPasswordChange(phone: Phone, currentPassword: string) {
  await openAccount(phone);
  await phone.pressButton('Change password');
  await phone.fillField('Current password', currentPassword);
  await phone.fillField('New password', NEW_PASSWORD);
  await phone.pressButton('Save password');
}

test('a wrong current password is rejected, and the new one stays typed', async ({ phone }) => {
  await phone.launchAsNewMember();

  await submitPasswordChange(phone, 'not the password');

  await expect(phone.getByText('That password isn’t right.')).toBeVisible();
  await expect(phone.getByRole('textbox', 'New password')).toHaveValue(NEW_PASSWORD);
  await captureScreen(phone, 'settings/password');
});

test('a changed password signs in', async ({ phone }) => {
  const member = await phone.launchAsNewMember();

  await submitPasswordChange(phone, member.password);

  await expect(phone.getByText('Password changed')).toBeVisible();
  const credentials = { email: member.user.email, password: NEW_PASSWORD };
  expect(await member.sendRequest('POST', '/auth/session', credentials)).toHaveProperty(
    'accessToken',
  );
});

test('the export is shared as a JSON file with the member’s records', async ({ phone }) => {
  await launchWithBenchHistory(phone);
  await openAccount(phone);
  await captureScreen(phone, 'settings/account');
  const download = phone.page.waitForEvent('download');

  await phone.pressButton(/^Export everything/);

  const json = readFileSync(await (await download).path(), 'utf8');
  expect(JSON.parse(json)).toMatchObject({ workouts: [{ status: 'done' }] });
});

test('an export without a connection says so', async ({ phone }) => {
  await phone.launchAsNewMember();
  await openAccount(phone);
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
  await openAccount(phone);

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
  await openAccount(phone);
  await phone.pressButton(/^Delete account/);
  await captureScreen(phone, 'settings/delete-account');

  await phone.fillField('Password', member.password);
  await phone.pressButton('Delete my account');

  await expect(phone.getByText('Your account and its data have been deleted.')).toBeVisible();
  await expect(member.sendRequest('GET', '/me')).rejects.toThrow('401');
});
