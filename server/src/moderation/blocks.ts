import type { Block } from '@meeting/core';
import type { Db, ParticipantRow } from '../db/schema';
import { ApiError, notFound } from '../http/errors';
import { keepUser, lockUser, NEW_USER_NAME } from '../users/queries';

type Target = Pick<ParticipantRow, 'id' | 'userId' | 'roomId'>;

/** A participant, past or present, of one of the user's rooms. The room stays until the commit. */
function requireTarget(db: Db, userId: string, participantId: string): Promise<Target> {
  return db
    .selectFrom('participants as target')
    .innerJoin('participants as me', 'me.roomId', 'target.roomId')
    .innerJoin('rooms', 'rooms.id', 'target.roomId')
    .forKeyShare('rooms')
    .select(['target.id', 'target.userId', 'target.roomId'])
    .where('target.id', '=', participantId)
    .where('me.userId', '=', userId)
    .where('me.state', '=', 'active')
    .executeTakeFirstOrThrow(notFound);
}

export async function block(db: Db, userId: string, participantId: string): Promise<void> {
  const target = await requireTarget(db, userId, participantId);
  if (target.userId === userId) throw new ApiError('invalid_request', "You can't block yourself.");
  await lockUser(db, userId);
  if (target.userId) await keepUser(db, target.userId);
  const blockedElsewhere = await db
    .selectFrom('blocks')
    .select('blockedParticipantId')
    .where('blockerUserId', '=', userId)
    .where('blockedUserId', '=', target.userId)
    .executeTakeFirst();
  if (blockedElsewhere) return;
  await db
    .insertInto('blocks')
    .values({
      blockerUserId: userId,
      blockedParticipantId: target.id,
      blockedUserId: target.userId,
      roomId: target.userId === null ? target.roomId : null,
      createdAt: new Date().toISOString(),
    })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

/** Takes the id in the blocked list, whose room may be gone, or the person's id in any shared room. */
export async function unblock(db: Db, userId: string, participantId: string): Promise<void> {
  const mine = db.deleteFrom('blocks').where('blockerUserId', '=', userId);
  const listed = await mine.where('blockedParticipantId', '=', participantId).executeTakeFirst();
  if (listed.numDeletedRows > 0) return;
  const target = await requireTarget(db, userId, participantId);
  if (target.userId !== null) await mine.where('blockedUserId', '=', target.userId).execute();
}

export async function listBlocks(db: Db, userId: string): Promise<Block[]> {
  const rows = await db
    .selectFrom('blocks')
    .leftJoin('participants', 'participants.id', 'blockedParticipantId')
    .leftJoin('users', 'users.id', 'blockedUserId')
    .select(['blockedParticipantId', 'participants.name', 'users.displayName'])
    .where('blockerUserId', '=', userId)
    .orderBy('blocks.createdAt')
    .execute();
  return rows.map((row) => ({
    participantId: row.blockedParticipantId,
    name: row.name ?? row.displayName ?? NEW_USER_NAME,
  }));
}
