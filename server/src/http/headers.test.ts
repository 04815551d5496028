import { once } from 'node:events';
import { get } from 'node:http';
import { expect, test } from 'vitest';
import { must } from '../../testing';
import { ownTestServer, useTestServer } from '../../testing/vitest';

const server = useTestServer();

test.each([
  ['GET', '/healthz', 200],
  ['GET', '/api/rooms', 401],
  ['GET', '/nowhere', 404],
  ['GET', '/api/rooms/%zz', 400],
  ['POST', '/auth/code', 400],
  ['GET', '/socket.io/?EIO=4&transport=polling', 200],
  ['GET', '/socket.io/?transport=unknown', 400],
])('%s %s is not to be indexed, framed, referred or kept', async (method, path, status) => {
  const answer = await server.call(method, path);
  expect(answer.status).toBe(status);
  expect(Object.fromEntries(answer.headers)).toMatchObject({
    'x-robots-tag': 'noindex, nofollow',
    'cache-control': 'no-store',
    'referrer-policy': 'no-referrer',
    'content-security-policy': expect.stringMatching(
      /^default-src 'self';.*frame-ancestors 'none'/,
    ),
  });
});

test('nor is a WebSocket handshake', async () => {
  const headers = {
    connection: 'Upgrade',
    upgrade: 'websocket',
    'sec-websocket-version': '13',
    'sec-websocket-key': Buffer.alloc(16).toString('base64'),
  };
  const [response, socket] = await once(
    get(`${server.url}/socket.io/?EIO=4&transport=websocket`, { headers }),
    'upgrade',
  );
  socket.destroy();
  expect(response.headers['x-robots-tag']).toBe('noindex, nofollow');
});

test.each([
  ['a refused handshake', 400, { connection: 'Upgrade', upgrade: 'websocket' }],
  ['a request that is too big to read', 431, { cookie: 'x'.repeat(20_000) }],
])('nor is the answer to %s', async (_kind, status, headers) => {
  const [response] = await once(
    get(`${server.url}/socket.io/?transport=none`, { headers }),
    'response',
  );
  response.resume();
  expect([response.statusCode, response.headers['x-robots-tag']]).toEqual([
    status,
    'noindex, nofollow',
  ]);
});

test('HTTPS is insisted on only when the public URL has it', async () => {
  const secure = await ownTestServer({ env: { PUBLIC_URL: 'https://meet.example.test' } });
  expect((await secure.call('GET', '/healthz')).headers.has('strict-transport-security')).toBe(
    true,
  );
  const { headers } = await server.call('GET', '/healthz');
  expect([...headers].join()).not.toMatch(/strict-transport|upgrade-insecure/);
});

test("past the request limit, one person's calls are refused and nobody else's", async () => {
  const strict = await ownTestServer({ env: { RATE_LIMIT_FACTOR: '0.005' } });
  const [eager, colleague] = [await strict.signIn('Member A'), await strict.signIn('Member B')];
  for (let n = 0; n < 5; n++) must(await eager.call('GET', '/api/me'), 200);
  must(await eager.call('GET', '/api/rooms'), 429, 'rate_limited');
  must(await colleague.call('GET', '/api/me'), 200);
});
