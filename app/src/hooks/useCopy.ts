import { useTranslation } from 'react-i18next';
import { copyText } from '@/platform/clipboard';
import { showToast } from '@/stores/toast';

/** Copies text and says so. */
export function useCopy(): (text: string) => Promise<void> {
  const { t } = useTranslation();
  return (text) =>
    copyText(text).then((copied) =>
      showToast(copied ? t('common.copied') : t('common.copyFailed')),
    );
}
