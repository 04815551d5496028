import type { User } from '@meeting/core';
import { ignoreNotFound } from '../http/errors';
import { changeRoom } from '../rooms/change';
import type { Services } from '../services';
import { requireUser } from './queries';

/** Rooms that the person has gone from keep the old name: nothing of theirs reaches those. */
export async function renameUser(services: Services, userId: string, name: string): Promise<User> {
  const { user, rooms } = await services.store.write(async (db) => {
    await db.updateTable('users').set({ displayName: name }).where('id', '=', userId).execute();
    const rooms = await db
      .selectFrom('participants')
      .select('roomId')
      .where('userId', '=', userId)
      .where('state', '=', 'active')
      .execute();
    return { user: await requireUser(db, userId), rooms };
  });
  services.hub.tellUser(userId, { change: 'profile' });

  for (const { roomId } of rooms) {
    await changeRoom(services, { roomId, userId }, async (change, me) => {
      // Read again, so that two renames at once leave every room with the later name.
      const { displayName } = await requireUser(change.db, userId);
      if (me.name !== displayName) await change.updateParticipant(me.id, { name: displayName });
    }).catch(ignoreNotFound);
  }
  return user;
}
