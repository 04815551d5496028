import { randomUUID } from 'node:crypto';
import { beforeAll, describe, expect, test } from 'vitest';
import { SOCKET_HANDLERS } from '../src/realtime/sockets';
import { caller, meeting, type Caller } from '../testing';
import { useTestServer } from '../testing/vitest';
import { requestFor, ROUTES, setScene, type Audience, type Scene } from './routes';

const server = useTestServer();

const OK = 'ok';
const CALLERS = [
  'nobody',
  'revokedAgent',
  'agent',
  'otherHost',
  'removed',
  'left',
  'member',
  'host',
];
// prettier-ignore
const EXPECTED: Record<Audience, (number | string)[]> = {
  anyone: [OK,  OK,  OK,  OK,  OK,  OK,  OK,  OK],
  person: [401, 401, 401, OK,  OK,  OK,  OK,  OK],
  member: [401, 401, 401, 404, 404, 404, OK,  OK],
  host:   [401, 401, 401, 404, 404, 404, 403, OK],
  agent:  [401, 401, OK,  401, 401, 401, 401, 401],
};

async function everyone(scene: Scene): Promise<Record<string, Caller>> {
  return { ...scene.callers, nobody: caller(server), otherHost: (await meeting(server, 0)).host };
}

test('the table has a row for every route of the server, and no other', () => {
  const served = [...server.routes].map((route) => route.replace(/^HEAD/, 'GET'));
  expect(new Set(Object.keys(ROUTES))).toEqual(new Set(served));
});

test.each(Object.keys(ROUTES))('%s admits only its audience', async (route) => {
  const scene = await setScene(server);
  const callers = await everyone(scene);
  const nothing = (await callers.host.call('GET', `/api/rooms/${randomUUID()}`)).text;
  const expected = [...EXPECTED[ROUTES[route].for]];
  if (route.endsWith('/leave')) expected[CALLERS.indexOf('host')] = 400;

  for (const [index, name] of CALLERS.entries()) {
    const { status, text } = await callers[name].call(...requestFor(route, scene.ids));
    expect(status < 300 ? OK : status, name).toBe(expected[index]);
    if (status === 404) expect(text, name).toBe(nothing);
    if (!/\/(me|verify)$/.test(route)) expect(text, name).not.toContain('@example.test');
    const isInside = ['agent', 'member', 'host'].includes(name) || route === 'POST /api/join';
    for (const secret of isInside ? [] : [scene.words, scene.ids.title]) {
      expect(text, name).not.toContain(secret);
    }
  }
});

test.each(Object.keys(SOCKET_HANDLERS))(
  'the socket event %s admits only members',
  async (event) => {
    const scene = await setScene(server);
    const callers = await everyone(scene);
    const results = [];
    for (const name of CALLERS) {
      const device = await callers[name].listen().catch((error: Error) => error);
      if (device instanceof Error) results.push(device.message);
      else results.push((await device.socket.emitWithAck(event, scene.ids)).error ?? OK);
    }
    // Leaving touches only the caller's own socket, and answers the same whatever the room.
    const outsider = { 'room:join': 'not_found', typing: 'not_found', 'room:leave': OK }[event];
    expect(results).toEqual([...Array(3).fill('unauthorized'), ...Array(3).fill(outsider), OK, OK]);
  },
);

test("no event reaches anyone who isn't in the room", async () => {
  const scene = await setScene(server);
  const { host, member, left, removed, otherHost } = await everyone(scene);
  const [inside, ...outside] = await Promise.all(
    [member, left, removed, otherHost].map((one) => one.listen()),
  );
  for (const device of [...outside, inside]) await device.join(scene.room.id);
  (await host.listen()).socket.emit('typing', scene.ids);
  await scene.room.say(host, 'Private');
  await scene.room.move('end');
  for (const event of ['typing', 'presence:changed', 'room:status']) await inside.hears(event);
  for (const device of outside) {
    await device.join(scene.room.id);
    expect(device.heard).toEqual([]);
  }
});

describe("another room's id answers as an unknown one, even to a member of both", () => {
  const NAMES = ['messageId', 'participantId', 'inviteId', 'agendaItemId'];
  const positions = Object.keys(ROUTES)
    .filter((route) => /:roomId|\/agent\//.test(route))
    .flatMap((route) => NAMES.map((name) => [route, name]))
    .filter(([route, name]) =>
      JSON.stringify(requestFor(route, { [name]: 'HERE' })).includes('HERE'),
    );
  let mine: Scene;
  let theirs: Scene;

  beforeAll(async () => {
    [mine, theirs] = [await setScene(server), await setScene(server)];
    await mine.callers.host.call('POST', '/api/join', { code: theirs.ids.code });
  });

  test.each(positions)('%s, as %s', async (route, name) => {
    const actor = mine.callers[ROUTES[route].for === 'agent' ? 'agent' : 'host'];
    const states = () => Promise.all([mine.room.state(), theirs.room.state()]);
    const before = await states();
    const ask = async (id: string) => {
      const { status, text } = await actor.call(...requestFor(route, { ...mine.ids, [name]: id }));
      return { status, text };
    };
    expect(await ask(theirs.ids[name])).toEqual(await ask(randomUUID()));
    expect(await states()).toEqual(before);
  });
});
