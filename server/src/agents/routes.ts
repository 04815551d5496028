import swagger from '@fastify/swagger';
import { AGENT_LIMITS } from '@meeting/core';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import type { Routes } from '../http/routes';
import { postMessage } from '../messages/post';
import { acceptAnyBody } from './body';
import { agentGuide } from './guide';
import { longPoll } from './poll';
import { eventsAnswer, eventsQuery, postAnswer, postBody, refusals, roomAnswer } from './schemas';
import { describeRoom } from './views';

export const agentRoutes: Routes = async (app, { services }) => {
  const poll = longPoll(services);
  acceptAnyBody(app);
  await app.register(swagger, {
    transform: jsonSchemaTransform,
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Shared Meeting Workspace: agents', version: '1' },
      components: { securitySchemes: { agentToken: { type: 'http', scheme: 'bearer' } } },
      security: [{ agentToken: [] }],
    },
  });

  const manual = { config: { access: 'public' }, schema: { hide: true } } as const;

  app.get('/agent/v1', manual, (_request, reply) =>
    reply.type('text/markdown; charset=utf-8').send(agentGuide(`${services.publicUrl()}/agent/v1`)),
  );

  app.get('/agent/v1/openapi.json', manual, () => ({
    ...app.swagger(),
    servers: [{ url: services.publicUrl() }],
  }));

  app.get(
    '/agent/v1/room',
    {
      schema: {
        operationId: 'getRoom',
        summary:
          'The agenda, the participants, the standing outcomes and a cursor for "from now on"',
        response: { 200: roomAnswer, ...refusals() },
      },
    },
    (request) => describeRoom(services, request.agent),
  );

  app.get(
    '/agent/v1/events',
    {
      schema: {
        operationId: 'pollEvents',
        summary: 'New messages and changed outcomes, waiting for them if there are none',
        querystring: eventsQuery,
        response: { 200: eventsAnswer, ...refusals('invalid_request', 'invalid_cursor') },
      },
    },
    ({ agent, query, socket }, reply) =>
      poll(agent, {
        after: query.after,
        waitSeconds: Math.min(query.wait, AGENT_LIMITS.waitSeconds),
        onHangUp: (listener) => (socket.destroyed ? listener() : reply.raw.once('close', listener)),
      }),
  );

  app.post(
    '/agent/v1/messages',
    {
      schema: {
        operationId: 'postMessage',
        summary: 'Post a message to the room',
        body: postBody,
        response: {
          201: postAnswer,
          ...refusals(
            'invalid_request',
            'room_not_live',
            'id_conflict',
            'too_large',
            'awaiting_human',
          ),
        },
      },
    },
    async ({ agent, body: { body, id, proposes } }, reply) => {
      const draft = { body, id: id ?? undefined, proposes };
      const message = await postMessage(services, agent, draft);
      return reply.code(201).send({ id: message.id, createdAt: message.createdAt });
    },
  );
};
