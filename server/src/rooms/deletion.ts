import { randomUUID } from 'node:crypto';
import { foldText } from '@meeting/core';
import { ROWS_PER_WRITE, type Store } from '../db/store';
import { ApiError, ignoreNotFound } from '../http/errors';
import type { Services } from '../services';
import type { Access } from './access';
import { changeAnyRoom, changeRoom } from './change';
import type { RoomChange } from './room-change';

/** Deletes some messages, and with the last of them the room. Answers whether any are left. */
async function deleteSome(store: Store, { db, room }: RoomChange): Promise<boolean> {
  const oldest = db
    .selectFrom('messages')
    .select('id')
    .where('roomId', '=', room.id)
    .orderBy('seq')
    .limit(ROWS_PER_WRITE);
  const deleted = await db.deleteFrom('messages').where('id', 'in', oldest).executeTakeFirst();
  if (Number(deleted.numDeletedRows) === ROWS_PER_WRITE) return true;
  // Its other rows go by cascade.
  await db.deleteFrom('rooms').where('id', '=', room.id).execute();
  store.scrub();
  return false;
}

/** With no participant and no invite, a room answers everyone as if it didn't exist. */
async function shutEveryoneOut({ db, room }: RoomChange): Promise<void> {
  for (const table of ['participants', 'invites', 'blocks'] as const) {
    await db.deleteFrom(table).where('roomId', '=', room.id).execute();
  }
  room.rosterTag = randomUUID();
}

/** Only for a room that everyone is shut out of. */
export async function finishDeletion(services: Services, roomId: string): Promise<void> {
  const step = (): Promise<boolean | undefined> =>
    changeAnyRoom(
      services,
      async () => roomId,
      (change) => deleteSome(services.store, change),
    ).catch(ignoreNotFound);
  while (await step());
}

/** The room is gone for everyone at the first commit, however many its messages take. */
export async function deleteRoom(
  services: Services,
  access: Access,
  confirmTitle?: string,
): Promise<void> {
  const unfinished = await changeRoom(services, { ...access, hostOnly: true }, async (change) => {
    if (confirmTitle !== undefined && foldText(confirmTitle) !== foldText(change.room.title)) {
      throw new ApiError('title_mismatch', "That isn't the room's title. Type it to confirm.");
    }
    await shutEveryoneOut(change);
    change.announceDeletion();
    return deleteSome(services.store, change);
  });
  if (unfinished) await finishDeletion(services, access.roomId);
}

/** Finishes the deletions that a crash or an outage cut short. */
export async function resumeRoomDeletions(services: Services): Promise<void> {
  const rooms = await services.store.read((db) =>
    db
      .selectFrom('rooms')
      .select('id')
      .where(({ not, exists, selectFrom }) =>
        not(exists(selectFrom('participants').select('id').whereRef('roomId', '=', 'rooms.id'))),
      )
      .execute(),
  );
  for (const { id } of rooms) await finishDeletion(services, id);
}
