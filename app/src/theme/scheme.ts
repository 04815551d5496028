import { createContext, use } from 'react';
import { StyleSheet } from 'react-native';
import { PALETTES, type Palette, type Scheme } from './palette';

export const SchemeContext = createContext<Scheme>('dark');

export const useScheme = (): Scheme => use(SchemeContext);

export const usePalette = (): Palette => PALETTES[useScheme()];

/** Builds a style sheet once for each scheme, and returns the hook that picks between them. */
export function themedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  define: (palette: Palette) => Styles,
): () => Styles {
  const sheets = {
    dark: StyleSheet.create(define(PALETTES.dark)),
    light: StyleSheet.create(define(PALETTES.light)),
  };
  return function useStyles() {
    return sheets[useScheme()];
  };
}
