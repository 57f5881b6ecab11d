import type { TextStyle } from 'react-native';

export const FONT_FAMILIES = {
  medium: 'Inter_500Medium',
  bold: 'Inter_700Bold',
  extraBold: 'Inter_800ExtraBold',
};

export const TEXT_VARIANTS = {
  hero: { fontFamily: FONT_FAMILIES.extraBold, fontSize: 36, lineHeight: 41, letterSpacing: -1 },
  pageTitle: { fontFamily: FONT_FAMILIES.extraBold, fontSize: 24, lineHeight: 30, letterSpacing: -0.5 },
  screenTitle: { fontFamily: FONT_FAMILIES.extraBold, fontSize: 20, lineHeight: 25, letterSpacing: -0.4 },
  cardTitle: { fontFamily: FONT_FAMILIES.extraBold, fontSize: 17, lineHeight: 22, letterSpacing: -0.2 },
  button: { fontFamily: FONT_FAMILIES.bold, fontSize: 16, lineHeight: 21 },
  input: { fontFamily: FONT_FAMILIES.medium, fontSize: 16, lineHeight: 23 },
  bodyStrong: { fontFamily: FONT_FAMILIES.bold, fontSize: 15, lineHeight: 20 },
  body: { fontFamily: FONT_FAMILIES.medium, fontSize: 15, lineHeight: 21 },
  label: { fontFamily: FONT_FAMILIES.bold, fontSize: 14, lineHeight: 19 },
  captionStrong: { fontFamily: FONT_FAMILIES.bold, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: FONT_FAMILIES.medium, fontSize: 13, lineHeight: 18 },
  chip: { fontFamily: FONT_FAMILIES.bold, fontSize: 12, lineHeight: 16 },
  hint: { fontFamily: FONT_FAMILIES.medium, fontSize: 12, lineHeight: 16 },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TEXT_VARIANTS;
