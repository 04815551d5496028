import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { brotliCompressSync, brotliDecompressSync, gunzipSync, gzipSync } from 'node:zlib';
import Fastify from 'fastify';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { serveWeb } from './web';

const SCRIPT = '_expo/static/js/web/index-0a1b.js';
const FONT = 'assets/__node_modules/@expo/Icons.0a1b.ttf';
const dir = mkdtempSync(join(tmpdir(), 'meeting-web-'));
const app = Fastify();

beforeAll(async () => {
  const files = {
    '../outside.txt': 'outside',
    'index.html': 'the page',
    'service-worker.js': 'the worker',
    [FONT]: 'the font',
    [SCRIPT]: 'the script',
    [`${SCRIPT}.br`]: brotliCompressSync('the script'),
    [`${SCRIPT}.gz`]: gzipSync('the script'),
  };
  for (const [name, content] of Object.entries(files)) {
    mkdirSync(dirname(join(dir, 'web', name)), { recursive: true });
    writeFileSync(join(dir, 'web', name), content);
  }
  await serveWeb(app, join(dir, 'web'));
});

afterAll(() => rmSync(dir, { recursive: true }));

const get = (url, encoding = 'br, gzip') =>
  app.inject({ url, headers: { 'accept-encoding': encoding } });

test.each(['/', '/join', '/sign-in?from=mail', '/rooms/7f1/invites', '/agents'])(
  '%s is the page, checked on every load',
  async (url) => {
    const { statusCode, body, headers } = await get(url);
    expect([statusCode, body, headers['cache-control']]).toEqual([200, 'the page', 'no-cache']);
  },
);

test.each([
  '/api',
  '/api/nothing',
  '/auth/code',
  '/agent/v2/messages',
  '/_expo/static/js/web/index-gone.js',
  '/favicon.ico',
  '/..%2foutside.txt',
])('%s is not found', async (url) => {
  const { statusCode, headers } = await get(url);
  expect([statusCode, headers['content-type']]).toEqual([404, expect.stringContaining('json')]);
});

test.each([
  ['gzip, deflate, br, zstd', 'br', brotliDecompressSync],
  ['gzip, deflate', 'gzip', gunzipSync],
  ['identity', undefined, (bytes) => bytes],
])('a browser that accepts %s gets %s', async (accepted, encoding, decode) => {
  const { headers, rawPayload } = await get(`/${SCRIPT}`, accepted);
  expect(headers['content-encoding']).toBe(encoding);
  expect(headers['content-type']).toContain('javascript');
  expect(headers.vary).toMatch(/accept-encoding/i);
  expect(decode(rawPayload).toString()).toBe('the script');
});

test('only files named after their content are cached for good', async () => {
  expect((await get(`/${SCRIPT}`)).headers['cache-control']).toContain('immutable');
  expect((await get(`/${FONT}`)).headers['cache-control']).toContain('immutable');
  expect((await get('/service-worker.js')).headers['cache-control']).toBe('no-cache');
});

test('a new page of the same size and date is never taken for the old one', async () => {
  const { headers } = await get('/');
  expect([headers.etag, headers['last-modified']]).toEqual([undefined, undefined]);
});

test('a folder with no web app is refused by name', async () => {
  await expect(serveWeb(Fastify(), join(dir, 'missing'))).rejects.toThrow(/WEB_DIR.*missing/);
});
