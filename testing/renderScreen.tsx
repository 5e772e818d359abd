import { act, render, screen } from '@testing-library/react-native';
import type { ComponentType, ReactNode } from 'react';
import { View } from 'react-native';

import { AppShell } from '@/navigation/AppShell';
import type { RootRoutes, ScreenProps } from '@/navigation/routes';
import { Stack } from '@/navigation/Stack';

import { TestDevice } from './TestDevice';
import { createTestMember } from './testMember';

/**
 * Starts the app's providers on `device`, by default a new member's, and renders `navigator`.
 * The rendered app takes over the device's storage, so arrange data through `device.store` before.
 */
export async function renderNavigator(navigator: ReactNode, device?: TestDevice) {
  device ??= await TestDevice.createSignedIn(await createTestMember());
  await device.sessionManager.closeSession();
  render(
    <AppShell services={device.services}>
      <View testID="session" />
      {navigator}
    </AppShell>,
  );
  await screen.findByTestId('session');
  // Lets the screen's first SQLite queries finish.
  await act(() => new Promise((resolve) => setTimeout(resolve)));
  return device.services;
}

/** Renders one screen as the only route. */
export function renderScreen<Name extends keyof RootRoutes>(
  name: Name,
  component: ComponentType<ScreenProps<Name>>,
  options: { params?: Partial<RootRoutes[Name]>; device?: TestDevice } = {},
) {
  return renderNavigator(
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name={name} component={component} initialParams={options.params} />
    </Stack.Navigator>,
    options.device,
  );
}
