import type { MessagePage } from '@meeting/core';
import { use, useEffect, useEffectEvent, useRef, useState } from 'react';
import { sync, useSync } from '@/stores/sync';
import { quietly } from '@/sync/quietly';
import { holds, isLoaded, unreadAnchor } from '@/sync/reducers/anchors';
import { spans } from '@/sync/reducers/sequence';
import { summaryOf } from '@/sync/reducers/summaries';
import type { RoomCopy } from '@/sync/state';
import type { Anchor } from '@/utils/timelineRows';
import { useIsOffline, useRoom, useRoomId } from './useRoom';
import { RoomCaughtUpContext } from './useRoomLoad';

const copyOf = (roomId: string): RoomCopy | undefined => useSync.getState().rooms[roomId];

/** Whether the wanted message, or else the first unread one, has yet to be fetched. */
function isOutOfReach(roomId: string, wanted: Anchor | null): boolean {
  const copy = copyOf(roomId);
  if (wanted) return !isLoaded(copy, wanted.id);
  const allRead = summaryOf(useSync.getState(), roomId)?.unreadCount === 0;
  return copy !== undefined && !allRead && !spans(copy.timeline, copy.readSeq + 1);
}

function fetchAround(roomId: string, wanted: Anchor | null): Promise<void> {
  if (wanted) return sync.loadAround(roomId, wanted.id);
  return sync.loadUnread(roomId, copyOf(roomId)?.readSeq ?? 0);
}

export interface ReadingPlace {
  /** The unbroken messages around the anchor. */
  stretch: MessagePage;
  /** Null is the end. */
  anchor: Anchor | null;
  /** True while there is nothing right to show yet. */
  waiting: boolean;
  /** Whether what is in view counts as read: I am looking, and the anchor won't move. */
  settled: boolean;
  /** Notes the top message in view, or nothing at the end, to come back to. */
  remember: (topId: string | undefined) => void;
  /** Gives up the place, and any unread messages, for the newest ones. */
  skipToEnd: () => void;
}

/**
 * Where a timeline stands. It opens at the target or the unread line. After time away or offline,
 * a reader who was at the end gets a new unread line, and any other keeps their message.
 */
export function useReadingPlace(targetId: string | undefined, inView: boolean): ReadingPlace {
  const roomId = useRoomId();
  const offline = useIsOffline();
  const attending = use(RoomCaughtUpContext) && inView;
  const target: Anchor | null = targetId ? { id: targetId, shownAs: 'target' } : null;
  const wanted = useRef(target);
  const opened = useRef(false);
  const [anchor, setAnchor] = useState(() => target ?? unreadAnchor(copyOf(roomId)));
  const [waiting, setWaiting] = useState(() => isOutOfReach(roomId, target));
  const [settled, setSettled] = useState(false);

  const settle = useEffectEvent((fetched: boolean) => {
    const copy = copyOf(roomId);
    const found = wanted.current ?? unreadAnchor(copy);
    const stays = opened.current && (found === null || (found.shownAs === 'plain' && !fetched));
    const next = stays ? anchor : found;
    // Paging extends the excerpt, so one that isn't shown has to go.
    if (!holds(copy?.excerpt, next?.id)) sync.closeExcerpt(roomId);
    opened.current = true;
    setAnchor(next);
    setWaiting(false);
    setSettled(true);
  });

  useEffect(() => {
    if (!attending) return;
    let current = true;
    const fetches = isOutOfReach(roomId, wanted.current);
    const ready = fetches ? quietly(fetchAround(roomId, wanted.current)) : Promise.resolve();
    void ready.then(() => current && settle(fetches));
    return () => {
      current = false;
      setSettled(false);
    };
  }, [roomId, attending]);

  const excerpt = useRoom((copy) => copy.excerpt);
  const timeline = useRoom((copy) => copy.timeline);
  const stretch = excerpt && holds(excerpt, anchor?.id) ? excerpt : timeline;

  return {
    stretch,
    anchor,
    waiting: waiting && !offline,
    settled: settled && attending,
    remember(topId) {
      wanted.current = topId ? { id: topId, shownAs: 'plain' } : null;
    },
    skipToEnd() {
      wanted.current = null;
      const newest = timeline.messages.at(-1);
      if (newest) sync.markRead(roomId, newest.id);
      if (stretch !== timeline || waiting) setAnchor(null);
      setWaiting(false);
      sync.closeExcerpt(roomId);
    },
  };
}
