import { useSync } from '@/stores/sync';
import { useRoom, useRoomId } from './useRoom';

/** True while nothing has happened in the room but people and agents joining it. */
export function useIsGathering(): boolean {
  const roomId = useRoomId();
  const sending = useSync(({ pending }) => pending.some((entry) => entry.roomId === roomId));
  const onlyJoins = useRoom(
    ({ timeline: { hasEarlier, messages } }) =>
      !hasEarlier && messages.every(({ system }) => system?.type === 'joined'),
  );
  return onlyJoins && !sending;
}
