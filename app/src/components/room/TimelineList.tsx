import { LegendList, type LegendListRef } from '@legendapp/list/react-native';
import {
  useDeferredValue,
  useEffect,
  useEffectEvent,
  useLayoutEffect,
  useState,
  type ReactNode,
  type RefObject,
} from 'react';
import { useTranslation } from 'react-i18next';
import { Hairline } from '@/components/controls';
import { UnfoldContext } from '@/components/message/Fold';
import { MessageRow } from '@/components/message/MessageRow';
import { useDates } from '@/hooks/useDates';
import { usePaging, type Seen } from '@/hooks/usePaging';
import type { ReadingPlace } from '@/hooks/useReadingPlace';
import { useRoomId } from '@/hooks/useRoom';
import { sync } from '@/stores/sync';
import { isSameRow, type TimelineRow } from '@/utils/timelineRows';
import { LatestButton } from './LatestButton';
import { PagingNote } from './PagingNote';
import { READING_LIST, ReadingColumn } from './ReadingColumn';

function DayLine({ moment }: { moment: string }): ReactNode {
  return <Hairline label={useDates().day(moment)} />;
}

type List = RefObject<LegendListRef | null>;

function Entry({ row, list }: { row: TimelineRow; list: List }): ReactNode {
  const { t } = useTranslation();
  const { message, pending, startsDay, anchor } = row;
  const holdStill = (): void => {
    list.current?.cancelScroll();
    list.current?.anchorVisibleContent({ key: message.id });
  };
  return (
    <ReadingColumn>
      {startsDay && <DayLine moment={message.createdAt} />}
      {anchor === 'unread' && <Hairline accent label={t('room.unreadLine')} />}
      <UnfoldContext value={holdStill}>
        <MessageRow message={message} pending={pending} highlighted={anchor === 'target'} />
      </UnfoldContext>
    </ReadingColumn>
  );
}

const keyOf = ({ message }: TimelineRow): string => message.id;

interface Props {
  list: List;
  rows: TimelineRow[];
  place: ReadingPlace;
  onLatest: () => void;
}

/** The rows of one opening of a timeline: it starts at their anchor, pages, and marks them read. */
export function TimelineList({ list, rows, place, onLatest }: Props): ReactNode {
  const roomId = useRoomId();
  const { settled, stretch, move, follows, remember } = place;
  const [seen, setSeen] = useState<Seen>({});
  const [nearBottom, setNearBottom] = useState(true);
  const { error, retry } = usePaging(place, seen);
  // The page that joins an excerpt to the timeline must not be followed to its end.
  const hadLater = useDeferredValue(stretch.hasLater);
  const atEnd = nearBottom && !stretch.hasLater;

  // A reader who scrolls before the catch-up lands has chosen a place, unless it is the end.
  const [scrolled, setScrolled] = useState(false);
  if (settled && scrolled) setScrolled(false);
  useEffect(() => {
    if (!seen.bottomId) return;
    if (settled) sync.markRead(roomId, seen.bottomId);
    if (settled || scrolled) remember(atEnd ? undefined : seen.topId);
  }, [settled, scrolled, roomId, seen, atEnd, remember]);

  // The list would otherwise keep to the end that it opened at.
  const stayPut = useEffectEvent(() => !follows && nearBottom && list.current?.cancelScroll());
  const newestId = stretch.messages.at(-1)?.id;
  useLayoutEffect(() => void stayPut(), [newestId]);

  const [moveAtMount] = useState(move);
  useEffect(() => {
    if (!move || move === moveAtMount) return;
    const { toId: key } = move;
    // By the next frame, the list has measured the row with its unread line.
    const frame = requestAnimationFrame(() => {
      if (key) void list.current?.scrollToKey({ key, viewPosition: 0, animated: false });
      else void list.current?.scrollToEnd({ animated: false });
    });
    return () => cancelAnimationFrame(frame);
  }, [move, moveAtMount, list]);

  const watchBottom = (): void => {
    const state = list.current?.getState();
    setNearBottom(state?.isWithinMaintainScrollAtEndThreshold ?? true);
    state?.listen('isWithinMaintainScrollAtEndThreshold', setNearBottom);
  };

  const index = rows.findIndex(({ anchor }) => anchor !== null);
  const viewPosition = rows[index]?.anchor === 'target' ? 0.3 : 0;
  return (
    <>
      <LegendList
        {...READING_LIST}
        ref={list}
        data={rows}
        keyExtractor={keyOf}
        itemsAreEqual={isSameRow}
        renderItem={({ item }) => <Entry row={item} list={list} />}
        alignItemsAtEnd
        maintainScrollAtEnd={follows && !stretch.hasLater && !hadLater}
        initialScrollAtEnd={index < 0}
        initialScrollIndex={index < 0 ? undefined : { index, viewPosition }}
        onUserScroll={() => settled || setScrolled(true)}
        onReady={watchBottom}
        onViewableItemsChanged={({ viewableItems }) => {
          const stored = viewableItems.filter(({ item }) => !item.pending);
          setSeen({ topId: stored[0]?.key, bottomId: stored.at(-1)?.key });
        }}
      />
      {error && <PagingNote text={error} onRetry={retry} />}
      {!atEnd && <LatestButton onPress={onLatest} />}
    </>
  );
}
