import { createContext, use, type ReactNode } from 'react';
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';

import type { ColorName } from '@/theme/colors';
import { useTheme } from '@/theme/ThemeScope';
import { TEXT_STYLES, type TextVariant } from '@/theme/typography';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  isCentered?: boolean;
  /** Gives every digit the same width, for timers and tables. */
  isTabular?: boolean;
}

const DEFAULT_COLORS: Partial<Record<TextVariant, ColorName>> = {
  quote: 'foregroundMuted',
  caption: 'foregroundSubtle',
  overline: 'foregroundSubtle',
};

/** Titles start large, so they grow less than the 200% of other text. */
const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = {
  display: 1.2,
  screenTitle: 1.3,
  cardTitle: 1.6,
};

const MAX_BAR_FONT_SCALE = 1.3;

const MaxFontScaleContext = createContext(2);

/** Limits the text size in a bar that stays on screen, which would otherwise crowd out the content. */
export function BarTextScope({ children }: { children: ReactNode }) {
  return <MaxFontScaleContext value={MAX_BAR_FONT_SCALE}>{children}</MaxFontScaleContext>;
}

export function Text({
  variant = 'body',
  color,
  isCentered,
  isTabular,
  style,
  ...props
}: TextProps) {
  const { colors } = useTheme();
  const maxFontScale = Math.min(MAX_FONT_SCALES[variant] ?? Infinity, use(MaxFontScaleContext));
  return (
    <NativeText
      maxFontSizeMultiplier={maxFontScale}
      style={[
        TEXT_STYLES[variant],
        { color: colors[color ?? DEFAULT_COLORS[variant] ?? 'foreground'] },
        isCentered && styles.centered,
        isTabular && styles.tabular,
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  centered: { textAlign: 'center' },
  tabular: { fontVariant: ['tabular-nums'] },
});
