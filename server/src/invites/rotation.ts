import type { Room } from '@meeting/core';
import { notFound } from '../http/errors';
import { dismiss } from '../participants/dismiss';
import type { Access } from '../rooms/access';
import { changeRoom } from '../rooms/change';
import { toRoom } from '../rooms/queries';
import type { RoomChange } from '../rooms/room-change';
import type { Services } from '../services';

/** Voids every open invite, unused agent tokens included. Whoever has joined stays. */
export async function voidInvites(change: RoomChange): Promise<void> {
  for (const { id, invited } of change.active) if (invited) await dismiss(change, id, 'removed');
  await change.db.deleteFrom('invites').where('roomId', '=', change.room.id).execute();
  change.room.inviteVersion++;
  await change.announceEdit();
}

export function rotateInvites(services: Services, access: Access): Promise<Room> {
  return changeRoom(services, access, async (change) => {
    await voidInvites(change);
    return toRoom(change.room);
  });
}

export function revokeInvite(services: Services, access: Access, inviteId: string): Promise<void> {
  return changeRoom(services, access, async (change) => {
    const { agentId } = await change.db
      .deleteFrom('invites')
      .where('id', '=', inviteId)
      .where('roomId', '=', change.room.id)
      .where('usedBy', 'is', null)
      .returning('agentId')
      .executeTakeFirstOrThrow(notFound);
    if (agentId) await dismiss(change, agentId, 'removed');
    else await change.announceEdit();
  });
}
