import type { Db } from '../db/schema';
import type { Store } from '../db/store';
import { ignoreNotFound } from '../http/errors';
import { deleteRoom, finishDeletion } from '../rooms/deletion';
import type { Services } from '../services';
import { requireUser } from '../users/queries';
import { eraseParticipant } from './erasure';

type Ties = Record<'hosted' | 'joined', { roomId: string }[]>;

/** Deletes the user if no room knows them any more. Otherwise gives the rooms that do. */
async function deleteUnlessTied(store: Store, db: Db, userId: string): Promise<Ties | undefined> {
  const { email } = await requireUser(db, userId, { lock: true });
  const hosted = await db
    .selectFrom('rooms')
    .select('id as roomId')
    .where('hostId', '=', userId)
    .execute();
  const joined = await db
    .selectFrom('participants')
    .select('roomId')
    .where('userId', '=', userId)
    .where('role', '!=', 'host')
    .execute();
  if (hosted.length + joined.length > 0) {
    await db.updateTable('users').set({ deleting: 1 }).where('id', '=', userId).execute();
    return { hosted, joined };
  }

  await db.deleteFrom('signInCodes').where('email', '=', email).execute();
  // Sessions, push tokens and blocks go with it, by cascade.
  await db.deleteFrom('users').where('id', '=', userId).execute();
  store.scrub();
  return undefined;
}

/**
 * The account goes last, so a deletion that fails halfway can be taken up again. It repeats until no
 * room is left, since another device may join or create one meanwhile.
 */
export async function deleteAccount(services: Services, userId: string): Promise<void> {
  const { store, hub } = services;
  for (;;) {
    const ties = await store.write((db) => deleteUnlessTied(store, db, userId));
    if (!ties) break;
    for (const { roomId } of ties.hosted) {
      await deleteRoom(services, { roomId, userId }).catch(ignoreNotFound);
      // Its host doesn't find a room whose deletion has already begun.
      await finishDeletion(services, roomId);
    }
    for (const { roomId } of ties.joined) await eraseParticipant(services, { roomId, userId });
  }
  hub.disconnectUser(userId);
}

/** Finishes the deletions that a crash or an outage cut short. */
export async function resumeAccountDeletions(services: Services): Promise<void> {
  const users = await services.store.read((db) =>
    db.selectFrom('users').select('id').where('deleting', '=', 1).execute(),
  );
  for (const { id } of users) await deleteAccount(services, id);
}
