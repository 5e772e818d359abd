import { Storage } from 'expo-sqlite/kv-store';
import { Appearance as NativeAppearance } from 'react-native';

export type ThemePreference = 'system' | 'light' | 'dark';

/** The theme belongs to the phone, so it also holds while no member is signed in. */
export interface Appearance {
  /** Synchronous, so that the first frame has the right colors. */
  loadPreference(): ThemePreference;
  savePreference(preference: ThemePreference): void;
  /** Themes what the system draws: pickers, dialogs and the share sheet. */
  applyNativeTheme(preference: ThemePreference): void;
}

const KEY = 'themePreference';

export const deviceAppearance: Appearance = {
  loadPreference: () => (Storage.getItemSync(KEY) ?? 'system') as ThemePreference,
  savePreference: (preference) => Storage.setItemSync(KEY, preference),
  applyNativeTheme: (preference) =>
    NativeAppearance.setColorScheme(preference === 'system' ? 'unspecified' : preference),
};
