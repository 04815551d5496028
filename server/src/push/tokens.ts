import { lapsedBefore } from '../auth/sessions';
import type { Db, PushTokenRow } from '../db/schema';
import { signedOut } from '../http/errors';

/** A session has one token, and a token goes to whoever signed in on its device last. */
export async function savePushToken(db: Db, device: PushTokenRow): Promise<void> {
  // The lock keeps a sign-out, or a second registration, from coming between the steps.
  await db
    .selectFrom('sessions')
    .select('id')
    .where('id', '=', device.sessionId)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(signedOut);
  await dropSessionToken(db, device.sessionId);
  await db
    .insertInto('pushTokens')
    .values(device)
    .onConflict((conflict) => conflict.column('token').doUpdateSet(device))
    .execute();
}

export async function dropSessionToken(db: Db, sessionId: string): Promise<void> {
  await db.deleteFrom('pushTokens').where('sessionId', '=', sessionId).execute();
}

export async function dropPushToken(db: Db, token: string): Promise<void> {
  await db.deleteFrom('pushTokens').where('token', '=', token).execute();
}

/** The signed-in devices of these users, leaving out those of anyone who blocks the author. */
export function listDevices(
  db: Db,
  userIds: string[],
  author: { id: string; userId: string | null },
): Promise<PushTokenRow[]> {
  const blocks = db
    .selectFrom('blocks')
    .select('blockerUserId')
    .where('blockerUserId', 'in', userIds);
  const blockers =
    author.userId === null
      ? blocks.where('blockedParticipantId', '=', author.id)
      : blocks.where('blockedUserId', '=', author.userId);
  return db
    .selectFrom('pushTokens')
    .innerJoin('sessions', 'sessions.id', 'pushTokens.sessionId')
    .selectAll('pushTokens')
    .where('pushTokens.userId', 'in', userIds)
    .where('pushTokens.userId', 'not in', blockers)
    .where('lastUsedAt', '>', lapsedBefore())
    .execute();
}
