import { renderScreen } from '@testing/renderScreen';
import { TestDevice } from '@testing/TestDevice';
import { createTestMember } from '@testing/testMember';
import { screen, userEvent } from '@testing-library/react-native';

import { COLORS } from '@/theme/colors';

import { ThemeScreen } from './ThemeScreen';

test('a chosen theme also applies to what the system draws', async () => {
  const services = await renderScreen('Theme', ThemeScreen);

  await userEvent.press(screen.getByRole('radio', { name: 'Dark' }));

  expect(services.appearance.nativeTheme).toBe('dark');
});

test('the stored theme applies at start-up', async () => {
  const device = await TestDevice.createSignedIn(await createTestMember());
  device.services.appearance.savePreference('dark');

  await renderScreen('Theme', ThemeScreen, { device });

  expect(screen.getByText('Theme')).toHaveStyle({ color: COLORS.dark.foreground });
  expect(device.services.appearance.nativeTheme).toBe('dark');
});
