import type { Db } from '../db/schema';
import { ignoreNotFound } from '../http/errors';
import { deleteRoom, finishDeletion } from '../rooms/deletion';
import type { Services } from '../services';
import { eraseParticipant } from './erasure';

type Ties = Record<'hosted' | 'joined', { roomId: string }[]>;

/** Gives the rooms that know the user. From this commit on, `lockUser` lets no other be added. */
async function beginDeletion(db: Db, userId: string): Promise<Ties> {
  await db.updateTable('users').set({ deleting: 1 }).where('id', '=', userId).execute();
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
  return { hosted, joined };
}

/** The account goes last, so a deletion that fails halfway can be taken up again. */
export async function deleteAccount(services: Services, userId: string): Promise<void> {
  const { store, hub } = services;
  const { hosted, joined } = await store.write((db) => beginDeletion(db, userId));
  for (const { roomId } of hosted) {
    await deleteRoom(services, { roomId, userId }).catch(ignoreNotFound);
    // Its host doesn't find a room whose deletion has already begun.
    await finishDeletion(services, roomId);
  }
  for (const { roomId } of joined) await eraseParticipant(services, { roomId, userId });
  await store.write(async (db) => {
    const email = db.selectFrom('users').select('email').where('id', '=', userId);
    await db.deleteFrom('signInCodes').where('email', 'in', email).execute();
    // Sessions, push tokens and blocks go with it, by cascade.
    await db.deleteFrom('users').where('id', '=', userId).execute();
    store.scrub();
  });
  hub.disconnectUser(userId);
}

/** Finishes the deletions that a crash or an outage cut short. */
export async function resumeAccountDeletions(services: Services): Promise<void> {
  const users = await services.store.read((db) =>
    db.selectFrom('users').select('id').where('deleting', '=', 1).execute(),
  );
  for (const { id } of users) await deleteAccount(services, id);
}
