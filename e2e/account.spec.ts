import { randomUUID } from 'node:crypto';

import { createTestMember, readMailedCode } from '@testing/testMember';

import { expect, test } from './support/fixtures';
import type { Phone } from './support/Phone';
import { captureScreen } from './support/screenshots';

async function completeStep(phone: Phone, stepName: string) {
  await captureScreen(phone, `onboarding/${stepName}`);
  await phone.pressButton('Continue');
}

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

test.describe('on a phone in New York', () => {
  test.use({ timezoneId: 'America/New_York' });

  test('a new account reaches Today with its onboarding answers', async ({ phone }) => {
    const email = `${randomUUID()}@example.com`;
    await phone.launchApp();
    await phone.pressButton('Sign in');
    await phone.pressButton('Create account');
    await phone.fillField('Choose a password', 'a long password');
    await phone.fillField('Email', email);
    await phone.pressButton('Send code');
    await expect(phone.getByRole('heading', 'Check your email')).toBeVisible();
    await phone.fillField('6-digit code', await readMailedCode(email));
    await phone.pressButton('Confirm');

    await phone.fillField('Name', 'Noor');
    await completeStep(phone, 'name');
    for (const [stepName, role, choice] of [
      ['goals', 'checkbox', 'Feel calmer'],
      ['experience', 'radio', 'Intermediate'],
      ['injuries', 'checkbox', 'Knee'],
      ['equipment', 'radio', 'Home'],
      ['units', 'radio', 'Pounds'],
      ['voice', 'radio', 'Guide'],
    ] as const) {
      await phone.getByRole(role, choice).click();
      await completeStep(phone, stepName);
    }
    await captureScreen(phone, 'onboarding/ready');
    await phone.pressButton('Begin');

    await expect(phone.getByText('A fresh day')).toBeVisible();
    await phone.pressButton('Settings');
    await expect(phone.getByText('Up to date')).toBeVisible();
    await expect(phone.getByText('Noor')).toBeVisible();
    await phone.pressButton(/^Your practice/);
    for (const answer of ['Feel calmer', 'Intermediate', 'Knee', 'Home', 'Pounds', 'Guide']) {
      await expect(phone.getByText(answer)).toBeVisible();
    }
    await expect(phone.getByText('New York · follows your phone')).toBeVisible();
    await captureScreen(phone, 'settings/practice');
  });
});

test('a profile edit made offline waits on the Sync screen and then syncs', async ({ phone }) => {
  const member = await phone.launchAsNewMember();
  await phone.setOffline(true);

  await phone.pressButton('Settings');
  await phone.pressButton(/^Your practice/);
  await phone.pressButton(/^Injuries/);
  await phone.getByRole('checkbox', 'Wrist').click();
  await captureScreen(phone, 'settings/profile-editor');
  await phone.pressButton('Save');
  await expect(phone.getByRole('heading', 'Your practice')).toBeVisible();
  await phone.pressButton('Back');
  await phone.pressButton(/^Sync.*1 change waiting/);
  await expect(phone.getByText('Profile')).toBeVisible();
  await captureScreen(phone, 'settings/sync-offline');
  await phone.setOffline(false);

  await expect(phone.getByText('Nothing waiting')).toBeVisible();
  await captureScreen(phone, 'settings/sync-empty');
  expect(await member.sendRequest('GET', '/me')).toMatchObject({ injuries: ['wrist'] });
});

test('signing out lasts across a restart', async ({ phone }) => {
  await phone.launchAsNewMember();
  await phone.pressButton('Settings');

  await phone.pressButton('Sign out');
  await expect(phone.getByRole('dialog', 'Sign out?')).toBeVisible();
  await captureScreen(phone, 'settings/sign-out');
  await phone.pressButton('Sign out');
  await expect(phone.getByRole('heading', 'Tercet')).toBeVisible();
  await phone.restartApp();

  await expect(phone.getByRole('button', 'Sign in')).toBeVisible();
});
