import { createTestMember } from '@testing/testMember';

import { holdRequest } from './support/body';
import { failReads, restoreReadsOnNextPress } from './support/fakes';
import { expect, test } from './support/fixtures';
import type { Phone } from './support/Phone';
import { captureScreen } from './support/screenshots';

async function submitSignIn(phone: Phone, email: string, password: string) {
  await phone.pressButton('Sign in');
  await phone.fillField('Email', email);
  await phone.fillField('Password', password);
  await phone.pressButton('Sign in');
}

test('a wrong password is reported above the button', async ({ phone }) => {
  const { user } = await createTestMember();
  await phone.launchApp();

  await submitSignIn(phone, user.email, 'not the password');

  await expect(phone.getByText('That email and password don’t match.')).toBeVisible();
  await captureScreen(phone, 'account/sign-in-refused');
});

test('signing in without a connection says so', async ({ phone }) => {
  await phone.launchApp();
  await phone.setOffline(true);

  await submitSignIn(phone, 'robin@example.com', 'a long password');

  await expect(phone.getByText(/^You’re offline/)).toBeVisible();
  await captureScreen(phone, 'account/sign-in-offline');
});

test('a first sync that is interrupted resumes with the connection', async ({ phone }) => {
  const { user, password } = await createTestMember();
  const heldRequest = holdRequest(phone, /\/sync\b/);
  await phone.launchApp();
  await submitSignIn(phone, user.email, password);
  await expect(phone.getByText('Gathering your practice')).toBeVisible();
  await captureScreen(phone, 'startup/first-sync');

  await phone.setOffline(true);
  await (await heldRequest).abort();
  await expect(phone.getByRole('heading', 'You’re offline')).toBeVisible();
  await captureScreen(phone, 'startup/first-sync-offline');
  await phone.setOffline(false);

  await expect(phone.getByRole('tab', 'Today')).toBeVisible();
});

test('a database that fails to open at launch opens on Retry', async ({ phone }) => {
  await phone.launchAsNewMember();
  await phone.launchApp({ holdReads: 'user_version' });
  await failReads(phone);
  await expect(phone.getByRole('heading', 'This didn’t open')).toBeVisible();
  await captureScreen(phone, 'startup/failure');

  await restoreReadsOnNextPress(phone);
  await phone.pressButton('Retry');

  await expect(phone.getByRole('tab', 'Today')).toBeVisible();
});
