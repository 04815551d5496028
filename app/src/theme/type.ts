import { Lexend_300Light } from '@expo-google-fonts/lexend/300Light';
import { Lexend_400Regular } from '@expo-google-fonts/lexend/400Regular';
import { Lexend_600SemiBold } from '@expo-google-fonts/lexend/600SemiBold';
import { Platform, type TextStyle } from 'react-native';

export const FONT_FILES = { Lexend_300Light, Lexend_400Regular, Lexend_600SemiBold };

// Lexend has no Chinese. Browsers need the fallback and its weight named; phones find their own.
const face = (family: keyof typeof FONT_FILES, fontWeight: '400' | '600'): TextStyle =>
  Platform.select<TextStyle>({
    web: { fontFamily: `${family}, System`, fontWeight },
    default: { fontFamily: family },
  });

export const FACES = {
  light: face('Lexend_300Light', '400'),
  regular: face('Lexend_400Regular', '400'),
  strong: face('Lexend_600SemiBold', '600'),
  // Lexend has no italic, and iOS won't slant it.
  italic: { fontStyle: 'italic', ...Platform.select({ ios: { fontFamily: 'System' } }) },
  mono: { fontFamily: Platform.select({ ios: 'Menlo', default: 'monospace' }) },
} satisfies Record<string, TextStyle>;

export const TYPE = {
  title: { ...FACES.strong, fontSize: 24, lineHeight: 32 },
  heading: { ...FACES.strong, fontSize: 18, lineHeight: 24 },
  strong: { ...FACES.strong, fontSize: 15, lineHeight: 22 },
  label: { ...FACES.regular, fontSize: 16, lineHeight: 22 },
  body: { ...FACES.light, fontSize: 16, lineHeight: 24 },
  detail: { ...FACES.regular, fontSize: 14, lineHeight: 20 },
  small: { ...FACES.regular, fontSize: 13, lineHeight: 18 },
  tag: { ...FACES.strong, fontSize: 13, lineHeight: 18 },
  caption: { ...FACES.regular, fontSize: 12, lineHeight: 16 },
  overline: {
    ...FACES.regular,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.8,
    textTransform: 'uppercase',
  },
  code: { ...FACES.mono, fontSize: 13, lineHeight: 20 },
} satisfies Record<string, TextStyle>;

export type TypeVariant = keyof typeof TYPE;
