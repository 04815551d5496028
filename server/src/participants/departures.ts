import { ApiError, notFound } from '../http/errors';
import { voidInvites } from '../invites/rotation';
import type { Access } from '../rooms/access';
import { changeRoom } from '../rooms/change';
import type { Services } from '../services';
import { dismiss } from './dismiss';

const hostStays = (): ApiError =>
  new ApiError('invalid_request', "The host can't leave or be removed. Delete the room instead.");

export function leaveRoom(services: Services, access: Access): Promise<void> {
  return changeRoom(services, access, async (change, me) => {
    if (me.role === 'host') throw hostStays();
    await dismiss(change, me.id, 'left');
    await change.addSystemMessage(me.id, { type: 'left', participantId: me.id }, me.name);
  });
}

/** Rotates in the same transaction, so there is no moment at which an old invite lets them back. */
export function removeParticipant(services: Services, access: Access, id: string): Promise<void> {
  return changeRoom(services, access, async (change, host) => {
    const target = change.active.find((member) => member.id === id);
    if (!target) throw notFound();
    if (target.role === 'host') throw hostStays();
    await dismiss(change, id, 'removed');
    await voidInvites(change);
    await change.addSystemMessage(host.id, { type: 'removed', participantId: id }, target.name);
    const { userId } = target;
    if (userId) change.afterCommit(() => services.hub.disconnectUser(userId));
  });
}
