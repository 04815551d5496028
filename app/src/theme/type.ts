import { Lexend_300Light } from '@expo-google-fonts/lexend/300Light';
import { Lexend_400Regular } from '@expo-google-fonts/lexend/400Regular';
import { Lexend_600SemiBold } from '@expo-google-fonts/lexend/600SemiBold';
import { Platform, type TextStyle } from 'react-native';
import { textSize } from './textScale';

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

const size = (font: number, line: number): { fontSize: number; lineHeight: number } => ({
  fontSize: textSize(font),
  lineHeight: textSize(line),
});

export const TYPE = {
  title: { ...FACES.strong, ...size(24, 32) },
  heading: { ...FACES.strong, ...size(18, 24) },
  strong: { ...FACES.strong, ...size(15, 22) },
  label: { ...FACES.regular, ...size(16, 22) },
  body: { ...FACES.light, ...size(16, 24) },
  detail: { ...FACES.regular, ...size(14, 20) },
  cell: { ...FACES.light, ...size(14, 20) },
  small: { ...FACES.regular, ...size(13, 18) },
  tag: { ...FACES.strong, ...size(13, 18) },
  caption: { ...FACES.regular, ...size(12, 16) },
  overline: {
    ...FACES.regular,
    ...size(12, 16),
    letterSpacing: 0.8,
    textTransform: 'uppercase',
  },
  code: { ...FACES.mono, ...size(13, 20) },
} satisfies Record<string, TextStyle>;

export type TypeVariant = keyof typeof TYPE;
