const LIGHT_COLORS = {
  background: '#F2E7DB',
  surface: '#FFF7EF',
  surfaceVariant: '#EBDECF',
  outline: '#E1D1C2',
  foreground: '#2B2018',
  foregroundMuted: '#5A4A3D',
  foregroundSubtle: '#6B5C50',
  brand: '#1F4D3A',
  onAccent: '#FFFFFF',
  physical: '#A24424',
  mental: '#26626F',
  spirit: '#6C4F92',
  achievement: '#855A14',
  danger: '#A33B34',
};

const DARK_COLORS: typeof LIGHT_COLORS = {
  background: '#171310',
  surface: '#221C18',
  surfaceVariant: '#2E2620',
  outline: '#362D26',
  foreground: '#F7EDE3',
  foregroundMuted: '#D4C8BA',
  foregroundSubtle: '#A89B8D',
  brand: '#7FB39C',
  onAccent: '#171310',
  physical: '#EB9670',
  mental: '#7DBAC6',
  spirit: '#BDA7DB',
  achievement: '#E0B27A',
  danger: '#E58A7C',
};

export const COLORS = { light: LIGHT_COLORS, dark: DARK_COLORS };

export type ColorScheme = keyof typeof COLORS;
export type AccentName = 'brand' | 'physical' | 'mental' | 'spirit' | 'achievement' | 'danger';

/** `accent` is the accent of the surrounding `ThemeScope`. */
export type ColorName = keyof typeof LIGHT_COLORS | 'accent';

/** Adds an alpha channel to a #RRGGBB color. The default is the tint of icon tiles. */
export function toTint(color: string, opacity = 0.13): string {
  const alpha = Math.round(opacity * 255).toString(16);
  return color + alpha.padStart(2, '0');
}
