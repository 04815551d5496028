import type { KeyValueStorage } from '@/platform/deviceTypes';

export const SESSION_KEY = 'meeting/session';
export const SERVER_KEY = 'meeting/server';
/** Followed by a token that was signed out while the server couldn't be told. */
export const REVOKE_PREFIX = 'meeting/revoke/';

/**
 * Where a user's data lies decides how long it lives. `cache` can be evicted at any time; `unsent`
 * and `draft` outlast a 401; `cache`, `draft` and `setting` go with their room.
 */
type Shelf = 'cache' | 'draft' | 'setting' | 'unsent';

const USERS_PREFIX = 'meeting/user/';

export const shelfKey = (userId: string, shelf: Shelf, name = ''): string =>
  `${USERS_PREFIX}${userId}/${shelf}/${name}`;

export const roomsListKey = (userId: string): string => `${USERS_PREFIX}${userId}/rooms`;

/** A key for what other code keeps about a room. It goes with the room, and on sign-out. */
export const roomSettingKey = (userId: string, roomId: string, name: string): string =>
  shelfKey(userId, 'setting', `${roomId}/${name}`);

export async function keysUnder(storage: KeyValueStorage, prefix: string): Promise<string[]> {
  return (await storage.getAllKeys()).filter((key) => key.startsWith(prefix));
}

async function removeUserKeys(
  storage: KeyValueStorage,
  shouldGo: (owner: string, shelf: string, roomId: string) => boolean,
): Promise<void> {
  const doomed = (await keysUnder(storage, USERS_PREFIX)).filter((key) => {
    const [owner = '', shelf = '', roomId = ''] = key.slice(USERS_PREFIX.length).split('/');
    return shouldGo(owner, shelf, roomId);
  });
  await Promise.all(doomed.map((key) => storage.removeItem(key)));
}

export function wipeUser(storage: KeyValueStorage, userId: string): Promise<void> {
  return removeUserKeys(storage, (owner) => owner === userId);
}

/** Of everyone but the signed-in user, only unsent text stays. */
export function wipeSignedOut(storage: KeyValueStorage, signedInId?: string): Promise<void> {
  return removeUserKeys(
    storage,
    (owner, shelf) => owner !== signedInId && !['unsent', 'draft'].includes(shelf),
  );
}

export function wipeRooms(
  storage: KeyValueStorage,
  userId: string,
  isGone: (roomId: string) => boolean,
): Promise<void> {
  return removeUserKeys(
    storage,
    (owner, shelf, roomId) =>
      owner === userId && ['cache', 'draft', 'setting'].includes(shelf) && isGone(roomId),
  );
}
