import type { LegendListRef } from '@legendapp/list/react-native';
import type { Message } from '@meeting/core';
import { useEffect, useImperativeHandle, useRef, useState, type ReactNode, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';
import { Spinner } from '@/components/controls';
import { useIsGathering } from '@/hooks/useIsGathering';
import { useReadingPlace } from '@/hooks/useReadingPlace';
import { useRoom, useRoomId } from '@/hooks/useRoom';
import { useSync } from '@/stores/sync';
import { holds } from '@/sync/reducers/anchors';
import { asMessage, timelineRows } from '@/utils/timelineRows';
import { Greeting } from './Greeting';
import { PagingNote } from './PagingNote';
import { TimelineList } from './TimelineList';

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
  const list = useRef<LegendListRef>(null);
  const place = useReadingPlace(targetId, inView);
  const { stretch, anchor, openedAt } = place;
  const { messages, hasEarlier, hasLater } = stretch;
  const pending = usePendingMessages();
  const gathering = useIsGathering();

  // Scrolling waits for the next render, when a message just sent has its row.
  const [skips, setSkips] = useState(0);
  useEffect(() => {
    if (skips > 0) void list.current?.scrollToEnd({ animated: false });
  }, [skips]);
  const showLatest = (): void => {
    place.skipToEnd();
    if (!hasLater) setSkips(skips + 1);
  };
  useImperativeHandle(ref, () => ({ showLatest }));

  const rows = timelineRows(hasLater ? messages : [...messages, ...pending], hasEarlier, anchor);
  if (place.waiting) return <Spinner />;
  if (gathering) return <Greeting />;

  return (
    <View role="region" aria-label={t('room.messages')} style={styles.timeline}>
      <TimelineList
        key={openedAt && openedAt.shownAs + openedAt.id}
        list={list}
        rows={rows}
        place={place}
        onLatest={showLatest}
      />
      {anchor?.shownAs === 'target' && inView && !holds(stretch, anchor.id) && (
        <PagingNote text={t('room.contextMissing')} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ timeline: { flex: 1 } });
