import { execFile } from 'node:child_process';
import { chown, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { delimiter, join } from 'node:path';
import { promisify } from 'node:util';
import getPort from 'get-port';
import { globSync } from 'tinyglobby';
import which from 'which';
import { Daemon } from './daemon';

/** A private PostgreSQL or Redis on a free loopback port, with its files in a scratch folder. */
export interface Service {
  url: string;
  /** Starts it again after `stop`, on the same port and files. */
  start(): Promise<void>;
  stop(signal?: NodeJS.Signals): Promise<unknown>;
  signal(signal: NodeJS.Signals): void;
  /** Stops it and deletes its files. */
  dispose(): Promise<void>;
}

const HOST = '127.0.0.1';

/** PostgreSQL refuses to run as root. */
const NOBODY = process.getuid?.() === 0 ? { uid: 65534, gid: 65534 } : undefined;

function findProgram(name: string) {
  // Debian keeps PostgreSQL's server programs off the PATH.
  const debian = globSync('/usr/lib/postgresql/*/bin', {
    onlyDirectories: true,
    expandDirectories: false,
    absolute: true,
  });
  const path = [process.env.PATH, ...debian].join(delimiter);
  const found = which.sync(name, { path, nothrow: true });
  if (!found) throw new Error(`${name} was not found. Install PostgreSQL and Redis first.`);
  return found;
}

async function scratchFolder(name: string) {
  const dir = await mkdtemp(join(tmpdir(), `meeting-${name}-`));
  if (NOBODY) await chown(dir, NOBODY.uid, NOBODY.gid);
  return dir;
}

async function startService(daemon: Daemon, url: string, dir: string): Promise<Service> {
  await daemon.start();
  return {
    url,
    start: () => daemon.start(),
    stop: (signal) => daemon.stop(signal),
    signal: (signal) => daemon.signal(signal),
    async dispose() {
      daemon.signal('SIGCONT');
      await daemon.stop();
      await rm(dir, { recursive: true, force: true });
    },
  };
}

export async function startPostgres() {
  const dir = await scratchFolder('postgres');
  const port = await getPort({ host: HOST });
  const options = { cwd: dir, ...NOBODY };
  await promisify(execFile)(
    findProgram('initdb'),
    ['-D', dir, '-U', 'postgres', '-A', 'trust', '-E', 'UTF8', '--no-locale', '--no-sync'],
    options,
  );
  const daemon = new Daemon(
    findProgram('postgres'),
    ['-D', dir, '-h', HOST, '-p', `${port}`, '-k', dir, '-N', '400'],
    // SIGTERM would wait for every client to leave.
    { ...options, ready: /ready to accept connections/, stopSignal: 'SIGINT' },
  );
  return startService(daemon, `postgres://postgres@${HOST}:${port}/postgres`, dir);
}

export async function startRedis() {
  const dir = await scratchFolder('redis');
  const port = await getPort({ host: HOST });
  const daemon = new Daemon(
    findProgram('redis-server'),
    ['--bind', HOST, '--port', `${port}`, '--save', ''],
    { cwd: dir, ...NOBODY, ready: /Ready to accept connections/ },
  );
  return startService(daemon, `redis://${HOST}:${port}`, dir);
}
