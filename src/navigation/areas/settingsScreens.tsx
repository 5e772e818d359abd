import type { ProfileField } from '@/rules/profile';
import { EditProfileScreen } from '@/screens/Settings/EditProfileScreen';
import { SettingsScreen } from '@/screens/Settings/SettingsScreen';
import { SyncScreen } from '@/screens/Settings/SyncScreen';

import { Stack } from '../Stack';

export type SettingsRoutes = {
  Settings: undefined;
  EditProfile: { field: ProfileField };
  Sync: undefined;
};

export const settingsScreens = (
  <Stack.Group>
    <Stack.Screen name="Settings" component={SettingsScreen} />
    <Stack.Screen name="EditProfile" component={EditProfileScreen} />
    <Stack.Screen name="Sync" component={SyncScreen} />
  </Stack.Group>
);
