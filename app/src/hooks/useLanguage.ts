import { useTranslation } from 'react-i18next';
import type { Language } from '@/locales';

/** The language of the app's words, without the region that `i18n.language` may carry. */
export const useLanguage = (): Language => useTranslation().i18n.resolvedLanguage as Language;
