import { expect, test } from 'vitest';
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

test.each([
  [{ PORT: 'eighty' }, 'PORT must be a whole number from 0 to 65535.'],
  [{ PORT: '70000' }, 'PORT must be a whole number from 0 to 65535.'],
  [{ PUBLIC_URL: 'meet.example.test' }, 'PUBLIC_URL must be a URL'],
  [{ PUBLIC_URL: 'https://example.test/meet' }, 'PUBLIC_URL must have no path'],
  [{ DATABASE_URL: 'mysql://user:hunter2@db' }, 'DATABASE_URL must be a URL'],
  [{ REDIS_URL: 'redis://cache' }, 'REDIS_URL also needs DATABASE_URL.'],
  [{ SMTP_URL: 'smtp://user:hunter2@mail' }, 'SMTP_URL also needs MAIL_FROM.'],
  [{ TRUST_PROXY: 'true' }, 'TRUST_PROXY must list addresses'],
  [{ RATE_LIMIT_FACTOR: '0' }, 'RATE_LIMIT_FACTOR must be a number above 0.'],
  [{ APNS_KEY_ID: 'ABC' }, 'Push to iOS also needs APNS_KEY.'],
])('refuses %o in one line that repeats no password', (env, line) => {
  expect(() => readSettings(env)).toThrow(line);
  expect(() => readSettings(env)).not.toThrow(/\n|hunter2/);
});
