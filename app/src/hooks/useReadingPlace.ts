import type { Message, MessagePage } from '@meeting/core';
import { use, useEffect, useState } from 'react';
import { sync, useSync } from '@/stores/sync';
import { quietly } from '@/sync/quietly';
import type { RoomCopy } from '@/sync/state';
import { countsAsUnread, summaryOf } from '@/sync/reducers/summaries';
import { useRoom, useRoomId } from './useRoom';
import { RoomSettledContext } from './useRoomLoad';

const holds = (stretch: MessagePage | null, id: string | null): stretch is MessagePage =>
  stretch?.messages.some((message) => message.id === id) ?? false;

/** The message to open at: the one asked for, or else the first unread. Null is the end. */
function findAnchor(copy: RoomCopy | undefined, targetId: string | undefined): string | null {
  if (!copy) return null;
  const wanted = (message: Message): boolean =>
    targetId
      ? message.id === targetId
      : message.seq > copy.readSeq && countsAsUnread(message, copy);
  return (copy.excerpt?.messages.find(wanted) ?? copy.timeline.messages.find(wanted))?.id ?? null;
}

function loadAnchor(roomId: string, targetId: string | undefined): Promise<void> {
  if (targetId) return sync.loadAround(roomId, targetId);
  const state = useSync.getState();
  const allRead = summaryOf(state, roomId)?.unreadCount === 0;
  return allRead ? Promise.resolve() : sync.loadUnread(roomId, state.rooms[roomId]?.readSeq ?? 0);
}

export interface ReadingPlace {
  /** The unbroken messages around the anchor. */
  stretch: MessagePage;
  anchorId: string | null;
  /** False while the anchor comes from the cache and may yet move. */
  settled: boolean;
  /** Gives up an excerpt for the newest messages. */
  leaveExcerpt: () => void;
}

export function useReadingPlace(targetId: string | undefined): ReadingPlace {
  const roomId = useRoomId();
  const roomSettled = use(RoomSettledContext);
  const currentAnchor = (): string | null => findAnchor(useSync.getState().rooms[roomId], targetId);
  const [place, setPlace] = useState(() => ({ anchorId: currentAnchor(), settled: false }));

  useEffect(() => {
    if (!roomSettled) return;
    void quietly(loadAnchor(roomId, targetId)).then(() =>
      setPlace({ anchorId: findAnchor(useSync.getState().rooms[roomId], targetId), settled: true }),
    );
  }, [roomId, targetId, roomSettled]);

  const excerpt = useRoom((copy) => copy.excerpt);
  const timeline = useRoom((copy) => copy.timeline);
  const inExcerpt = holds(excerpt, place.anchorId);

  useEffect(() => (inExcerpt ? () => sync.closeExcerpt(roomId) : undefined), [roomId, inExcerpt]);

  return {
    ...place,
    stretch: inExcerpt ? excerpt : timeline,
    leaveExcerpt: () => setPlace({ anchorId: null, settled: true }),
  };
}
