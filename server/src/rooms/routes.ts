import { LIMITS, STATUS_MOVES, type StatusMove } from '@meeting/core';
import { z } from 'zod';
import type { Routes } from '../http/routes';
import { id, roomParams as params, text } from '../http/schemas';
import { asHost, asMember, readRoom, whileLive } from './access';
import { editRoom, moveAgenda } from './agenda';
import { deleteRoom } from './deletion';
import { createRoom, moveStatus } from './lifecycle';
import { listRooms } from './list';
import { roomState } from './state';

const ROOM = '/api/rooms/:roomId';

const title = text('roomTitle');
const newItem = z.object({
  title: text('agendaTitle'),
  durationMin: z.int().min(1).max(LIMITS.durationMin).nullish(),
});
const agendaOf = <Item extends z.ZodType>(item: Item): z.ZodArray<Item> =>
  z.array(item).min(1).max(LIMITS.agendaItems);

const newRoom = z.object({ title, agenda: agendaOf(newItem) });
const edit = z.object({ title, agenda: agendaOf(newItem.extend({ id: id.optional() })) }).partial();

export const roomRoutes: Routes = async (app, { services }) => {
  app.get('/api/rooms', async ({ session }) => ({
    rooms: await services.store.snapshot((db) => listRooms(db, session.userId)),
  }));

  app.post('/api/rooms', { schema: { body: newRoom } }, async ({ session, body }, reply) =>
    reply.code(201).send(await createRoom(services, session.userId, body)),
  );

  app.get(
    ROOM,
    { schema: { params, querystring: z.object({ after: id.optional() }) } },
    (request) =>
      readRoom(services, asMember(request), ({ db, room }) =>
        roomState(db, room, request.session.userId, request.query.after),
      ),
  );

  app.patch(ROOM, { schema: { params, body: edit } }, (request) =>
    editRoom(services, whileLive(asHost(request)), request.body),
  );

  for (const move of Object.keys(STATUS_MOVES) as StatusMove[]) {
    app.post(`${ROOM}/${move}`, { schema: { params } }, async (request) => ({
      room: await moveStatus(services, asHost(request), move),
    }));
  }

  app.post(
    `${ROOM}/agenda/move`,
    { schema: { params, body: z.object({ toIndex: z.int().min(0) }) } },
    async (request) => ({
      room: await moveAgenda(services, whileLive(asHost(request)), request.body.toIndex),
    }),
  );

  app.post(
    `${ROOM}/delete`,
    { schema: { params, body: z.object({ confirmTitle: z.string() }) } },
    async (request, reply) => {
      await deleteRoom(services, asHost(request), request.body.confirmTitle);
      return reply.code(204).send();
    },
  );
};
