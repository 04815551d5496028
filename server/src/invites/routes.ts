import { cleanInviteCode } from '@meeting/core';
import { z } from 'zod';
import type { Routes } from '../http/routes';
import { id, roomParams as params, text } from '../http/schemas';
import { asHost, readRoom } from '../rooms/access';
import { inviteAgent, invitePeople } from './issue';
import { joinRoom } from './join';
import { listOpenInvites, toInvite } from './queries';
import { revokeInvite, rotateInvites } from './rotation';

const INVITES = '/api/rooms/:roomId/invites';

const newInvite = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('human'), singleUse: z.boolean().default(false) }),
  z.object({ kind: z.literal('agent'), agentName: text('agentName') }),
]);

export const inviteRoutes: Routes = async (app, { services }) => {
  app.post('/api/join', { schema: { body: z.object({ code: z.string() }) } }, ({ session, body }) =>
    joinRoom(services, session.userId, cleanInviteCode(body.code)),
  );

  app.post(INVITES, { schema: { params, body: newInvite } }, async (request, reply) => {
    const { body } = request;
    const invitation = await (body.kind === 'human'
      ? invitePeople(services, asHost(request), body.singleUse)
      : inviteAgent(services, asHost(request), body.agentName));
    return reply.code(201).send(invitation);
  });

  app.get(INVITES, { schema: { params } }, (request) =>
    readRoom(services, asHost(request), async ({ db, room, active }) => ({
      invites: (await listOpenInvites(db, room)).map((row) => toInvite(row, active)),
    })),
  );

  app.post(`${INVITES}/rotate`, { schema: { params } }, async (request) => ({
    room: await rotateInvites(services, asHost(request)),
  }));

  app.delete(
    `${INVITES}/:inviteId`,
    { schema: { params: params.extend({ inviteId: id }) } },
    async (request, reply) => {
      await revokeInvite(services, asHost(request), request.params.inviteId);
      return reply.code(204).send();
    },
  );
};
