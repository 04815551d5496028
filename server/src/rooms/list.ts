import type { RoomSummary } from '@meeting/core';
import type { Db } from '../db/schema';
import { selectMyRooms } from '../messages/unread';
import { listBlocked } from '../participants/queries';
import { toRoom } from './queries';

export async function listRooms(db: Db, userId: string): Promise<RoomSummary[]> {
  const rows = await selectMyRooms(db, userId)
    .innerJoin('rooms', 'rooms.id', 'me.roomId')
    .selectAll('rooms')
    .select('me.id as me')
    .orderBy('lastActivityAt', 'desc')
    .orderBy('rooms.id')
    .execute();
  const blocked = new Map(rows.map(({ id }) => [id, [] as string[]]));
  for (const { id, roomId } of await listBlocked(db, userId)) blocked.get(roomId)?.push(id);
  return rows.map((row) => ({
    ...toRoom(row),
    unreadCount: Number(row.unreadCount),
    lastActivityAt: row.lastActivityAt,
    me: row.me,
    blocked: blocked.get(row.id) ?? [],
  }));
}
