import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { scratchFolder } from '../testing/databases';
import { readSettings } from './settings';

test('needs no settings, and takes a blank one as unset', () => {
  expect(readSettings({ PORT: ' ', SMTP_URL: '' })).toMatchObject({
    port: 3000,
    host: '127.0.0.1',
    dataDir: './data',
    mail: undefined,
    trustProxy: [],
    rateLimitFactor: 1,
  });
});

test('tidies what it is given', () => {
  const env = { PUBLIC_URL: 'https://Meet.example.test/', TRUST_PROXY: 'loopback, 10.0.0.0/8' };
  expect(readSettings(env)).toMatchObject({
    publicUrl: 'https://meet.example.test',
    trustProxy: ['loopback', '10.0.0.0/8'],
  });
});

test('takes the APNs key as text or as a file', () => {
  const key = '-----BEGIN PRIVATE KEY-----';
  const folder = scratchFolder();
  onTestFinished(folder.drop);
  const file = join(folder.env.DATA_DIR, 'key.p8');
  writeFileSync(file, key);
  for (const APNS_KEY of [key, file]) {
    const env = { APNS_KEY, APNS_KEY_ID: 'a', APNS_TEAM_ID: 'b', APNS_BUNDLE_ID: 'c' };
    expect(readSettings(env).push.apns?.key).toBe(key);
  }
});

test.each([
  [{ PORT: 'eighty' }, 'PORT must be a whole number from 0 to 65535.'],
  [{ PORT: '70000' }, 'PORT must be a whole number from 0 to 65535.'],
  [{ PUBLIC_URL: 'meet.example.test' }, 'PUBLIC_URL must be a URL'],
  [{ PUBLIC_URL: 'https://example.test/meet' }, 'PUBLIC_URL must have no path'],
  [{ DATABASE_URL: 'mysql://user:hunter2@db' }, 'DATABASE_URL must be a URL'],
  [{ REDIS_URL: 'redis://cache' }, 'REDIS_URL also needs DATABASE_URL.'],
  [{ SMTP_URL: 'smtp://user:hunter2@mail' }, 'SMTP_URL also needs MAIL_FROM.'],
  [{ TRUST_PROXY: 'true' }, 'TRUST_PROXY must list addresses'],
  [{ TRUST_PROXY: '0.0.0.0/0' }, 'TRUST_PROXY must not cover every address'],
  [{ TRUST_PROXY: 'loopback, ::/0' }, 'TRUST_PROXY must not cover every address'],
  [{ APNS_KEY: 'hunter2' }, 'APNS_KEY must be a PEM key'],
  [{ APNS_KEY: 'server' }, 'APNS_KEY must be a PEM key'],
  [{ APNS_KEY: 'package.json' }, 'APNS_KEY must be a PEM key'],
  [{ RATE_LIMIT_FACTOR: '0' }, 'RATE_LIMIT_FACTOR must be a number above 0.'],
  [{ APNS_KEY_ID: 'ABC' }, 'Push to iOS also needs APNS_KEY.'],
])('refuses %o in one line that repeats no password', (env, line) => {
  expect(() => readSettings(env)).toThrow(line);
  expect(() => readSettings(env)).not.toThrow(/\n|hunter2/);
});
