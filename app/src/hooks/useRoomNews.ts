import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { announce } from '@/platform/announce';
import { useSync } from '@/stores/sync';

/** Reads out that the room on screen has changed its status or its agenda item. */
export function useRoomNews(roomId = ''): void {
  const { t } = useTranslation();
  useEffect(
    () =>
      useSync.subscribe(({ rooms }, earlier) => {
        const was = earlier.rooms[roomId]?.room;
        const copy = rooms[roomId];
        if (!was || !copy) return;
        const { status, currentAgendaIndex: index } = copy.room;
        if (status !== was.status) announce(t(`status.${status}`));
        if (index === was.currentAgendaIndex) return;
        const title = copy.agenda[index]?.title ?? '';
        announce(t('system.agenda_moved', { number: index + 1, title }));
      }),
    [roomId, t],
  );
}
