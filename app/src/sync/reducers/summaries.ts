import type { Message, Room, RoomEvent, RoomState, RoomSummary } from '@meeting/core';
import type { RoomCopy, SyncState } from '../state';
import { patch, reuse, reuseEach, reuseList, without } from './identity';
import { countUpTo, spans } from './sequence';

export const summaryOf = (state: SyncState, roomId: string): RoomSummary | undefined =>
  state.summaries?.find(({ id }) => id === roomId);

export function countsAsUnread(
  message: Message,
  { me, blocked }: Pick<RoomSummary, 'me' | 'blocked'>,
): boolean {
  const { kind, hidden, participantId } = message;
  return kind === 'text' && !hidden && participantId !== me && !blocked.includes(participantId);
}

/** The unread count as the loaded messages give it, or null where they don't reach. */
export function countUnread(summary: RoomSummary, copy: RoomCopy | undefined): number | null {
  if (!copy || copy.version < summary.version || !spans(copy.timeline, copy.readSeq)) return null;
  const { messages } = copy.timeline;
  return messages
    .slice(countUpTo(messages, copy.readSeq), countUpTo(messages, summary.version))
    .filter((message) => countsAsUnread(message, summary)).length;
}

/** This device and the server may each have missed some of my reading, so the lower count is right. */
function recounted(summary: RoomSummary, copy: RoomCopy | undefined): RoomSummary {
  const unreadCount = Math.min(summary.unreadCount, countUnread(summary, copy) ?? Infinity);
  return patch(summary, { unreadCount });
}

function withSummary(state: SyncState, summary: RoomSummary): SyncState {
  const summaries = state.summaries?.slice() ?? [];
  const from = summaries.findIndex(({ id }) => id === summary.id);
  if (summaries[from]?.lastActivityAt === summary.lastActivityAt) {
    summaries[from] = summary;
  } else {
    if (from !== -1) summaries.splice(from, 1);
    const to = summaries.findIndex((other) => other.lastActivityAt <= summary.lastActivityAt);
    summaries.splice(to === -1 ? summaries.length : to, 0, summary);
  }
  return patch(state, { summaries: reuseList(state.summaries ?? undefined, summaries) });
}

/** Applies the event if it is the next for its room's entry. */
export function withListEvent(state: SyncState, { name, payload }: RoomEvent): SyncState {
  const known = summaryOf(state, payload.roomId);
  if (known?.version !== payload.version - 1) return state;
  const summary = { ...known, ...('room' in payload && payload.room), version: payload.version };
  if (name === 'message:new') {
    const { message } = payload;
    const isRead = message.seq <= (state.rooms[known.id]?.readSeq ?? 0);
    if (!isRead && countsAsUnread(message, known)) summary.unreadCount += 1;
    summary.lastActivityAt = message.createdAt;
  }
  return withSummary(state, summary);
}

/** Shows a write's answer in the list. The version stays, since only events keep the count right. */
export function withListedRoom(state: SyncState, room: Room): SyncState {
  const known = summaryOf(state, room.id);
  if (!known || known.version >= room.version) return state;
  return withSummary(state, { ...known, ...room, version: known.version });
}

/** Lists a room that I have just created or joined. */
export function withEnteredRoom(state: SyncState, entered: RoomState): SyncState {
  const { room, messages, me, blocked } = entered;
  if (summaryOf(state, room.id)) return state;
  const lastActivityAt = messages.at(-1)?.createdAt ?? room.createdAt;
  return {
    ...withSummary(state, { ...room, me, blocked, lastActivityAt, unreadCount: 0 }),
    departures: without(state.departures, ({ roomId }) => roomId === room.id),
  };
}

/** Moves my read position, never back. `unreadCount` is the server's count from that position. */
export function withReadPosition(
  state: SyncState,
  roomId: string,
  readSeq: number,
  unreadCount?: number,
): SyncState {
  const copy = state.rooms[roomId];
  const next =
    copy && copy.readSeq < readSeq
      ? { ...state, rooms: { ...state.rooms, [roomId]: { ...copy, readSeq } } }
      : state;
  const known = summaryOf(next, roomId);
  if (!known) return next;
  const counted = patch(known, { unreadCount: unreadCount ?? known.unreadCount });
  return withSummary(next, recounted(counted, next.rooms[roomId]));
}

/** Replaces the list, which also says whom I block in each room. */
export function withList(state: SyncState, listed: RoomSummary[]): SyncState {
  const summaries = reuseEach(
    state.summaries ?? undefined,
    listed.map((summary) => recounted(summary, state.rooms[summary.id])),
    (known, summary) =>
      reuse(known, { ...summary, blocked: reuseList(known.blocked, summary.blocked) }),
  );
  const rooms = { ...state.rooms };
  for (const { id, blocked } of summaries) {
    const copy = rooms[id];
    if (copy) rooms[id] = patch(copy, { blocked: reuseList(copy.blocked, blocked) });
  }
  return patch(state, {
    summaries,
    rooms: reuse(state.rooms, rooms),
    departures: without(state.departures, ({ roomId }) => listed.some(({ id }) => id === roomId)),
  });
}

export function withBlock(state: SyncState, participantId: string, isBlocked: boolean): SyncState {
  const summaries = state.summaries?.map((summary) => {
    const others = without(summary.blocked, (id) => id === participantId);
    const isHere = state.rooms[summary.id]?.participants.some(({ id }) => id === participantId);
    return patch(summary, { blocked: isBlocked && isHere ? [...others, participantId] : others });
  });
  return summaries ? withList(state, summaries) : state;
}
