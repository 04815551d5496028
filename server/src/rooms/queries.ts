import type { AgendaItem, Room } from '@meeting/core';
import { columns, prepared } from '../db/prepared';
import type { Db, RoomRow } from '../db/schema';

export const toRoom = (row: RoomRow): Room => ({
  id: row.id,
  hostId: row.hostId,
  title: row.title,
  status: row.status,
  currentAgendaIndex: row.currentAgendaIndex,
  inviteVersion: row.inviteVersion,
  version: row.version,
  createdAt: row.createdAt,
  updatedAt: row.updatedAt,
  agendaElapsedMs: row.agendaElapsedMs,
  agendaRunningSince: row.agendaRunningSince,
});

export const findRoom = prepared((db, { roomId }: { roomId: string }) =>
  db.selectFrom('rooms').selectAll().where('id', '=', roomId),
);

export const lockRoom = prepared((db, { roomId }: { roomId: string }) =>
  db.selectFrom('rooms').selectAll().where('id', '=', roomId).forNoKeyUpdate(),
);

export const saveRoom = prepared((db, room: RoomRow) =>
  db
    .updateTable('rooms')
    .set(
      columns(
        room,
        'title',
        'status',
        'currentAgendaIndex',
        'currentAgendaItemId',
        'inviteVersion',
        'version',
        'agendaElapsedMs',
        'agendaRunningSince',
        'rosterTag',
        'lastAgentId',
        'agentTurns',
        'updatedAt',
        'lastActivityAt',
      ),
    )
    .where('id', '=', room.id),
);

const selectAgenda = prepared((db, { roomId }: { roomId: string }) =>
  db
    .selectFrom('agendaItems')
    .select(['id', 'position', 'title', 'durationMin'])
    .where('roomId', '=', roomId)
    .orderBy('position'),
);

export const listAgenda = (db: Db, roomId: string): Promise<AgendaItem[]> =>
  selectAgenda(db, { roomId });
