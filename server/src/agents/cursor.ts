import type { Room } from '@meeting/core';
import type { Db } from '../db/schema';
import { ApiError } from '../http/errors';
import { id } from '../http/schemas';
import { findMessage } from '../messages/queries';

/** A point in a room's history. */
interface Position {
  version: number;
  /** A message id, unlike a cursor, can't say which later outcome changes the agent has seen. */
  exact: boolean;
}

/** The start of the room's id tells another room's cursor from this one's. */
export const cursorAt = (roomId: string, version: number): string =>
  `${roomId.slice(0, 8)}.${version}`;

export async function findPosition(db: Db, room: Room, after?: string): Promise<Position> {
  if (!after) return { version: 0, exact: true };

  const version = Number(/\.(\d+)$/.exec(after)?.[1]);
  if (version <= room.version && after === cursorAt(room.id, version)) {
    return { version, exact: true };
  }

  const messageId = id.safeParse(after).data;
  const message = messageId && (await findMessage(db, room.id, messageId));
  if (message) return { version: message.seq, exact: false };

  throw new ApiError(
    'invalid_cursor',
    '`after` is neither a cursor nor a message id of this room. Pass the `cursor` of your last poll or of GET /agent/v1/room, or leave `after` out to read from the start.',
  );
}
