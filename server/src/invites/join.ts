import type { Participant, RoomState } from '@meeting/core';
import { hashSecret } from '../auth/secrets';
import type { Db, InviteRow } from '../db/schema';
import { ApiError } from '../http/errors';
import { findParticipantOf } from '../participants/queries';
import type { AgentAccess } from '../rooms/access';
import { changeAnyRoom, changeRoom } from '../rooms/change';
import type { RoomChange } from '../rooms/room-change';
import { roomState } from '../rooms/state';
import type { Services } from '../services';
import { lockUser } from '../users/queries';
import { isOpen } from './queries';

/** The same for a code that is unknown, expired, used, revoked or rotated. */
const inviteInvalid = (): ApiError =>
  new ApiError('invite_invalid', 'Invite no longer valid. Ask the host for a new one.');

const requireInvite = (db: Db, code: string): Promise<InviteRow> =>
  db
    .selectFrom('invites')
    .selectAll()
    .where('codeHash', '=', hashSecret(code))
    .executeTakeFirstOrThrow(inviteInvalid);

export async function joinRoom(
  services: Services,
  userId: string,
  code: string,
): Promise<RoomState> {
  // Counted first and given back after, so that guesses sent all at once can't outrun the limit.
  await services.limits.take('failedJoins', userId);
  let failed = false;
  try {
    return await changeAnyRoom(
      services,
      async (db) => (await requireInvite(db, code)).roomId,
      async (change) => {
        // Read again under the room's lock: a rotation or another joiner may have come first.
        const invite = await requireInvite(change.db, code);
        if (!change.active.some((member) => member.userId === userId)) {
          if (!isOpen(invite, change.room)) throw inviteInvalid();
          await welcome(change, await seat(change, userId), invite);
        }
        return roomState(change.db, change.room, userId);
      },
    );
  } catch (error) {
    // `not_found` means that the room was deleted between the two reads.
    failed = error instanceof ApiError && ['invite_invalid', 'not_found'].includes(error.code);
    throw failed ? inviteInvalid() : error;
  } finally {
    if (!failed) await services.limits.giveBack('failedJoins', userId);
  }
}

export function admitAgent(services: Services, agent: AgentAccess): Promise<void> {
  return changeRoom(services, agent, async (change, me) => {
    if (!me.invited) return;
    const invite = await change.db
      .selectFrom('invites')
      .selectAll()
      .where('roomId', '=', change.room.id)
      .where('agentId', '=', me.id)
      .executeTakeFirstOrThrow();
    const joined = await change.updateParticipant(me.id, { invited: 0, joinedAt: change.now });
    await welcome(change, joined, invite);
  });
}

/** Someone who left or was removed comes back as the same participant. */
async function seat(change: RoomChange, userId: string): Promise<Participant> {
  const { db, room, now } = change;
  const { displayName: name } = await lockUser(db, userId);
  const former = await findParticipantOf(db, room.id, userId);
  const fresh = { name, state: 'active', readSeq: room.version, joinedAt: now } as const;
  return former
    ? change.updateParticipant(former.id, fresh)
    : change.addParticipant({ userId, name, kind: 'human', role: 'member', invited: 0 });
}

async function welcome(
  change: RoomChange,
  { id, name }: Participant,
  invite: InviteRow,
): Promise<void> {
  await change.db
    .updateTable('invites')
    .set({ uses: invite.uses + 1, usedBy: invite.singleUse ? id : null })
    .where('id', '=', invite.id)
    .execute();
  await change.addSystemMessage(id, { type: 'joined', participantId: id }, name);
}
