import fc from 'fast-check';
import { beforeEach, expect, test } from 'vitest';
import { SOCKET_HANDLERS } from '../src/realtime/sockets';
import { caller, type Answer } from '../testing';
import { useTestServer } from '../testing/vitest';
import { requestFor, ROUTES, setScene, type Scene } from './routes';

const server = useTestServer();
const RUNS = { seed: 20270106, numRuns: 25 };

const oddText = fc.oneof(
  fc.constantFrom(
    '',
    ' ',
    'a\0b',
    '\ud800',
    '-1',
    '1e309',
    '99999999999',
    '__proto__',
    "' or 1=1",
    'x'.repeat(9000),
  ),
  fc.string({ unit: 'binary' }),
);
const oddValue = fc.oneof(
  oddText,
  fc.jsonValue({ maxDepth: 2 }),
  fc.constantFrom(undefined, 2 ** 40, -1, 0.5),
);

/** The value with one field, at any depth, swapped for something odd. */
function spoiled(value: unknown, odd: fc.Arbitrary<unknown>): fc.Arbitrary<unknown> {
  if (typeof value !== 'object' || value === null) return odd;
  return fc.oneof(
    ...Object.entries(value).map(([key, inner]) =>
      (typeof inner === 'object' ? fc.oneof(odd, spoiled(inner, odd)) : odd).map((bad) =>
        Object.assign(structuredClone(value), { [key]: bad }),
      ),
    ),
  );
}

function expectNamedRefusal({ status, body }: Answer) {
  expect(status).toBeGreaterThanOrEqual(400);
  expect(status).toBeLessThan(500);
  expect(body).toEqual({ error: expect.any(String), message: expect.stringMatching(/\w+ \w+/) });
}

/** An odd value can happen to be a good one. */
const expectHandled = (answer: Answer) => answer.status < 300 || expectNamedRefusal(answer);

let scene: Scene;
beforeEach(async () => void (scene = await setScene(server)));

const routesWith = (has: (route: string) => unknown) => Object.keys(ROUTES).filter(has);
const actorFor = (route: string) => scene.callers[ROUTES[route].for === 'agent' ? 'agent' : 'host'];
const check = <Value>(values: fc.Arbitrary<Value>, run: (value: Value) => Promise<unknown>) =>
  fc.assert(
    fc.asyncProperty(values, async (value) => void (await run(value))),
    RUNS,
  );

test.each(routesWith((route) => ROUTES[route].body))('%s, with a bad body', async (route) => {
  const send = (body: unknown, type = 'application/json') =>
    actorFor(route).call(...requestFor(route, scene.ids, { body }), { 'content-type': type });
  await check(spoiled(ROUTES[route].body!(scene.ids), oddValue), async (body) =>
    expectHandled(await send(body)),
  );
  for (const body of ['', '{', 'null', '[]', '7', '['.repeat(100_000), 'x'.repeat(300_000)]) {
    expectNamedRefusal(await send(body));
  }
  expectNamedRefusal(await send('<a/>', 'application/xml'));
});

test.each(routesWith((route) => ROUTES[route].query))('%s, with a bad query', async (route) => {
  const good = ROUTES[route].query!(scene.ids);
  const [method, path] = requestFor(route, scene.ids);
  // An odd `wait` that is a good one must find news, or the poll would wait.
  await scene.room.say(scene.callers.host, 'News');
  await check(spoiled(good, oddText), async (query) =>
    expectHandled(await actorFor(route).call(...requestFor(route, scene.ids, { query }))),
  );
  expectNamedRefusal(await actorFor(route).call(method, `${path}&${new URLSearchParams(good)}`));
});

test.each(routesWith((route) => route.includes('/:')))('%s, with a bad id', async (route) => {
  const names = fc.constantFrom(...route.match(/(?<=:)\w+/g)!);
  await check(fc.tuple(names, oddText), async ([name, bad]) => {
    const ids = { ...scene.ids, [name]: `-${bad.toWellFormed()}` };
    expectNamedRefusal(await actorFor(route).call(...requestFor(route, ids)));
  });
});

test.each(Object.keys(SOCKET_HANDLERS))(
  'the socket event %s, with a bad payload',
  async (event) => {
    const { socket, join } = await scene.callers.host.listen();
    await check(fc.oneof(oddValue, fc.record({ roomId: oddValue })), async (payload) => {
      socket.emit(event, payload, 'not a callback');
      const answer = await socket.emitWithAck(event, payload);
      expect(answer).toEqual({
        error: 'invalid_request',
        message: expect.stringMatching(/roomId|payload/),
      });
    });
    expect(await join(scene.room.id)).toHaveProperty('version');
  },
);

test('a handshake with a bad token', () =>
  check(oddValue, (token) =>
    expect(caller(server, token).listen()).rejects.toThrow('unauthorized'),
  ));

test('none of that made the server log a failure', () => {
  expect(server.output()).not.toMatch(/"level":[56]0/);
});
