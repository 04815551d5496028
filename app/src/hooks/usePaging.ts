import type { MessagePage } from '@meeting/core';
import { useEffect, useEffectEvent, useState } from 'react';
import { sync } from '@/stores/sync';
import { useErrorText } from './useErrorText';
import type { ReadingPlace } from './useReadingPlace';
import { useRoomId } from './useRoom';

/** The first and last stored messages in view. */
export interface Seen {
  topId?: string;
  bottomId?: string;
}

/** About a screenful. */
const ROWS_AHEAD = 12;

/** The message at each edge of the stretch, if the reader is near it and there are more beyond. */
function nearEdges({ messages, hasEarlier, hasLater }: MessagePage, { topId, bottomId }: Seen) {
  const nearStart = hasEarlier && messages.slice(0, ROWS_AHEAD).some(({ id }) => id === topId);
  const nearEnd = hasLater && messages.slice(-ROWS_AHEAD).some(({ id }) => id === bottomId);
  return { start: nearStart && messages[0]?.id, end: nearEnd && messages.at(-1)?.id };
}

/** Goes by what is in view, since the list's own edge callbacks can miss a jump to the very top. */
export function usePaging(
  { stretch, settled }: ReadingPlace,
  seen: Seen,
): { error: string | null; retry: () => void } {
  const roomId = useRoomId();
  const [failure, setFailure] = useState<unknown>(null);
  const { start, end } = nearEdges(stretch, seen);

  const page = (): void => {
    Promise.all([start && sync.loadEarlier(roomId), end && sync.loadLater(roomId)]).then(
      () => setFailure(null),
      setFailure,
    );
  };
  const pageNow = useEffectEvent(page);
  useEffect(() => {
    if (settled) pageNow();
  }, [settled, start, end]);

  return { error: useErrorText(failure), retry: page };
}
