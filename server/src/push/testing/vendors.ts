import assert from 'node:assert/strict';
import { createVerify, generateKeyPairSync, type KeyObject } from 'node:crypto';
import { once } from 'node:events';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { createServer } from 'node:http';
import http2 from 'node:http2';
import type { AddressInfo, Server } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { json, text } from 'node:stream/consumers';
import { generate } from 'selfsigned';
import { onTestFinished, vi } from 'vitest';

type Answer = [status: number, body: object];

async function listen(server: Server): Promise<string> {
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => void server.close());
  return `127.0.0.1:${(server.address() as AddressInfo).port}`;
}

/** The token's header and claims, if the key signed it. */
function readJwt(token: string, key: KeyObject): object | null {
  const [header = '', claims = '', signature = ''] = token.split('.');
  const signed = createVerify('sha256')
    .update(`${header}.${claims}`)
    .verify({ key, dsaEncoding: 'ieee-p1363' }, signature, 'base64url');
  const decode = (part: string) => JSON.parse(Buffer.from(part, 'base64url').toString());
  return signed ? { ...decode(header), ...decode(claims) } : null;
}

/** Trusts the mock's certificate, and stops any request that would leave this machine. */
function keepToLoopback(ca: string): void {
  const { connect } = http2;
  const send = globalThis.fetch;
  const check = (url: unknown) => assert.equal(new URL(String(url)).hostname, '127.0.0.1');
  vi.spyOn(http2, 'connect').mockImplementation((url, options) => {
    check(url);
    return connect(url, { ...options, ca });
  });
  vi.spyOn(globalThis, 'fetch').mockImplementation((url, init) => {
    check(url);
    return send(url, init);
  });
  onTestFinished(() => void vi.restoreAllMocks());
}

/** APNs and FCM on loopback, for one test. `env` points a server at them. */
export async function mockPushVendors() {
  const pushes: { token: string; request: object }[] = [];
  /** What a device token is answered with in place of success. */
  const answers = new Map<string, Answer | Promise<Answer>>();
  const receive = async (token: string, request: object): Promise<Answer> => {
    pushes.push({ token, request });
    return answers.get(token) ?? [200, {}];
  };

  const appleKey = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const tls = await generate([{ name: 'commonName', value: '127.0.0.1' }], {
    keyType: 'ec',
    algorithm: 'sha256',
    extensions: [{ name: 'subjectAltName', altNames: [{ type: 7, ip: '127.0.0.1' }] }],
  });
  const apple = http2.createSecureServer({ key: tls.private, cert: tls.cert }, async (req, res) => {
    const { headers } = req;
    const signer = readJwt(headers.authorization?.slice(7) ?? '', appleKey.publicKey);
    const token = req.url.replace('/3/device/', '');
    const [status, body] = await receive(token, { headers, signer, body: await json(req) });
    res.writeHead(status).end(status === 200 ? '' : JSON.stringify(body));
  });

  const googleKey = generateKeyPairSync('rsa', { modulusLength: 2048 });
  const grants: (object | null)[] = [];
  const google = createServer(async (req, res) => {
    const sent = await text(req);
    res.setHeader('content-type', 'application/json');
    if (req.url === '/token') {
      grants.push(readJwt(new URLSearchParams(sent).get('assertion') ?? '', googleKey.publicKey));
      return res.end(JSON.stringify({ access_token: 'granted', expires_in: 3600 }));
    }
    const { message } = JSON.parse(sent);
    const request = { path: req.url, headers: req.headers, message };
    const [status, body] = await receive(message.token, request);
    res.writeHead(status).end(JSON.stringify(body));
  });

  const pem = (key: KeyObject) => key.export({ type: 'pkcs8', format: 'pem' }).toString();
  const folder = await mkdtemp(join(tmpdir(), 'push-'));
  onTestFinished(() => rm(folder, { recursive: true }));
  const env = {
    APNS_URL: `https://${await listen(apple)}`,
    APNS_KEY: pem(appleKey.privateKey),
    APNS_KEY_ID: 'KEY1234567',
    APNS_TEAM_ID: 'TEAM123456',
    APNS_BUNDLE_ID: 'test.example.meetings',
    FCM_URL: `http://${await listen(google)}`,
    FCM_CREDENTIALS: join(folder, 'account.json'),
  };
  const account = {
    project_id: 'meetings',
    client_email: 'push@example.test',
    private_key: pem(googleKey.privateKey),
    token_uri: `${env.FCM_URL}/token`,
  };
  await writeFile(env.FCM_CREDENTIALS, JSON.stringify(account));
  keepToLoopback(tls.cert);
  return { env, pushes, answers, grants };
}
