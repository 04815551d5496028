import type { Message } from '@meeting/core';
import type { Departure, RoomCopy, SyncState } from '../state';
import { patch, reuseList, without, withoutKey } from './identity';
import { summaryOf } from './summaries';
import { withDiscards, withoutUnsent } from './unsent';

/** Stores a copy. Queued messages among those `arrived` leave the queue in the same update. */
export function withCopy(
  state: SyncState,
  copy: RoomCopy,
  arrived: readonly Message[] = [],
): SyncState {
  const roomId = copy.room.id;
  const settled = withoutUnsent(state, arrived);
  if (state.rooms[roomId] === copy) return settled;
  const listed = state.rooms[roomId] ? undefined : summaryOf(state, roomId);
  const blocked = reuseList(copy.blocked, listed?.blocked ?? copy.blocked);
  return { ...settled, rooms: { ...state.rooms, [roomId]: patch(copy, { blocked }) } };
}

/** Forgets a room. With no cause, I asked for it and need no notice. */
export function withoutRoom(
  state: SyncState,
  roomId: string,
  cause: Departure['cause'] | null,
): SyncState {
  const title = (state.rooms[roomId]?.room ?? summaryOf(state, roomId))?.title;
  const { summaries, departures } = state;
  return {
    ...withDiscards(state, (entry) => entry.roomId === roomId, 'not_found'),
    summaries: summaries && without(summaries, ({ id }) => id === roomId),
    rooms: withoutKey(state.rooms, roomId),
    drafts: withoutKey(state.drafts, roomId),
    departures: cause && title ? [...departures, { roomId, title, cause }] : departures,
  };
}
