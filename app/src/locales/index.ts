import '@/platform/pluralRules';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { en } from './en';
import { zh } from './zh';

/** Each language under its own name for itself. */
export const LANGUAGES = { en: 'English', zh: '中文' } as const;
export type Language = keyof typeof LANGUAGES;

/** Chinese names its script, or Hong Kong's and Taiwan's dates would come in the other one. */
export const LOCALE_TAGS: Record<string, string> = { en: 'en', zh: 'zh-Hans' };

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  resources: { en: { translation: en }, zh: { translation: zh } },
  lng: 'en',
  initAsync: false,
  // React escapes what it shows.
  interpolation: { escapeValue: false },
});
