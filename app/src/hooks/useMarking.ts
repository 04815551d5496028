import type { Message, Outcome } from '@meeting/core';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { sync } from '@/stores/sync';
import { showToast } from '@/stores/toast';
import { useRoom } from './useRoom';
import { useTask, type Task } from './useTask';

/** For a sheet, which holds its message as it was when the sheet opened. */
export const useLiveOutcome = (message: Message): Outcome | null =>
  useRoom(({ marked }) => marked.find(({ id }) => id === message.id)?.outcome ?? null);

/** The task of a message's own controls. Its error goes once the outcome changes. */
export function useMarkingTask({ outcome }: Message): Task {
  const task = useTask();
  const clearError = useEffectEvent(task.clearError);
  useEffect(() => clearError(), [outcome?.type, outcome?.done]);
  return task;
}

/** Each offers Undo if it loses anything. */
interface Marking {
  markDecision: () => Promise<void>;
  clear: () => Promise<void>;
}

export function useMarking({ roomId, id, outcome }: Message): Marking {
  const { t } = useTranslation();
  const label = t('common.undo');
  return {
    async markDecision() {
      await sync.markOutcome(roomId, id, { type: 'decision', summary: outcome?.summary });
      if (outcome?.type !== 'action') return;
      const { type, summary, assigneeParticipantId, dueDate, done } = outcome;
      const accept = async (): Promise<void> => {
        await sync.markOutcome(roomId, id, { type, summary, assigneeParticipantId, dueDate });
        if (done) await sync.tickOutcome(roomId, id, true);
      };
      showToast(t('outcome.nowDecision'), { label, accept });
    },
    async clear() {
      await sync.clearOutcome(roomId, id);
      showToast(t('outcome.cleared'), { label, accept: () => sync.restoreOutcome(roomId, id) });
    },
  };
}
