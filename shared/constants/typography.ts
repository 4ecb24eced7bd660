import { PlusJakartaSans_200ExtraLight } from '@expo-google-fonts/plus-jakarta-sans/200ExtraLight';
import { PlusJakartaSans_400Regular } from '@expo-google-fonts/plus-jakarta-sans/400Regular';
import { PlusJakartaSans_500Medium } from '@expo-google-fonts/plus-jakarta-sans/500Medium';
import { PlusJakartaSans_600SemiBold } from '@expo-google-fonts/plus-jakarta-sans/600SemiBold';
import { PlusJakartaSans_700Bold } from '@expo-google-fonts/plus-jakarta-sans/700Bold';

/** Keyed by the font family name that styles refer to. */
export const FONT_ASSETS = {
  PlusJakartaSans_200ExtraLight,
  PlusJakartaSans_400Regular,
  PlusJakartaSans_500Medium,
  PlusJakartaSans_600SemiBold,
  PlusJakartaSans_700Bold,
};

export const FONT_FAMILIES = {
  extraLight: 'PlusJakartaSans_200ExtraLight',
  regular: 'PlusJakartaSans_400Regular',
  medium: 'PlusJakartaSans_500Medium',
  semiBold: 'PlusJakartaSans_600SemiBold',
  bold: 'PlusJakartaSans_700Bold',
} as const satisfies Record<string, keyof typeof FONT_ASSETS>;

export const TEXT_VARIANTS = {
  caption: { fontSize: 12, lineHeight: 16, fontFamily: FONT_FAMILIES.medium },
  footnote: { fontSize: 13, lineHeight: 19, fontFamily: FONT_FAMILIES.regular },
  label: { fontSize: 14, lineHeight: 20, fontFamily: FONT_FAMILIES.semiBold },
  detail: { fontSize: 14, lineHeight: 20, fontFamily: FONT_FAMILIES.regular },
  body: { fontSize: 16, lineHeight: 23, fontFamily: FONT_FAMILIES.regular },
  row: { fontSize: 16, lineHeight: 22, fontFamily: FONT_FAMILIES.medium },
  strong: { fontSize: 16, lineHeight: 22, fontFamily: FONT_FAMILIES.semiBold },
  title: { fontSize: 17, lineHeight: 24, fontFamily: FONT_FAMILIES.semiBold },
  heading: { fontSize: 20, lineHeight: 27, fontFamily: FONT_FAMILIES.bold },
  display: { fontSize: 34, lineHeight: 42, fontFamily: FONT_FAMILIES.bold },
} as const;

export type TextVariant = keyof typeof TEXT_VARIANTS;
