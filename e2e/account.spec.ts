import { createTestMember, readMailedCode } from '@testing/testMember';

import { expect, test } from './support/fixtures';
import { captureScreen } from './support/screenshots';

test('signing in ignores the case of the email and spaces around it', async ({ phone }) => {
  const { user, password } = await createTestMember();
  await phone.launchApp();
  await expect(phone.getByRole('heading', 'Tercet')).toBeVisible();
  await captureScreen(phone, 'account/welcome');

  await phone.pressButton('Sign in');
  await phone.fillField('Email', ` ${user.email.toUpperCase()} `);
  await phone.fillField('Password', password);
  await captureScreen(phone, 'account/sign-in');
  await phone.pressButton('Sign in');

  await expect(phone.getByRole('tab', 'Today')).toBeVisible();
});

test('a password reset signs in with the mailed code', async ({ phone }) => {
  const { user } = await createTestMember();
  await phone.launchApp();
  await phone.pressButton('Sign in');

  await phone.pressButton('Forgot password');
  await phone.fillField('Email', user.email);
  await phone.fillField('Choose a password', 'a new long password');
  await captureScreen(phone, 'account/password-reset');
  await phone.pressButton('Send code');
  await expect(phone.getByRole('heading', 'Check your email')).toBeVisible();
  await phone.fillField('6-digit code', await readMailedCode(user.email));
  await captureScreen(phone, 'account/code');
  await phone.pressButton('Confirm');

  await expect(phone.getByRole('tab', 'Today')).toBeVisible();
});
