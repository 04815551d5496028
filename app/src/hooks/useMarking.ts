import type { Message } from '@meeting/core';
import { useTranslation } from 'react-i18next';
import { sync } from '@/stores/sync';
import { showToast } from '@/stores/toast';

interface Marking {
  markDecision: () => Promise<void>;
  /** Offers Undo. */
  clear: () => Promise<void>;
}

export function useMarking({ roomId, id, outcome }: Message): Marking {
  const { t } = useTranslation();
  return {
    markDecision: () =>
      sync.markOutcome(roomId, id, { type: 'decision', summary: outcome?.summary }),
    async clear() {
      await sync.clearOutcome(roomId, id);
      showToast(t('outcome.cleared'), {
        label: t('common.undo'),
        accept: () => sync.restoreOutcome(roomId, id),
      });
    },
  };
}
