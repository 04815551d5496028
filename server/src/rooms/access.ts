import type { Session } from '../auth/sessions';
import type { Db, RoomRow } from '../db/schema';
import { agentRevoked, ApiError, notFound } from '../http/errors';
import { activeIn, type Member } from '../participants/roster';
import type { Services } from '../services';
import { findRoom } from './queries';

export interface PersonAccess {
  roomId: string;
  userId: string;
}

export interface AgentAccess {
  roomId: string;
  participantId: string;
}

/** Who wants into which room, and what else must hold. */
export type Access = (PersonAccess | AgentAccess) & { hostOnly?: boolean; liveOnly?: boolean };

interface RoomView {
  db: Db;
  room: RoomRow;
  active: readonly Member[];
  me: Member;
}

interface RoomRequest {
  params: { roomId: string };
  session: Session;
}

export const asMember = ({ params, session }: RoomRequest): PersonAccess => ({
  roomId: params.roomId,
  userId: session.userId,
});

export const asHost = (request: RoomRequest): Access => ({ ...asMember(request), hostOnly: true });

export const whileLive = (access: Access): Access => ({ ...access, liveOnly: true });

/** To anyone who isn't an active participant, a room answers exactly as if it didn't exist. */
export async function admit(db: Db, room: RoomRow | undefined, access: Access): Promise<RoomView> {
  const isPerson = 'userId' in access;
  const active = room ? await activeIn(db, room) : [];
  const me = active.find(({ id, userId }) =>
    isPerson ? userId === access.userId : id === access.participantId,
  );
  if (!room || !me) throw isPerson ? notFound() : agentRevoked();
  if (access.hostOnly && me.role !== 'host') {
    throw new ApiError('host_only', "Only the room's host can do this.");
  }
  if (access.liveOnly) requireLive(room, me);
  return { db, room, active, me };
}

export function requireLive({ status }: RoomRow, me: Member): void {
  if (status === 'live') return;
  const cure =
    me.kind === 'agent'
      ? 'Go back to polling, and post once room.status is "live".'
      : `The host can ${status === 'paused' ? 'resume' : 'reopen'} it.`;
  const state = status === 'paused' ? 'is paused' : 'has ended';
  throw new ApiError('room_not_live', `The room ${state}, so it is read-only. ${cure}`);
}

/** The one way to read a room: the check and the reads see the same moment. */
export function readRoom<Result>(
  { store }: Services,
  access: Access,
  work: (view: RoomView) => Promise<Result>,
): Promise<Result> {
  return store.snapshot(async (db) => {
    const [room] = await findRoom(db, access);
    return work(await admit(db, room, access));
  });
}
