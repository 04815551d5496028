import type { ErrorCode } from '@meeting/core';
import type { DiscardedMessage, PendingMessage, SyncState } from '../state';
import { patch, without } from './identity';

export type Unsent = PendingMessage | DiscardedMessage;

export const isDiscarded = (entry: Unsent): entry is DiscardedMessage => 'cause' in entry;

const sendingOrder = ({ createdAt, localId }: PendingMessage): string => createdAt + localId;

/** Takes messages out of the queue and the notices, because they are stored or dismissed. */
export function withoutUnsent(state: SyncState, messages: readonly { id: string }[]): SyncState {
  const isAmong = ({ localId }: Unsent) => messages.some(({ id }) => id === localId);
  return patch(state, {
    pending: without(state.pending, isAmong),
    discarded: without(state.discarded, isAmong),
  });
}

export function withUnsent(state: SyncState, entry: Unsent): SyncState {
  const rest = withoutUnsent(state, [{ id: entry.localId }]);
  if (isDiscarded(entry)) return { ...rest, discarded: [...rest.discarded, entry] };
  const pending = [...rest.pending, entry];
  pending.sort((one, other) => (sendingOrder(one) < sendingOrder(other) ? -1 : 1));
  return { ...rest, pending };
}

export function withDiscards(
  state: SyncState,
  shouldGo: (entry: PendingMessage) => boolean,
  cause: ErrorCode,
): SyncState {
  return state.pending
    .filter(shouldGo)
    .map(({ localId, roomId, body }) => ({ localId, roomId, body, cause }))
    .reduce(withUnsent, state);
}
