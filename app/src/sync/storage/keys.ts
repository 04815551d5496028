import type { KeyValueStorage } from '@/platform/deviceTypes';

export const SESSION_KEY = 'meeting/session';
export const SERVER_KEY = 'meeting/server';
/** Followed by a token that was signed out while the server couldn't be told. */
export const REVOKE_PREFIX = 'meeting/revoke/';

/**
 * Where a user's data lies decides how long it lives. `cache` can be evicted at any time; `unsent`
 * and `draft` outlast a 401; `cache`, `draft` and `setting` go with their room.
 */
export type Shelf = 'cache' | 'draft' | 'setting' | 'unsent';

const userPrefix = (userId: string): string => `meeting/user/${userId}/`;

export const shelfKey = (userId: string, shelf: Shelf, name = ''): string =>
  `${userPrefix(userId)}${shelf}/${name}`;

export const roomsListKey = (userId: string): string => `${userPrefix(userId)}rooms`;

/** A key for what other code keeps about a room. It goes with the room, and on sign-out. */
export const roomSettingKey = (userId: string, roomId: string, name: string): string =>
  shelfKey(userId, 'setting', `${roomId}/${name}`);

export async function keysUnder(storage: KeyValueStorage, prefix: string): Promise<string[]> {
  return (await storage.getAllKeys()).filter((key) => key.startsWith(prefix));
}

async function removeUserKeys(
  storage: KeyValueStorage,
  userId: string,
  shouldGo: (shelf: string, roomId: string) => boolean,
): Promise<void> {
  const prefix = userPrefix(userId);
  const doomed = (await keysUnder(storage, prefix)).filter((key) => {
    const [shelf = '', roomId = ''] = key.slice(prefix.length).split('/');
    return shouldGo(shelf, roomId);
  });
  await Promise.all(doomed.map((key) => storage.removeItem(key)));
}

export function wipeUser(
  storage: KeyValueStorage,
  userId: string,
  { keepUnsent }: { keepUnsent: boolean },
): Promise<void> {
  const kept = keepUnsent ? ['unsent', 'draft'] : [];
  return removeUserKeys(storage, userId, (shelf) => !kept.includes(shelf));
}

export function wipeRooms(
  storage: KeyValueStorage,
  userId: string,
  isGone: (roomId: string) => boolean,
): Promise<void> {
  return removeUserKeys(
    storage,
    userId,
    (shelf, roomId) => ['cache', 'draft', 'setting'].includes(shelf) && isGone(roomId),
  );
}
