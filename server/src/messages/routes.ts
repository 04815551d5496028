import { LIMITS } from '@meeting/core';
import { z } from 'zod';
import type { Routes } from '../http/routes';
import { id, roomParams as params, text } from '../http/schemas';
import { asMember, readRoom } from '../rooms/access';
import { readPage } from './paging';
import { postMessage } from './post';
import { markRead } from './unread';

const pageRequest = z
  .object({
    before: id.optional(),
    after: id.optional(),
    around: id.optional(),
    aroundSeq: z.coerce.number().int().min(0).optional(),
    limit: z.coerce.number().int().min(1).max(LIMITS.largestPage).default(LIMITS.pageSize),
  })
  .refine(
    ({ before, after, around, aroundSeq }) =>
      [before, after, around, aroundSeq].filter((anchor) => anchor !== undefined).length <= 1,
    'must have only one of before, after, around and aroundSeq',
  );

export const messageRoutes: Routes = async (app, { services }) => {
  app.get(
    '/api/rooms/:roomId/messages',
    { schema: { params, querystring: pageRequest } },
    (request) =>
      readRoom(services, asMember(request), ({ db, room }) => readPage(db, room.id, request.query)),
  );

  app.post(
    '/api/rooms/:roomId/messages',
    { schema: { params, body: z.object({ id, body: text('body') }) } },
    async (request, reply) => {
      const message = await postMessage(services, asMember(request), request.body);
      reply.code(201);
      return { message };
    },
  );

  app.put(
    '/api/rooms/:roomId/read',
    { schema: { params, body: z.object({ messageId: id }) } },
    async (request, reply) => {
      await markRead(services, asMember(request), request.body.messageId);
      return reply.code(204).send();
    },
  );
};
