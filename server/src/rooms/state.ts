import { LIMITS, type RoomState } from '@meeting/core';
import type { Db, RoomRow } from '../db/schema';
import { notFound } from '../http/errors';
import { changedSince, latestPage } from '../messages/paging';
import { listMarked } from '../messages/queries';
import { findParticipantOf, listBlocked, listParticipants } from '../participants/queries';
import { listAgenda, toRoom } from './queries';

/** All that a device needs to show a room, or with `after`, to catch up from that message. */
export async function roomState(
  db: Db,
  room: RoomRow,
  userId: string,
  after?: string,
): Promise<RoomState> {
  const me = await findParticipantOf(db, room.id, userId);
  if (!me) throw notFound();
  const missed = after === undefined ? undefined : await changedSince(db, room.id, after);
  const { messages, hasEarlier } = missed ?? (await latestPage(db, room.id, LIMITS.pageSize));
  return {
    room: toRoom(room),
    agenda: await listAgenda(db, room.id),
    participants: await listParticipants(db, room.id),
    messages,
    marked: missed ? [] : await listMarked(db, room.id),
    hasEarlier,
    reset: after !== undefined && !missed,
    me: me.id,
    readSeq: me.readSeq,
    blocked: (await listBlocked(db, userId, room.id)).map(({ id }) => id),
  };
}
