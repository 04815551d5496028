import type { Message } from '@meeting/core';
import { useTranslation } from 'react-i18next';
import { sync } from '@/stores/sync';
import { showToast } from '@/stores/toast';
import { useRoom } from './useRoom';

/** Why nothing can be written in the room just now, or null while it is live. */
export function useReadOnlyReason(): string | null {
  const { t } = useTranslation();
  const status = useRoom(({ room }) => room.status);
  return status === 'live' ? null : t(`composer.off.${status}`);
}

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

/** For a control that writes: in a paused or ended room, a press says why it is off. */
export function useWhileLive(act: () => void): { off: boolean; onPress: () => void } {
  const reason = useReadOnlyReason();
  return { off: reason !== null, onPress: reason === null ? act : () => showToast(reason) };
}
