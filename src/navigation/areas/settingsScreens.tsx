import type { ProfileField } from '@/rules/profile';
import { DataUseScreen } from '@/screens/Settings/About/DataUseScreen';
import { HelpScreen } from '@/screens/Settings/About/HelpScreen';
import { LicensesScreen } from '@/screens/Settings/About/LicensesScreen';
import { AccountScreen } from '@/screens/Settings/Account/AccountScreen';
import { ChangePasswordScreen } from '@/screens/Settings/Account/ChangePasswordScreen';
import { DeleteAccountScreen } from '@/screens/Settings/Account/DeleteAccountScreen';
import { PracticeSettingsScreen } from '@/screens/Settings/Profile/PracticeSettingsScreen';
import { ProfileEditorScreen } from '@/screens/Settings/Profile/ProfileEditorScreen';
import { SettingsScreen } from '@/screens/Settings/SettingsScreen';
import { SyncScreen } from '@/screens/Settings/Sync/SyncScreen';
import { ThemeScreen } from '@/screens/Settings/ThemeScreen';

import { Stack } from '../Stack';
import { importScreens, type ImportRoutes } from './importScreens';

export type SettingsRoutes = ImportRoutes & {
  Settings: undefined;
  ProfileEditor: { field: ProfileField };
  Sync: undefined;
  Account: undefined;
  ChangePassword: undefined;
  DeleteAccount: undefined;
  PracticeSettings: undefined;
  Theme: undefined;
  DataUse: undefined;
  Help: undefined;
  Licenses: undefined;
};

export const settingsScreens = (
  <Stack.Group>
    <Stack.Screen name="Settings" component={SettingsScreen} />
    <Stack.Screen name="ProfileEditor" component={ProfileEditorScreen} />
    <Stack.Screen name="Sync" component={SyncScreen} />
    <Stack.Screen name="PracticeSettings" component={PracticeSettingsScreen} />
    <Stack.Screen name="Theme" component={ThemeScreen} />
    <Stack.Screen name="DataUse" component={DataUseScreen} />
    <Stack.Screen name="Help" component={HelpScreen} />
    <Stack.Screen name="Licenses" component={LicensesScreen} />
    <Stack.Screen name="Account" component={AccountScreen} />
    <Stack.Screen name="ChangePassword" component={ChangePasswordScreen} />
    <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
    {importScreens}
  </Stack.Group>
);
