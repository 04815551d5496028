import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ReadingColumn } from '@/components/room/ReadingColumn';
import { useReadOnlyReason } from '@/hooks/useReadOnly';
import { useRoomId } from '@/hooks/useRoom';
import { useSync } from '@/stores/sync';
import { ActivityLine } from './ActivityLine';
import { Composer } from './Composer';
import { DiscardNotice } from './DiscardNotice';
import { ReadOnlyNotice } from './ReadOnlyNotice';

export function ComposerArea({ onSent }: { onSent: () => void }): ReactNode {
  const roomId = useRoomId();
  const readOnly = useReadOnlyReason();
  // One at a time, so that a long queue's notices can't crowd the room out.
  const [discarded, ...others] = useSync((state) => state.discarded).filter(
    (message) => message.roomId === roomId,
  );
  const { bottom } = useSafeAreaInsets();
  return (
    <ReadingColumn style={[styles.area, { paddingBottom: bottom + 12 }]}>
      {/* With large text the notices scroll, and the composer stays on screen. */}
      <ScrollView alwaysBounceVertical={false} keyboardShouldPersistTaps="handled">
        {discarded && <DiscardNotice discarded={discarded} others={others.length} />}
        {readOnly ? <ReadOnlyNotice reason={readOnly} /> : <ActivityLine />}
      </ScrollView>
      <Composer onSent={onSent} />
    </ReadingColumn>
  );
}

const styles = StyleSheet.create({ area: { flexShrink: 1, paddingHorizontal: 16 } });
