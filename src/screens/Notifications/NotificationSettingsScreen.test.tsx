import { renderScreen } from '@testing/renderScreen';
import { TestDevice } from '@testing/TestDevice';
import { createTestMember } from '@testing/testMember';
import { screen, userEvent } from '@testing-library/react-native';

import { NotificationSettingsScreen } from './NotificationSettingsScreen';

async function renderSettings(permissionFields) {
  const device = await TestDevice.createSignedIn(await createTestMember());
  Object.assign(device.services.localNotifications, permissionFields);
  device.services.connectivity.setOffline(true);
  return renderScreen('NotificationSettings', NotificationSettingsScreen, { device });
}

test('a denied permission links to the system settings', async () => {
  const { operatingSystem } = await renderSettings({ isPermissionGranted: false });

  await userEvent.press(await screen.findByRole('button', { name: 'Open system settings' }));

  expect(operatingSystem.hasOpenedAppSettings).toBe(true);
});

test('every switch is off until permission has been granted', async () => {
  await renderSettings({ hasRequestedPermission: false });
  expect(screen.queryAllByRole('switch', { checked: true })).toEqual([]);

  await userEvent.press(screen.getByRole('switch', { name: /^Spirit/ }));

  expect(await screen.findByRole('switch', { name: /^Spirit/, checked: true })).toBeOnTheScreen();
});

test('a phone that restricts exact alarms links to that setting', async () => {
  const openAlarmSettings = jest.fn();
  await renderSettings({ openAlarmSettings });

  await userEvent.press(screen.getByRole('button', { name: /Sound on time/ }));

  expect(openAlarmSettings).toHaveBeenCalled();
});
