import type { Message } from '@meeting/core';
import { useTranslation } from 'react-i18next';
import { useIsBlocked } from './useRoom';

/** What stands in for a message that I may not or choose not to read; null for any other. */
export function useWithheldText({ hidden, body, participantId }: Message): string | null {
  const { t } = useTranslation();
  const blocked = useIsBlocked(participantId);
  if (hidden) return t('message.hidden');
  if (blocked) return t('message.blocked');
  return body === '' ? t('message.erased') : null;
}
