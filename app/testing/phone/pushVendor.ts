import { generateKeyPairSync } from 'node:crypto';
import { once } from 'node:events';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { createServer } from 'node:http';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { text } from 'node:stream/consumers';
import { onAndroid } from './system';

const pem = ({ privateKey }) => privateKey.export({ type: 'pkcs8', format: 'pem' });

/** This platform's push service, on loopback. Only Google's takes `pushes`. */
export function pushVendorForFile() {
  const pushes = [];
  const folder = mkdtempSync(join(tmpdir(), 'push-'));
  const vendor = createServer(async (request, response) => {
    const sent = await text(request);
    if (request.url !== '/token') pushes.push(JSON.parse(sent).message);
    response.setHeader('content-type', 'application/json');
    response.end(JSON.stringify({ access_token: 'granted', expires_in: 3600 }));
  });
  afterAll(() => {
    vendor.close();
    rmSync(folder, { recursive: true });
  });

  /** Points a server at it. */
  async function settings(): Promise<Record<string, string>> {
    await once(vendor.listen(0, '127.0.0.1'), 'listening');
    const url = `http://127.0.0.1:${vendor.address().port}`;
    if (!onAndroid) {
      const APNS_KEY = pem(generateKeyPairSync('ec', { namedCurve: 'P-256' }));
      return { APNS_URL: url, APNS_KEY, APNS_KEY_ID: 'K', APNS_TEAM_ID: 'T', APNS_BUNDLE_ID: 'B' };
    }
    const key = pem(generateKeyPairSync('rsa', { modulusLength: 2048 }));
    const account = {
      project_id: 'p',
      client_email: 'p',
      private_key: key,
      token_uri: `${url}/token`,
    };
    const FCM_CREDENTIALS = join(folder, 'account.json');
    writeFileSync(FCM_CREDENTIALS, JSON.stringify(account));
    return { FCM_URL: url, FCM_CREDENTIALS };
  }

  return { pushes, settings };
}
