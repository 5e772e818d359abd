import { Lora_400Regular_Italic } from '@expo-google-fonts/lora/400Regular_Italic';
import { Lora_600SemiBold } from '@expo-google-fonts/lora/600SemiBold';
import { PlusJakartaSans_400Regular } from '@expo-google-fonts/plus-jakarta-sans/400Regular';
import { PlusJakartaSans_600SemiBold } from '@expo-google-fonts/plus-jakarta-sans/600SemiBold';
import type { TextStyle } from 'react-native';

export const FONT_FILES = {
  Lora_400Regular_Italic,
  Lora_600SemiBold,
  PlusJakartaSans_400Regular,
  PlusJakartaSans_600SemiBold,
};

function defineStyle(fontFamily: keyof typeof FONT_FILES, fontSize: number, lineHeight: number) {
  return { fontFamily, fontSize, lineHeight };
}

export const TEXT_STYLES = {
  display: defineStyle('Lora_600SemiBold', 44, 52),
  screenTitle: defineStyle('Lora_600SemiBold', 32, 38),
  cardTitle: defineStyle('Lora_600SemiBold', 22, 28),
  quote: defineStyle('Lora_400Regular_Italic', 17, 25),
  row: defineStyle('PlusJakartaSans_600SemiBold', 16, 22),
  body: defineStyle('PlusJakartaSans_400Regular', 15, 22),
  label: defineStyle('PlusJakartaSans_600SemiBold', 14, 20),
  caption: defineStyle('PlusJakartaSans_400Regular', 13, 18),
  captionStrong: defineStyle('PlusJakartaSans_600SemiBold', 13, 18),
  overline: {
    ...defineStyle('PlusJakartaSans_600SemiBold', 11, 16),
    letterSpacing: 1,
    textTransform: 'uppercase',
  },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TEXT_STYLES;
