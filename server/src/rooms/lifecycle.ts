import { randomUUID } from 'node:crypto';
import {
  STATUS_MOVES,
  timeOnAgendaItem,
  type Room,
  type RoomInput,
  type RoomState,
  type StatusMove,
} from '@meeting/core';
import type { Db } from '../db/schema';
import { ApiError } from '../http/errors';
import type { Services } from '../services';
import { lockUser, requireUser } from '../users/queries';
import type { Access } from './access';
import { replaceAgenda } from './agenda';
import { requireSpace } from './capacity';
import { changeAnyRoom, changeRoom } from './change';
import { toRoom } from './queries';
import { roomState } from './state';

export function createRoom(
  services: Services,
  userId: string,
  input: RoomInput,
): Promise<RoomState> {
  return changeAnyRoom(
    services,
    (db) => insertRoom(db, userId, input.title),
    async (change) => {
      const { db, room } = change;
      const { displayName: name } = await requireUser(db, userId);
      await replaceAgenda(change, input.agenda);
      await change.addParticipant({ userId, name, kind: 'human', role: 'host', invited: 0 });
      await change.announceEdit();
      return roomState(db, room, userId);
    },
  );
}

async function insertRoom(db: Db, hostId: string, title: string): Promise<string> {
  await lockUser(db, hostId);
  const hosted = await db
    .selectFrom('rooms')
    .select((eb) => eb.fn.countAll().as('count'))
    .where('hostId', '=', hostId)
    .executeTakeFirstOrThrow();
  requireSpace('hostedRooms', Number(hosted.count));
  const id = randomUUID();
  const now = new Date().toISOString();
  await db
    .insertInto('rooms')
    .values({
      id,
      hostId,
      title,
      status: 'live',
      version: 0,
      inviteVersion: 1,
      currentAgendaIndex: 0,
      currentAgendaItemId: '',
      agendaElapsedMs: 0,
      rosterTag: randomUUID(),
      agentTurns: 0,
      createdAt: now,
      updatedAt: now,
      lastActivityAt: now,
    })
    .execute();
  return id;
}

export function moveStatus(services: Services, access: Access, move: StatusMove): Promise<Room> {
  return changeRoom(services, access, async (change, host) => {
    const { room, now } = change;
    const { from, to } = STATUS_MOVES[move];
    if (room.status === to) return toRoom(room);
    if (!from.includes(room.status)) {
      const message = `The room is ${room.status}; "${move}" is for one that is ${from.join(' or ')}.`;
      throw new ApiError('invalid_transition', message);
    }
    room.agendaElapsedMs = timeOnAgendaItem(room, Date.parse(now));
    room.agendaRunningSince = to === 'live' ? now : null;
    room.status = to;
    change.announceRoom('room:status');
    await change.addSystemMessage(host.id, { type: 'status_moved', move });
    return toRoom(room);
  });
}
