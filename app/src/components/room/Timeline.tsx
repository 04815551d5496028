import { LegendList, type LegendListRef } from '@legendapp/list/react-native';
import type { Message } from '@meeting/core';
import { useEffect, useImperativeHandle, useRef, useState, type ReactNode, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';
import { Hairline, Spinner } from '@/components/controls';
import { MessageRow } from '@/components/message/MessageRow';
import { useDates } from '@/hooks/useDates';
import { useIsForeground } from '@/hooks/useIsForeground';
import { useReadingPlace } from '@/hooks/useReadingPlace';
import { useRoom, useRoomId } from '@/hooks/useRoom';
import { useTask } from '@/hooks/useTask';
import { sync, useSync } from '@/stores/sync';
import { asMessage, isSameRow, timelineRows, type TimelineRow } from '@/utils/timelineRows';
import { Greeting } from './Greeting';
import { LatestButton } from './LatestButton';
import { PagingNote } from './PagingNote';
import { READING_LIST, ReadingColumn } from './ReadingColumn';

export interface TimelineHandle {
  showLatest: () => void;
}

interface Props {
  ref: Ref<TimelineHandle>;
  /** The message to open at, in place of the unread line. */
  targetId: string | undefined;
  /** False under a filter or another screen, where nothing is being read. */
  inView: boolean;
}

function DayLine({ moment }: { moment: string }): ReactNode {
  return <Hairline label={useDates().day(moment)} />;
}

function Entry({ message, pending, startsDay, anchor }: TimelineRow): ReactNode {
  const { t } = useTranslation();
  return (
    <ReadingColumn>
      {startsDay && <DayLine moment={message.createdAt} />}
      {anchor === 'unread' && <Hairline accent label={t('room.unreadLine')} />}
      <MessageRow message={message} pending={pending} highlighted={anchor === 'target'} />
    </ReadingColumn>
  );
}

function usePendingMessages(): Message[] {
  const roomId = useRoomId();
  const me = useRoom((copy) => copy.me);
  const queued = useSync(
    useShallow(({ pending }) => pending.filter((entry) => entry.roomId === roomId)),
  );
  return queued.map((entry) => asMessage(entry, me));
}

export function Timeline({ ref, targetId, inView }: Props): ReactNode {
  const { t } = useTranslation();
  const roomId = useRoomId();
  const list = useRef<LegendListRef>(null);
  const { stretch, anchorId, settled, leaveExcerpt } = useReadingPlace(targetId);
  const { messages, hasEarlier, hasLater } = stretch;
  const pending = usePendingMessages();
  const paging = useTask();
  const [lastSeen, setLastSeen] = useState<string>();
  const [atEnd, setAtEnd] = useState(true);

  const reading = useIsForeground() && inView && settled;
  useEffect(() => {
    if (reading && lastSeen) sync.markRead(roomId, lastSeen);
  }, [reading, roomId, lastSeen]);

  const showLatest = (): void =>
    hasLater ? leaveExcerpt() : void list.current?.scrollToEnd({ animated: false });
  useImperativeHandle(ref, () => ({ showLatest }));

  const rows = timelineRows(hasLater ? messages : [...messages, ...pending], hasEarlier, {
    id: anchorId,
    shownAs: targetId ? 'target' : 'unread',
  });
  if (targetId && !anchorId && !settled) return <Spinner />;
  if (rows.length === 0) return <Greeting />;

  const anchorIndex = rows.findIndex(({ anchor }) => anchor !== null);
  return (
    <View role="region" aria-label={t('room.messages')} style={styles.timeline}>
      <LegendList
        {...READING_LIST}
        key={anchorId}
        ref={list}
        data={rows}
        keyExtractor={({ message }) => message.id}
        itemsAreEqual={isSameRow}
        renderItem={({ item }) => <Entry {...item} />}
        alignItemsAtEnd
        maintainScrollAtEnd={!hasLater}
        initialScrollAtEnd={anchorIndex < 0}
        initialScrollIndex={
          anchorIndex < 0 ? undefined : { index: anchorIndex, viewPosition: targetId ? 0.3 : 0 }
        }
        onStartReached={() => hasEarlier && paging.run(() => sync.loadEarlier(roomId))}
        onEndReached={() => hasLater && paging.run(() => sync.loadLater(roomId))}
        onStartReachedThreshold={1}
        onEndReachedThreshold={1}
        onReady={() => list.current?.getState().listen('isFollowingEnd', setAtEnd)}
        onViewableItemsChanged={({ viewableItems }) =>
          setLastSeen(viewableItems.findLast(({ item }) => !item.pending)?.key)
        }
      />
      <PagingNote
        text={paging.error ?? (targetId && !anchorId ? t('room.contextMissing') : null)}
      />
      {(hasLater || !atEnd) && <LatestButton onPress={showLatest} />}
    </View>
  );
}

const styles = StyleSheet.create({ timeline: { flex: 1 } });
