import { randomUUID } from 'node:crypto';
import type { User } from '@meeting/core';
import type { Db, UserRow } from '../db/schema';
import { ApiError, notFound, signedOut } from '../http/errors';

export const NEW_USER_NAME = 'New user';

export const toUser = ({ id, email, displayName, createdAt }: UserRow): User => ({
  id,
  email,
  displayName: displayName ?? NEW_USER_NAME,
  needsName: displayName === null,
  createdAt,
});

export function findOrCreateUser(db: Db, email: string): Promise<UserRow> {
  return db
    .insertInto('users')
    .values({
      id: randomUUID(),
      email,
      displayName: null,
      deleting: 0,
      createdAt: new Date().toISOString(),
    })
    .onConflict((conflict) => conflict.column('email').doUpdateSet({ email }))
    .returningAll()
    .executeTakeFirstOrThrow();
}

const selectUser = (db: Db, id: string) => db.selectFrom('users').selectAll().where('id', '=', id);

export const requireUser = async (db: Db, id: string): Promise<User> =>
  toUser(await selectUser(db, id).executeTakeFirstOrThrow(signedOut));

/** For adding to an account: its rename or deletion waits for the caller's commit. */
export async function lockUser(db: Db, id: string): Promise<User> {
  const row = await selectUser(db, id).forNoKeyUpdate().executeTakeFirstOrThrow(signedOut);
  if (!row.deleting) return toUser(row);
  throw new ApiError(
    'invalid_request',
    'This account is being deleted. Delete it again to finish now, then sign in afresh.',
  );
}

/** For referring to someone else's account, which then stays until the caller's commit. */
export async function keepUser(db: Db, id: string): Promise<void> {
  await selectUser(db, id).forKeyShare().executeTakeFirstOrThrow(notFound);
}
