import { REPORT_REASONS } from '@meeting/core';
import { z } from 'zod';
import type { Routes } from '../http/routes';
import { id, messageParams, roomParams, text } from '../http/schemas';
import { asHost, asMember } from '../rooms/access';
import { block, listBlocks, unblock } from './blocks';
import { listReported, reportMessage, reviewMessage } from './reports';

const report = z.object({
  reason: z.enum(REPORT_REASONS),
  // A note left blank is no note.
  note: z
    .preprocess(
      (note) => (typeof note === 'string' ? note.trim() || undefined : (note ?? undefined)),
      text('reportNote').optional(),
    )
    .optional(),
});

export const moderationRoutes: Routes = async (app, { services }) => {
  const { store, hub } = services;

  app.post(
    '/api/rooms/:roomId/messages/:messageId/reports',
    { schema: { params: messageParams, body: report } },
    async (request, reply) => {
      await reportMessage(services, asMember(request), request.params.messageId, request.body);
      return reply.code(204).send();
    },
  );

  app.get('/api/rooms/:roomId/reports', { schema: { params: roomParams } }, async (request) => ({
    reports: await listReported(services, asHost(request)),
  }));

  app.post(
    '/api/rooms/:roomId/messages/:messageId/review',
    { schema: { params: messageParams, body: z.object({ hidden: z.boolean() }) } },
    async (request) => {
      const { params, body } = request;
      return {
        message: await reviewMessage(services, asHost(request), params.messageId, body.hidden),
      };
    },
  );

  app.get('/api/blocks', async ({ session }) => ({
    blocks: await store.read((db) => listBlocks(db, session.userId)),
  }));

  app.route({
    method: ['PUT', 'DELETE'],
    url: '/api/blocks/:participantId',
    schema: { params: z.object({ participantId: id }) },
    async handler({ method, params, session: { userId } }, reply) {
      const change = method === 'PUT' ? block : unblock;
      await store.write((db) => change(db, userId, params.participantId));
      hub.tellUser(userId, { change: 'blocks' });
      return reply.code(204).send();
    },
  });
};
