import { execFile } from 'node:child_process';
import { mkdtemp, readdir, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { delimiter, join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { promisify } from 'node:util';
import { expect, test } from '@playwright/test';
import manifest from '../../package.json' with { type: 'json' };
import { ROOT } from '../../scripts/lib/paths';
import { startServerProcess } from '../../server/testing/process';
import { curlAgent, meeting } from '../support';
import { signedInState } from '../support/browser';

/** Without the checkout's tools, which would hide a missing dependency. */
const PATH = process.env.PATH?.split(delimiter)
  .filter((folder) => !folder.includes('node_modules'))
  .join(delimiter);

async function output(cwd: string, command: string, ...args: string[]) {
  const env = { ...process.env, PATH, JOBS: 'max' };
  const { stdout } = await promisify(execFile)(command, args, { cwd, env, maxBuffer: 1e8 });
  return stdout.trim();
}

const SOURCES = {
  async 'the tarball'(dir: string) {
    await output(ROOT, 'npm', 'pack', '--pack-destination', dir);
    return join(dir, `${manifest.name}-${manifest.version}.tgz`);
  },
  // This one holds what is committed, not the work tree.
  async 'a git URL'() {
    return `git+${pathToFileURL(ROOT)}#${await output(ROOT, 'git', 'rev-parse', 'HEAD')}`;
  },
};

for (const [source, locate] of Object.entries(SOURCES)) {
  test(`installed from ${source}, the command runs a meeting`, async ({ browser }) => {
    const dir = await mkdtemp(join(tmpdir(), 'meeting-package-'));
    await writeFile(join(dir, 'package.json'), '{"allowScripts":{"better-sqlite3":true}}');
    await output(dir, 'npm', 'install', await locate(dir));

    const buildTools = /^(expo|metro|react|esbuild$|typescript$|tsx$|@meeting$)/;
    const installed = await readdir(join(dir, 'node_modules'));
    expect(installed.filter((name) => buildTools.test(name))).toEqual([]);
    const command = join(dir, 'node_modules/.bin', manifest.name);
    expect(await output(dir, command, '--version')).toBe(manifest.version);
    expect(await output(dir, command, '--help')).toContain(`Usage: ${manifest.name}`);

    const server = await startServerProcess({ args: [command], cwd: dir });
    const room = await meeting(server, 1, 'Launch review');
    const storageState = signedInState(server.url, room.members[0]);
    const page = await (await browser.newContext({ storageState })).newPage();
    await page.goto(server.url);
    await page.getByText('Launch review').first().click();

    await room.say(room.host, 'When do we ship?');
    await curlAgent(server.url, (await room.addAgent()).token).post('Proposal: ship Friday');
    await expect(page.getByText('When do we ship?').first()).toBeVisible();
    await expect(page.getByText('Proposal: ship Friday').first()).toBeVisible();

    expect(await server.stop()).toBe(0);
    await server.dispose();
    await rm(dir, { recursive: true });
  });
}
