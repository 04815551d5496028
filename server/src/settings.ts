import { existsSync, readFileSync } from 'node:fs';
import { z } from 'zod';
import { StartupError } from './startup-error';

export interface Settings {
  port: number;
  host: string;
  /** Unset, it is localhost at the port that the server got. */
  publicUrl?: string;
  dataDir: string;
  webDir?: string;
  databaseUrl?: string;
  redisUrl?: string;
  mail?: { smtpUrl: string; from: string };
  trustProxy: string[];
  rateLimitFactor: number;
  logLevel: string;
  push: {
    apns?: { key: string; keyId: string; teamId: string; bundleId: string; url: string };
    fcm?: { credentials: string; url: string };
  };
}

const url = (protocol: RegExp, example: string): z.ZodURL =>
  z.url({ protocol, error: `must be a URL such as ${example}` });
const webUrl = url(/^https?$/, 'https://meet.example.com');
const file = z.string().refine(existsSync, 'must name a file that exists');
const pem = z
  .string()
  .overwrite(readIfFile)
  .includes('-----BEGIN', 'must be a PEM key, or the path of one that the server can read');
const proxy = z
  .union(
    [z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6(), z.enum(['loopback', 'linklocal', 'uniquelocal'])],
    { error: 'must list addresses or ranges, such as 127.0.0.1,10.0.0.0/8' },
  )
  .refine((range) => !range.endsWith('/0'), 'must not cover every address: name your proxies');

const environment = z.object({
  PORT: z.coerce
    .number({ error: 'must be a whole number from 0 to 65535' })
    .int()
    .min(0)
    .max(65535)
    .default(3000),
  HOST: z.string().default('127.0.0.1'),
  PUBLIC_URL: webUrl
    .transform((text) => new URL(text))
    .refine(({ href, origin }) => href === `${origin}/`, 'must have no path, query or user name')
    .transform(({ origin }) => origin)
    .optional(),
  DATA_DIR: z.string().default('./data'),
  WEB_DIR: z.string().optional(),
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'must be a URL such as postgres://user@host/meetings')
    .optional(),
  REDIS_URL: url(/^rediss?$/, 'redis://host:6379').optional(),
  SMTP_URL: url(/^smtps?$/, 'smtps://user:password@host').optional(),
  MAIL_FROM: z.string().includes('@', 'must be an e-mail address').optional(),
  TRUST_PROXY: z
    .string()
    .transform((list) => list.split(/\s*,\s*/))
    .pipe(z.array(proxy))
    .default([]),
  RATE_LIMIT_FACTOR: z.coerce.number({ error: 'must be a number above 0' }).positive().default(1),
  LOG_LEVEL: z
    .enum(['silent', 'error', 'warn', 'info'], 'must be silent, error, warn or info')
    .default('warn'),
  APNS_KEY: pem.optional(),
  APNS_KEY_ID: z.string().optional(),
  APNS_TEAM_ID: z.string().optional(),
  APNS_BUNDLE_ID: z.string().optional(),
  APNS_URL: webUrl.default('https://api.push.apple.com'),
  FCM_CREDENTIALS: file.optional(),
  FCM_URL: webUrl.default('https://fcm.googleapis.com'),
});

type Environment = z.infer<typeof environment>;

function readIfFile(pathOrText: string): string {
  try {
    return readFileSync(pathOrText, 'utf8');
  } catch {
    return pathOrText;
  }
}

/** The value of a setting that another one depends on. */
function needed(env: Environment, name: keyof Environment, neededBy: string): string {
  const value = env[name];
  if (typeof value !== 'string') throw new StartupError(`${neededBy} also needs ${name}.`);
  return value;
}

function readApns(env: Environment): Settings['push']['apns'] {
  if (!(env.APNS_KEY ?? env.APNS_KEY_ID ?? env.APNS_TEAM_ID ?? env.APNS_BUNDLE_ID)) return;
  const part = (name: keyof Environment): string => needed(env, name, 'Push to iOS');
  return {
    key: part('APNS_KEY'),
    keyId: part('APNS_KEY_ID'),
    teamId: part('APNS_TEAM_ID'),
    bundleId: part('APNS_BUNDLE_ID'),
    url: env.APNS_URL,
  };
}

/** A blank setting counts as unset. Errors never repeat a value, which may hold a password. */
export function readSettings(source: NodeJS.ProcessEnv = process.env): Settings {
  const given = Object.entries(source).map(([name, value]) => [name, value?.trim() || undefined]);
  const { data: env, error } = environment.safeParse(Object.fromEntries(given));
  if (error) {
    const problems = error.issues.map(({ path, message }) => `${String(path[0])} ${message}.`);
    throw new StartupError([...new Set(problems)].join(' '));
  }
  if (env.REDIS_URL) needed(env, 'DATABASE_URL', 'REDIS_URL');
  return {
    port: env.PORT,
    host: env.HOST,
    publicUrl: env.PUBLIC_URL,
    dataDir: env.DATA_DIR,
    webDir: env.WEB_DIR,
    databaseUrl: env.DATABASE_URL,
    redisUrl: env.REDIS_URL,
    mail: env.SMTP_URL
      ? { smtpUrl: env.SMTP_URL, from: needed(env, 'MAIL_FROM', 'SMTP_URL') }
      : undefined,
    trustProxy: env.TRUST_PROXY,
    rateLimitFactor: env.RATE_LIMIT_FACTOR,
    logLevel: env.LOG_LEVEL,
    push: {
      apns: readApns(env),
      fcm: env.FCM_CREDENTIALS ? { credentials: env.FCM_CREDENTIALS, url: env.FCM_URL } : undefined,
    },
  };
}
