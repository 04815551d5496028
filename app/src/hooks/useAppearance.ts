import { useLocales } from 'expo-localization';
import { useLayoutEffect } from 'react';
import { useColorScheme } from 'react-native';
import { LANGUAGES, LOCALE_TAGS, i18n } from '@/locales';
import { dressShell } from '@/platform/shell';
import { usePreferences } from '@/stores/preferences';
import type { Scheme } from '@/theme';

/** Applies the chosen language and theme, or else the device's, and returns the scheme. */
export function useAppearance(): Scheme {
  const theme = usePreferences((preferences) => preferences.theme);
  const deviceScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = theme === 'system' ? deviceScheme : theme;

  const locales = useLocales();
  const deviceLanguage = locales.find(({ languageCode }) => (languageCode ?? '') in LANGUAGES);
  const chosenLanguage = usePreferences((preferences) => preferences.language);
  const language = chosenLanguage ?? deviceLanguage?.languageCode ?? 'en';
  // The region decides how dates and times are written.
  const regional = locales.find(({ languageCode }) => languageCode === language) ?? locales[0];
  const locale = [LOCALE_TAGS[language], regional.languageRegionCode].filter(Boolean).join('-');

  useLayoutEffect(() => {
    void i18n.changeLanguage(locale);
    dressShell(scheme, language);
  }, [scheme, language, locale]);

  return scheme;
}
