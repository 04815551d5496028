import { useTranslation } from 'react-i18next';
import { ApiError } from '@/api/errors';

export function useErrorText(error: unknown): string | null {
  const { t } = useTranslation();
  if (!error) return null;
  if (!(error instanceof ApiError)) return t('errors.internal');
  return t(`errors.${error.code}`, { detail: error.message });
}
