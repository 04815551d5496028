import type { Db, ParticipantRow } from '../db/schema';
import { ApiError } from '../http/errors';
import { changeAnyRoom } from '../rooms/change';
import { deleteRoom } from '../rooms/lifecycle';
import type { Services } from '../services';
import { requireUser } from '../users/queries';
import { eraseParticipant } from './erasure';

type Seat = Pick<ParticipantRow, 'roomId' | 'role'>;

/** Deletes the user if no room knows them any more. Otherwise gives the rooms that do. */
async function deleteUnlessSeated(db: Db, userId: string): Promise<Seat[]> {
  const { email } = await requireUser(db, userId, { lock: true });
  const seats = await db
    .selectFrom('participants')
    .select(['roomId', 'role'])
    .where('userId', '=', userId)
    .execute();
  if (seats.length === 0) {
    await db.deleteFrom('signInCodes').where('email', '=', email).execute();
    // Sessions, push tokens and blocks go with it, by cascade.
    await db.deleteFrom('users').where('id', '=', userId).execute();
  }
  return seats;
}

async function clearSeat(
  services: Services,
  userId: string,
  { roomId, role }: Seat,
): Promise<void> {
  try {
    if (role === 'host') return await deleteRoom(services, { roomId, userId });
    await changeAnyRoom(
      services,
      async () => roomId,
      (change) => eraseParticipant(change, userId),
    );
  } catch (error) {
    // The room was deleted meanwhile, which cleared the seat too.
    if (!(error instanceof ApiError && error.code === 'not_found')) throw error;
  }
}

/**
 * The account goes last, so a deletion that fails halfway can be sent again. It repeats until no
 * seat is left, since another device may join or create a room meanwhile.
 */
export async function deleteAccount(services: Services, userId: string): Promise<void> {
  const { store, hub } = services;
  for (;;) {
    const seats = await store.write((db) => deleteUnlessSeated(db, userId));
    if (seats.length === 0) break;
    for (const seat of seats) await clearSeat(services, userId, seat);
  }
  store.scrub();
  hub.disconnectUser(userId);
}
