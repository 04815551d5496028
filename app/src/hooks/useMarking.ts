import type { Message } from '@meeting/core';
import { useTranslation } from 'react-i18next';
import { sync, useSync } from '@/stores/sync';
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
  /** Offers Undo. An action whose owner has gone can come back only through `reassign`. */
  clear: (reassign: () => void) => Promise<void>;
}

export function useMarking({ roomId, id, outcome }: Message): Marking {
  const { t } = useTranslation();
  const restore = async (reassign: () => void): Promise<void> => {
    if (!outcome) return;
    const { type, assigneeParticipantId, dueDate, summary } = outcome;
    const participants = useSync.getState().rooms[roomId]?.participants;
    const owner = participants?.find((participant) => participant.id === assigneeParticipantId);
    if (owner && owner.state !== 'active') return reassign();
    await sync.markOutcome(roomId, id, { type, assigneeParticipantId, dueDate, summary });
    if (outcome.done) await sync.tickOutcome(roomId, id, true);
  };
  return {
    markDecision: () =>
      sync.markOutcome(roomId, id, { type: 'decision', summary: outcome?.summary }),
    async clear(reassign) {
      await sync.clearOutcome(roomId, id);
      showToast(t('outcome.cleared'), { label: t('common.undo'), accept: () => restore(reassign) });
    },
  };
}

/** For a control that writes: in a paused or ended room, a press says why it is off. */
export function useWhileLive(act: () => void): { off: boolean; onPress: () => void } {
  const reason = useReadOnlyReason();
  return { off: reason !== null, onPress: reason === null ? act : () => showToast(reason) };
}
