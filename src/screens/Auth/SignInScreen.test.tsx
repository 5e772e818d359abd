import { renderScreen } from '@testing/renderScreen';
import { TestDevice } from '@testing/TestDevice';
import { createTestMember } from '@testing/testMember';
import { screen, userEvent } from '@testing-library/react-native';

import { SignInScreen } from './SignInScreen';

let services;

beforeEach(async () => {
  services = await renderScreen('SignIn', SignInScreen, { device: new TestDevice() });
});

async function submitCredentials(email, password) {
  await userEvent.paste(screen.getByLabelText('Email'), email);
  await userEvent.paste(screen.getByLabelText('Password'), password);
  await userEvent.press(screen.getByRole('button', { name: 'Sign in' }));
}

test('a malformed email shows its reason', async () => {
  await submitCredentials('maya.example.com', 'a long password');

  expect(screen.getByRole('alert')).toHaveTextContent('Enter an email such as name@example.com');
});

test('a password over 72 bytes is stopped at the field', async () => {
  await submitCredentials('maya@example.com', 'é'.repeat(37));

  expect(screen.getByRole('alert')).toHaveTextContent(/too long/);
});

test('a wrong password shows the reason and keeps what was typed', async () => {
  const { user } = await createTestMember();

  await submitCredentials(user.email, 'a wrong password');

  expect(await screen.findByRole('alert')).toHaveTextContent(
    'That email and password don’t match.',
  );
  expect(screen.getByLabelText('Email')).toHaveDisplayValue(user.email);
});

test('signing in offline says so', async () => {
  services.connectivity.setOffline(true);

  await submitCredentials('maya@example.com', 'a long password');

  expect(await screen.findByRole('alert')).toHaveTextContent(/You’re offline/);
});
