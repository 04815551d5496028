import type { Participant } from '@meeting/core';
import type { Db, ParticipantRow } from '../db/schema';

export function toParticipant(row: ParticipantRow): Participant {
  const { id, kind, name, role, state, joinedAt, invited } = row;
  return { id, kind, name, role, state, joinedAt, invited: invited === 1 };
}

/** Includes those who have gone, so that every message has an author. */
export async function listParticipants(db: Db, roomId: string): Promise<Participant[]> {
  const rows = await db
    .selectFrom('participants')
    .selectAll()
    .where('roomId', '=', roomId)
    .orderBy('seq')
    .execute();
  return rows.map(toParticipant);
}

export function findParticipantOf(
  db: Db,
  roomId: string,
  userId: string,
): Promise<ParticipantRow | undefined> {
  return db
    .selectFrom('participants')
    .selectAll()
    .where('userId', '=', userId)
    .where('roomId', '=', roomId)
    .executeTakeFirst();
}

/** The participants whom a user blocks, in one room, or else in every room that they are in. */
export function listBlocked(
  db: Db,
  userId: string,
  roomId?: string,
): Promise<{ id: string; roomId: string }[]> {
  const matching = (
    theirs: 'them.id' | 'them.userId',
    mine: 'blockedParticipantId' | 'blockedUserId',
  ) =>
    db
      .selectFrom('blocks')
      .innerJoin('participants as them', theirs, mine)
      .select(['them.id', 'them.roomId'])
      .where('blockerUserId', '=', userId)
      .$call((query) => (roomId ? query.where('them.roomId', '=', roomId) : query));
  return matching('them.id', 'blockedParticipantId')
    .union(matching('them.userId', 'blockedUserId'))
    .execute();
}
