import { once } from 'node:events';
import { createServer } from 'node:http';
import { expect, onTestFinished, test, vi } from 'vitest';
import { createSend } from './http';

async function answerWith(status, headers, body) {
  const server = createServer((_request, response) =>
    response.writeHead(status, headers).end(body),
  );
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => void server.close());
  const onRefused = vi.fn();
  const serverUrl = `http://127.0.0.1:${server.address().port}`;
  const send = createSend(() => ({ serverUrl, token: 'token' }), onRefused);
  return { error: await send({ url: '/' }).catch((error) => error), onRefused };
}

const json = { 'Content-Type': 'application/json' };
const html = { 'Content-Type': 'text/html' };

test('a refusal keeps its code, its sentence and its wait', async () => {
  const body = JSON.stringify({ error: 'rate_limited', message: 'Slow down.' });
  const { error } = await answerWith(429, { ...json, 'Retry-After': '7' }, body);
  expect(error).toMatchObject({ code: 'rate_limited', message: 'Slow down.', retryAfterMs: 7000 });
});

test("the API's own 401 names the token that it refused", async () => {
  const { onRefused } = await answerWith(401, json, '{"error":"unauthorized","message":"No."}');
  expect(onRefused).toHaveBeenCalledWith('token');
});

test.each([
  [200, 'offline'],
  [401, 'unavailable'],
  [404, 'unavailable'],
  [413, 'too_large'],
  [502, 'unavailable'],
])("a proxy's page with status %i counts as %s, and signs nobody out", async (status, code) => {
  const { error, onRefused } = await answerWith(status, html, '<h1>Proxy</h1>');
  expect(error.code).toBe(code);
  expect(onRefused).not.toHaveBeenCalled();
});
