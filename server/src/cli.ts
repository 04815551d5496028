#!/usr/bin/env node
import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { parseArgs } from 'node:util';
import { name, version } from '../../package.json';
import { backUp } from './db/backup';
import { startServer } from './server';
import { readSettings } from './settings';
import { StartupError } from './startup-error';

const HELP = `Usage: ${name} [command]

Private meeting rooms for people and AI agents.

Commands:
  (none)         Serve the web app, the API and Socket.IO on one port
  backup FILE    Copy the embedded database to FILE; the server may be running

Options:
  -h, --help     Show this text
  -v, --version  Show the version

Settings are environment variables, all optional:
  PORT, HOST            Where to listen (3000, 127.0.0.1)
  PUBLIC_URL            The address in invite and sign-in links (http://localhost:PORT)
  DATA_DIR              Folder of the embedded database (./data)
  SMTP_URL, MAIL_FROM   Mail for sign-in codes; without it they are printed here
  TRUST_PROXY           Proxies whose forwarded addresses count
  DATABASE_URL          PostgreSQL in place of the embedded database
  REDIS_URL             With DATABASE_URL, lets several servers work as one

The package's docs/ folder has the rest.`;

/** The build puts the web app beside this file. Run from source, there is none. */
const BUILT_WEB_APP = join(import.meta.dirname, 'web');

async function serve(): Promise<void> {
  // Unheard, a line that can't be written, as on a full disk, would end the process.
  for (const output of [process.stdout, process.stderr]) output.on('error', () => {});

  const settings = readSettings();
  const webDir = settings.webDir ?? (existsSync(BUILT_WEB_APP) ? BUILT_WEB_APP : undefined);
  const server = await startServer({ ...settings, webDir });

  // Ctrl-C under npm arrives twice: from the terminal, and passed on by npm.
  let closing: Promise<void> | undefined;
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.on(signal, () => {
      closing ??= server.close().then(() => process.exit(0));
    });
  }

  const address = settings.publicUrl ?? `http://localhost:${new URL(server.url).port}`;
  console.log(`Shared Meeting Workspace is running at ${address}`);
  console.log(
    settings.mail
      ? 'Sign-in codes go out by e-mail.'
      : 'Sign-in codes will appear here. Set SMTP_URL to send them by e-mail.',
  );
}

function usageError(problem: string): StartupError {
  return new StartupError(`${problem}. See ${name} --help.`);
}

async function main(): Promise<void> {
  const options = {
    help: { type: 'boolean', short: 'h' },
    version: { type: 'boolean', short: 'v' },
  } as const;
  const { values, positionals, tokens } = parseArgs({ options, strict: false, tokens: true });
  if (values.help) return console.log(HELP);
  if (values.version) return console.log(version);
  const unknown = tokens.find((token) => token.kind === 'option');
  if (unknown) throw usageError(`Unknown option ${unknown.rawName}`);

  const [command, file, ...extra] = positionals;
  if (command === undefined) return serve();
  if (command !== 'backup') throw usageError(`Unknown command "${command}"`);
  if (!file || extra.length > 0) throw usageError('backup takes one file name');
  backUp(readSettings(), file);
  console.log(`Backed up to ${file}`);
}

try {
  await main();
} catch (error) {
  console.error(error instanceof StartupError ? error.message : error);
  process.exit(1);
}
