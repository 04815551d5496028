import { randomUUID } from 'node:crypto';
import { meeting, must, STAND_IN_CODE, type TestServer } from '../testing';

/** Who gets through. Members and hosts are those of the room in the path. */
export type Audience = 'anyone' | 'person' | 'member' | 'host' | 'agent';

export type Scene = Awaited<ReturnType<typeof setScene>>;
type Ids = Scene['ids'];

interface Row {
  for: Audience;
  /** A request that succeeds for the audience. */
  body?: (ids: Ids) => object;
  query?: (ids: Ids) => Record<string, string>;
}

const ROOM = '/api/rooms/:roomId';
const MESSAGE = `${ROOM}/messages/:messageId`;
const agenda = [{ title: 'Scope', durationMin: 5 }];
const email = 'someone@example.test';

/** Every route of the server. One that is missing here fails the access test. */
export const ROUTES: Record<string, Row> = {
  'GET /healthz': { for: 'anyone' },
  'POST /auth/code': { for: 'anyone', body: () => ({ email }) },
  'POST /auth/verify': { for: 'anyone', body: () => ({ email, code: STAND_IN_CODE }) },
  'POST /auth/sign-out': { for: 'person' },
  'GET /api/me': { for: 'person' },
  'PATCH /api/me': { for: 'person', body: () => ({ displayName: 'Member Z' }) },
  'DELETE /api/me': { for: 'person' },
  'GET /api/push': { for: 'person' },
  'PUT /api/me/push-token': {
    for: 'person',
    body: () => ({ platform: 'ios', token: randomUUID() }),
  },
  'DELETE /api/me/push-token': { for: 'person' },
  'GET /api/blocks': { for: 'person' },
  'PUT /api/blocks/:participantId': { for: 'member' },
  'DELETE /api/blocks/:participantId': { for: 'member' },
  'GET /api/rooms': { for: 'person' },
  'POST /api/rooms': { for: 'person', body: () => ({ title: 'Plan', agenda }) },
  'POST /api/join': { for: 'person', body: ({ code }) => ({ code }) },
  [`GET ${ROOM}`]: { for: 'member', query: ({ messageId }) => ({ after: messageId }) },
  [`PATCH ${ROOM}`]: {
    for: 'host',
    body: ({ agendaItemId: id }) => ({ title: 'Plan', agenda: [{ ...agenda[0], id }] }),
  },
  [`POST ${ROOM}/pause`]: { for: 'host' },
  [`POST ${ROOM}/resume`]: { for: 'host' },
  [`POST ${ROOM}/end`]: { for: 'host' },
  [`POST ${ROOM}/reopen`]: { for: 'host' },
  [`POST ${ROOM}/agenda/move`]: { for: 'host', body: () => ({ toIndex: 1 }) },
  [`POST ${ROOM}/delete`]: { for: 'host', body: ({ title }) => ({ confirmTitle: title }) },
  [`POST ${ROOM}/leave`]: { for: 'member' },
  [`GET ${ROOM}/messages`]: {
    for: 'member',
    query: ({ messageId }) => ({ around: messageId, limit: '9' }),
  },
  [`POST ${ROOM}/messages`]: { for: 'member', body: () => ({ id: randomUUID(), body: 'Hello' }) },
  [`PUT ${ROOM}/read`]: { for: 'member', body: ({ messageId }) => ({ messageId }) },
  [`PUT ${MESSAGE}/outcome`]: {
    for: 'member',
    body: ({ participantId }) => ({
      type: 'action',
      assigneeParticipantId: participantId,
      dueDate: '2027-03-05',
      summary: 'Notes',
    }),
  },
  [`PATCH ${MESSAGE}/outcome`]: { for: 'member', body: () => ({ done: true }) },
  [`DELETE ${MESSAGE}/outcome`]: { for: 'member' },
  [`POST ${MESSAGE}/outcome/restore`]: { for: 'member' },
  [`POST ${MESSAGE}/reports`]: {
    for: 'member',
    body: () => ({ reason: 'spam', note: 'Off topic' }),
  },
  [`POST ${MESSAGE}/review`]: { for: 'host', body: () => ({ hidden: false }) },
  [`GET ${ROOM}/reports`]: { for: 'host' },
  [`GET ${ROOM}/export`]: { for: 'member', query: () => ({ timeZone: 'UTC' }) },
  [`GET ${ROOM}/invites`]: { for: 'host' },
  [`POST ${ROOM}/invites`]: {
    for: 'host',
    body: () => ({ kind: 'agent', agentName: randomUUID() }),
  },
  [`POST ${ROOM}/invites/rotate`]: { for: 'host' },
  [`DELETE ${ROOM}/invites/:inviteId`]: { for: 'host' },
  [`DELETE ${ROOM}/participants/:participantId`]: { for: 'host' },
  'GET /agent/v1': { for: 'anyone' },
  'GET /agent/v1/openapi.json': { for: 'anyone' },
  'GET /agent/v1/room': { for: 'agent' },
  'GET /agent/v1/events': {
    for: 'agent',
    query: ({ messageId }) => ({ after: messageId, wait: '0' }),
  },
  'POST /agent/v1/messages': {
    for: 'agent',
    body: () => ({ body: 'Hello', id: randomUUID(), proposes: 'decision' }),
  },
};

/** A room with every kind of participant, and one of everything that an id can name. */
export async function setScene(server: TestServer, title = `Title ${randomUUID()}`) {
  const room = await meeting(server, 3, title);
  const { host, path } = room;
  const [member, left, removed] = room.members;
  const [agent, revokedAgent] = [await room.addAgent('Planner'), await room.addAgent('Former')];
  const words = `Words ${randomUUID()}`;
  const messageId: string = must(await agent.post(words), 201).id;
  must(await room.mark(host, messageId, { type: 'action', assigneeParticipantId: member.id }), 200);
  must(await left.call('POST', `${path}/leave`), 204);
  for (const { id } of [revokedAgent, removed])
    must(await host.call('DELETE', `${path}/participants/${id}`), 204);
  const { code, invite } = await room.invite();
  const agendaItemId = (await room.state()).agenda[0].id;
  return {
    room,
    words,
    callers: { host, member, left, removed, agent, revokedAgent },
    ids: {
      roomId: room.id,
      messageId,
      participantId: agent.id,
      inviteId: invite.id,
      agendaItemId,
      code,
      title,
    },
  };
}

/** The arguments of `call` for a route. */
export function requestFor(
  route: string,
  ids: Ids,
  {
    query = ROUTES[route].query?.(ids),
    body = ROUTES[route].body?.(ids),
  }: { query?: Record<string, string>; body?: unknown } = {},
) {
  const [method, pattern] = route.split(' ');
  const path = pattern.replace(/:(\w+)/g, (_, name) => encodeURIComponent(ids[name]));
  return [method, query ? `${path}?${new URLSearchParams(query)}` : path, body] as const;
}
