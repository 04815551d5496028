import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { ApiError } from '@/api/errors';

export const errorText = (error: unknown, t: TFunction): string =>
  error instanceof ApiError
    ? t(`errors.${error.code}`, { detail: error.message })
    : t('errors.internal');

export function useErrorText(error: unknown): string | null {
  const { t } = useTranslation();
  return error ? errorText(error, t) : null;
}
