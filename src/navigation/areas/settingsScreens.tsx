import { SettingsScreen } from '@/screens/Settings/SettingsScreen';

import { Stack } from '../Stack';

export type SettingsRoutes = {
  Settings: undefined;
};

export const settingsScreens = (
  <Stack.Group>
    <Stack.Screen name="Settings" component={SettingsScreen} />
  </Stack.Group>
);
