import type { ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ReadingColumn } from '@/components/room/ReadingColumn';
import { useReadOnlyReason } from '@/hooks/useMarking';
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
  const discarded = useSync((state) =>
    state.discarded.find((message) => message.roomId === roomId),
  );
  const { bottom } = useSafeAreaInsets();
  return (
    <ReadingColumn style={{ paddingHorizontal: 16, paddingBottom: bottom + 12 }}>
      {discarded && <DiscardNotice discarded={discarded} />}
      {readOnly ? <ReadOnlyNotice reason={readOnly} /> : <ActivityLine />}
      <Composer onSent={onSent} />
    </ReadingColumn>
  );
}
