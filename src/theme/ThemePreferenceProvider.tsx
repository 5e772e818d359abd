import { createContext, use, useLayoutEffect, useState, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';

import type { Appearance, ThemePreference } from '@/services/appearance';

import { ThemeScope } from './ThemeScope';

interface ThemePreferenceState {
  preference: ThemePreference;
  changePreference: (preference: ThemePreference) => void;
}

const Context = createContext<ThemePreferenceState>({
  preference: 'system',
  changePreference() {
    throw new Error('useThemePreference needs a ThemePreferenceProvider');
  },
});

export function useThemePreference(): ThemePreferenceState {
  return use(Context);
}

/** Gives its children the color scheme that was chosen in Settings, or else the phone's. */
export function ThemePreferenceProvider({
  appearance,
  children,
}: {
  appearance: Appearance;
  children: ReactNode;
}) {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const [preference, setPreference] = useState(() => appearance.loadPreference());

  useLayoutEffect(() => appearance.applyNativeTheme(preference), [appearance, preference]);

  function changePreference(newPreference: ThemePreference) {
    appearance.savePreference(newPreference);
    setPreference(newPreference);
  }

  return (
    <Context value={{ preference, changePreference }}>
      <ThemeScope scheme={preference === 'system' ? systemScheme : preference}>
        {children}
      </ThemeScope>
    </Context>
  );
}
