import { randomUUID } from 'node:crypto';
import type { AgendaItem, AgendaItemInput, Room, RoomInput } from '@meeting/core';
import { ApiError } from '../http/errors';
import type { Services } from '../services';
import type { Access } from './access';
import { changeRoom } from './change';
import { listAgenda, toRoom } from './queries';
import type { RoomChange } from './room-change';

export function editRoom(
  services: Services,
  access: Access,
  edit: Partial<RoomInput>,
): Promise<{ room: Room; agenda: AgendaItem[] }> {
  return changeRoom(services, access, async (change) => {
    change.room.title = edit.title ?? change.room.title;
    if (edit.agenda) await replaceAgenda(change, edit.agenda);
    await change.announceEdit();
    return { room: toRoom(change.room), agenda: await listAgenda(change.db, change.room.id) };
  });
}

export function moveAgenda(services: Services, access: Access, toIndex: number): Promise<Room> {
  return changeRoom(services, access, async (change, host) => {
    const agenda = await listAgenda(change.db, change.room.id);
    const item = agenda[toIndex];
    if (!item) throw new ApiError('invalid_request', `toIndex: must be below ${agenda.length}.`);
    if (item.id !== change.room.currentAgendaItemId) {
      makeCurrent(change, item);
      change.announceRoom('agenda:moved');
      const { position, title } = item;
      await change.addSystemMessage(host.id, { type: 'agenda_moved', position, title });
    }
    return toRoom(change.room);
  });
}

/** The current item stays current; if it is deleted, the one that takes its place becomes so. */
export async function replaceAgenda(change: RoomChange, wanted: AgendaItemInput[]): Promise<void> {
  const { db, room } = change;
  const unclaimed = new Set((await listAgenda(db, room.id)).map(({ id }) => id));
  const items = wanted.map(({ id, title, durationMin = null }, position) => {
    if (id !== undefined && !unclaimed.delete(id)) {
      const problem = `agenda[${position}].id: must name an item of this agenda, and only once`;
      throw new ApiError('invalid_request', `${problem}. Leave it out for a new item.`);
    }
    return { id: id ?? randomUUID(), roomId: room.id, position, title, durationMin };
  });
  await db.deleteFrom('agendaItems').where('roomId', '=', room.id).execute();
  await db.insertInto('agendaItems').values(items).execute();
  const current =
    items.find(({ id }) => id === room.currentAgendaItemId) ??
    items[Math.min(room.currentAgendaIndex, items.length - 1)];
  if (current) makeCurrent(change, current);
}

function makeCurrent({ room, now }: RoomChange, item: AgendaItem): void {
  room.currentAgendaIndex = item.position;
  if (item.id === room.currentAgendaItemId) return;
  room.currentAgendaItemId = item.id;
  room.agendaElapsedMs = 0;
  room.agendaRunningSince = now;
}
