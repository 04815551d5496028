import { randomUUID } from 'node:crypto';
import type { User } from '@meeting/core';
import type { Db, UserRow } from '../db/schema';
import { signedOut } from '../http/errors';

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

/** With `lock`, a rename or a deletion of the account waits for the caller's commit. */
export async function requireUser(db: Db, id: string, { lock = false } = {}): Promise<User> {
  const row = await db
    .selectFrom('users')
    .selectAll()
    .where('id', '=', id)
    .$if(lock, (query) => query.forNoKeyUpdate())
    .executeTakeFirstOrThrow(signedOut);
  return toUser(row);
}
