import { randomUUID } from 'node:crypto';
import {
  foldText,
  groupInviteCode,
  INVITE_ALPHABET,
  INVITE_CODE_LENGTH,
  LIMITS,
  type AgentInvitation,
  type HumanInvitation,
  type Invite,
} from '@meeting/core';
import { hashSecret, newCode, newToken } from '../auth/secrets';
import { flag, type InviteRow } from '../db/schema';
import { ApiError } from '../http/errors';
import type { Access } from '../rooms/access';
import { requireSpace } from '../rooms/capacity';
import { changeRoom } from '../rooms/change';
import type { RoomChange } from '../rooms/room-change';
import type { Services } from '../services';
import { listOpenInvites, toInvite } from './queries';

export function invitePeople(
  services: Services,
  access: Access,
  singleUse: boolean,
): Promise<HumanInvitation> {
  return changeRoom(services, access, async (change, host) => {
    const secret = newCode(INVITE_ALPHABET, INVITE_CODE_LENGTH);
    const invite = await addInvite(change, {
      kind: 'human',
      codeHash: hashSecret(secret),
      agentId: null,
      singleUse: flag(singleUse),
      createdBy: host.id,
      expiresAt: new Date(Date.parse(change.now) + LIMITS.inviteDays * 86_400_000).toISOString(),
    });
    // It carries nothing of the invite, but tells the host's other devices to look again.
    await change.announceEdit();
    const code = groupInviteCode(secret);
    return { invite, code, link: `${services.publicUrl()}/join#${code}` };
  });
}

export function inviteAgent(
  services: Services,
  access: Access,
  name: string,
): Promise<AgentInvitation> {
  return changeRoom(services, access, async (change, host) => {
    if (change.active.some((member) => foldText(member.name) === foldText(name))) {
      throw new ApiError('name_taken', 'Someone in this room has that name. Choose another.');
    }
    const participant = await change.addParticipant({
      userId: null,
      name,
      kind: 'agent',
      role: 'agent',
      invited: 1,
    });
    const token = newToken();
    await change.db
      .insertInto('agentCredentials')
      .values({
        id: randomUUID(),
        roomId: change.room.id,
        participantId: participant.id,
        tokenHash: hashSecret(token),
        revoked: 0,
      })
      .execute();
    const invite = await addInvite(change, {
      kind: 'agent',
      codeHash: null,
      agentId: participant.id,
      singleUse: 1,
      createdBy: host.id,
      expiresAt: null,
    });
    return { invite, participant, endpoint: `${services.publicUrl()}/agent/v1`, token };
  });
}

async function addInvite(
  { db, room, active, now }: RoomChange,
  fields: Pick<
    InviteRow,
    'kind' | 'codeHash' | 'agentId' | 'singleUse' | 'createdBy' | 'expiresAt'
  >,
): Promise<Invite> {
  await db
    .deleteFrom('invites')
    .where('roomId', '=', room.id)
    .where('expiresAt', '<', now)
    .execute();
  requireSpace('invites', (await listOpenInvites(db, room)).length);
  const row = {
    ...fields,
    id: randomUUID(),
    roomId: room.id,
    inviteVersion: room.inviteVersion,
    uses: 0,
    usedBy: null,
    createdAt: now,
  };
  await db.insertInto('invites').values(row).execute();
  return toInvite(row, active);
}
