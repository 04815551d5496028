import { timeOnAgendaItem, type AgendaItem } from '@meeting/core';
import { useTranslation } from 'react-i18next';
import { useClock } from '@/stores/clock';
import { sync, useSync } from '@/stores/sync';
import { showToast } from '@/stores/toast';
import { outcomesUnder } from '@/utils/outcomes';
import { useOutcomeHeads } from './useOutcomes';
import { useIsHost, useIsLive, useRoom, useRoomId } from './useRoom';

const MINUTE_MS = 60_000;

export const useCurrentItem = (): AgendaItem | undefined =>
  useRoom(({ agenda, room }) => agenda[room.currentAgendaIndex]);

/** The time left on the current item, or null if it has no duration. */
export function useCountdown(): { text: string; overtime: boolean } | null {
  const { t } = useTranslation();
  const room = useRoom((copy) => copy.room);
  const allowed = useCurrentItem()?.durationMin;
  const clockOffsetMs = useSync((state) => state.clockOffsetMs);
  const spent = useClock(({ now }) =>
    Math.floor(timeOnAgendaItem(room, now + clockOffsetMs) / MINUTE_MS),
  );
  if (!allowed) return null;
  return spent < allowed
    ? { text: t('agenda.left', { minutes: allowed - spent }), overtime: false }
    : { text: t('agenda.over', { minutes: spent - allowed + 1 }), overtime: true };
}

/** Moves the agenda. Moving on from an item with no outcome gets a hint, never a block. */
export function useMoveAgenda(): (toIndex: number) => Promise<void> {
  const { t } = useTranslation();
  const roomId = useRoomId();
  const from = useCurrentItem();
  const marked = useOutcomeHeads();
  return async (toIndex) => {
    await sync.moveAgenda(roomId, toIndex);
    if (!from || toIndex <= from.position || outcomesUnder(marked, from).length > 0) return;
    showToast(t('agenda.bareHint', { title: from.title }), {
      label: t('agenda.goBack'),
      accept: () => sync.moveAgenda(roomId, from.position),
    });
  };
}

export function useCanMoveAgenda(): boolean {
  const isHost = useIsHost();
  return useIsLive() && isHost;
}

/** Words the heading of a group of outcomes. */
export function useAgendaHeading(): (item: AgendaItem | null) => string {
  const { t } = useTranslation();
  return (item) =>
    item ? t('agenda.heading', { number: item.position + 1, title: item.title }) : t('agenda.none');
}
