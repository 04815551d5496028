import type { MessagePage } from '@meeting/core';
import { use, useEffect, useEffectEvent, useRef, useState } from 'react';
import { sync, useSync } from '@/stores/sync';
import { quietly } from '@/sync/quietly';
import { holds, isLoaded, unreadAnchor } from '@/sync/reducers/anchors';
import { countUpTo, spans } from '@/sync/reducers/sequence';
import { summaryOf } from '@/sync/reducers/summaries';
import type { RoomCopy } from '@/sync/state';
import type { Anchor } from '@/utils/timelineRows';
import { useIsForeground } from './useIsForeground';
import { useIsOffline } from './useIsOffline';
import { useRoom, useRoomId } from './useRoom';
import { RoomCaughtUpContext } from './useRoomLoad';

/** After a drop in the connection, this many missed messages just arrive, with no unread line. */
const FEW_MISSED = 3;

const hasMissedFew = ({ timeline: { messages }, readSeq }: RoomCopy): boolean =>
  messages.length - countUpTo(messages, readSeq) <= FEW_MISSED;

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
  /** Where the list was mounted. It changes only with a fetched stretch, since remounting blinks. */
  openedAt: Anchor | null;
  /** A new value asks the mounted list to scroll to a message, or to its end. */
  move: { toId: string | undefined } | null;
  /** False while messages arrive unseen, so that the list waits where I left it. */
  follows: boolean;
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
  const [anchor, setAnchor] = useState(() => target ?? unreadAnchor(copyOf(roomId)));
  const [openedAt, setOpenedAt] = useState(anchor);
  const [move, setMove] = useState<ReadingPlace['move']>(null);
  const [waiting, setWaiting] = useState(() => isOutOfReach(roomId, target));
  const [settled, setSettled] = useState(false);
  const [opened, setOpened] = useState(false);
  const [wasAway, setWasAway] = useState(false);
  if (!(useIsForeground() && inView) && !wasAway) setWasAway(true);
  const isBlip = useRoom(hasMissedFew) && !wasAway;

  const settle = useEffectEvent((fetched: boolean) => {
    const copy = copyOf(roomId);
    const found = wanted.current ?? (opened && isBlip ? null : unreadAnchor(copy));
    const keepsPlace = found?.shownAs === 'plain' && !fetched;
    const next = keepsPlace || (opened && found === null) ? anchor : found;
    // Paging extends the excerpt, so one that isn't shown has to go.
    if (!holds(copy?.excerpt, next?.id)) sync.closeExcerpt(roomId);
    if (!opened || (fetched && found)) setOpenedAt(next);
    else if (!keepsPlace) setMove({ toId: found?.id });
    setAnchor(next);
    setOpened(true);
    setWasAway(false);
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
    openedAt,
    move,
    follows: !opened || (settled && attending) || isBlip,
    waiting: waiting && !offline,
    settled: settled && attending,
    remember(topId) {
      wanted.current = topId ? { id: topId, shownAs: 'plain' } : null;
    },
    skipToEnd() {
      wanted.current = null;
      const newest = timeline.messages.at(-1);
      if (newest) sync.markRead(roomId, newest.id);
      if (stretch !== timeline || waiting) {
        setAnchor(null);
        setOpenedAt(null);
      }
      setWaiting(false);
      sync.closeExcerpt(roomId);
    },
  };
}
