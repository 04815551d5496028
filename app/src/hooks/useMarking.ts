import type { Message, Outcome, OutcomeInput } from '@meeting/core';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { sync } from '@/stores/sync';
import { showToast } from '@/stores/toast';
import { useRoom } from './useRoom';
import { useTask, type Task } from './useTask';

/** For a sheet, which holds its message as it was when the sheet opened. */
export const useLiveOutcome = (message: Message): Outcome | null =>
  useRoom(({ marked, omitted }) => {
    // What the cache had no room for still stands.
    if (omitted?.some(({ seq }) => seq === message.seq)) return message.outcome;
    return marked.find(({ id }) => id === message.id)?.outcome ?? null;
  });

/** The task of a message's own controls. Its error goes once the outcome changes. */
export function useMarkingTask({ outcome }: Message): Task {
  const task = useTask();
  const clearError = useEffectEvent(task.clearError);
  useEffect(() => clearError(), [outcome?.type, outcome?.done]);
  return task;
}

/** Each offers Undo if it loses anything. */
interface Marking {
  mark: (input: OutcomeInput) => Promise<void>;
  markDecision: () => Promise<void>;
  clear: () => Promise<void>;
}

export function useMarking({ roomId, id, outcome }: Message): Marking {
  const { t } = useTranslation();
  const undo = { label: t('common.undo'), accept: () => sync.restoreOutcome(roomId, id) };
  const mark: Marking['mark'] = async (input) => {
    await sync.markOutcome(roomId, id, input);
    const endsAction = outcome?.type === 'action' && input.type === 'decision';
    if (endsAction) showToast(t('outcome.nowDecision'), undo);
  };
  return {
    mark,
    markDecision: () => mark({ type: 'decision', summary: outcome?.summary }),
    async clear() {
      await sync.clearOutcome(roomId, id);
      showToast(t('outcome.cleared'), undo);
    },
  };
}
