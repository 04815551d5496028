import { randomUUID } from 'node:crypto';
import type { User } from '@meeting/core';
import { prepared } from '../db/prepared';
import { isOutage, type Store } from '../db/store';
import { signedOut } from '../http/errors';
import { findOrCreateUser, toUser } from '../users/queries';
import { hashSecret, newToken } from './secrets';

export interface Session {
  id: string;
  userId: string;
}

const LAPSES_AFTER_MS = 30 * 86_400_000;

/** A session last used before this time has lapsed. */
export const lapsedBefore = (): string => new Date(Date.now() - LAPSES_AFTER_MS).toISOString();

/** Recording every use would turn each read into a write. */
const NOTE_USE_AFTER_MS = 3_600_000;

const findSession = prepared((db, { tokenHash }: { tokenHash: string }) =>
  db
    .selectFrom('sessions')
    .select(['id', 'userId', 'lastUsedAt'])
    .where('tokenHash', '=', tokenHash),
);

export async function authenticate(store: Store, token: string): Promise<Session> {
  const [row] = await store.read((db) => findSession(db, { tokenHash: hashSecret(token) }));
  if (!row) throw signedOut();
  const { id, userId, lastUsedAt } = row;
  const idleMs = Date.now() - Date.parse(lastUsedAt);
  if (idleMs > LAPSES_AFTER_MS) throw signedOut();
  if (idleMs > NOTE_USE_AFTER_MS) await noteUse(store, id);
  return { id, userId };
}

async function noteUse(store: Store, id: string): Promise<void> {
  const lastUsedAt = new Date().toISOString();
  try {
    await store.write((db) =>
      db.updateTable('sessions').set({ lastUsedAt }).where('id', '=', id).execute(),
    );
  } catch (error) {
    // A full disk must not stop anyone from reading.
    if (!isOutage(error)) throw error;
  }
}

/** For an address whose owner has just proved it. The first sign-in creates the account. */
export function openSession(store: Store, email: string): Promise<{ token: string; user: User }> {
  const token = newToken();
  return store.write(async (db) => {
    const user = await findOrCreateUser(db, email);
    await db
      .insertInto('sessions')
      .values({
        id: randomUUID(),
        userId: user.id,
        tokenHash: hashSecret(token),
        lastUsedAt: new Date().toISOString(),
      })
      .execute();
    return { token, user: toUser(user) };
  });
}

export async function closeSession(store: Store, id: string): Promise<void> {
  await store.write((db) => db.deleteFrom('sessions').where('id', '=', id).execute());
}
