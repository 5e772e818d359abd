import { createContext, use, useMemo, type ReactNode } from 'react';

import { COLORS, type AccentName, type ColorName, type ColorScheme } from './colors';

interface Theme {
  scheme: ColorScheme;
  accent: AccentName;
  colors: Record<ColorName, string>;
}

function createTheme(scheme: ColorScheme, accent: AccentName): Theme {
  return { scheme, accent, colors: { ...COLORS[scheme], accent: COLORS[scheme][accent] } };
}

const Context = createContext(createTheme('light', 'brand'));

interface ThemeScopeProps {
  scheme?: ColorScheme;
  accent?: AccentName;
  children: ReactNode;
}

/** Overrides the color scheme, the accent or both for its children. */
export function ThemeScope({ scheme, accent, children }: ThemeScopeProps) {
  const parent = use(Context);
  const theme = useMemo(
    () => createTheme(scheme ?? parent.scheme, accent ?? parent.accent),
    [scheme, accent, parent],
  );
  return <Context value={theme}>{children}</Context>;
}

export function useTheme(): Theme {
  return use(Context);
}
