// Installs what is missing. Plain JavaScript, because it runs before anything is installed.
import { spawnSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import { existsSync, readFileSync, writeFileSync } from 'node:fs';

const STAMP = 'node_modules/.installed';

function npm(progress, args) {
  console.log(progress);
  const env = { JOBS: 'max', ...process.env };
  const { status } = spawnSync(`npm ${args}`, { shell: true, stdio: 'inherit', env });
  if (status !== 0) process.exit(status ?? 1);
}

function wanted() {
  const lockfile = createHash('sha256').update(readFileSync('package-lock.json')).digest('hex');
  return `${lockfile} ${process.version} ${process.platform} ${process.arch}`;
}

function sqliteLoads() {
  const probe = "new (require('better-sqlite3'))(':memory:')";
  return spawnSync(process.execPath, ['--eval', probe]).status === 0;
}

const [major, minor] = process.versions.node.split('.').map(Number);
if (major < 20 || (major === 20 && minor < 20)) {
  console.error(`This needs Node 20.20 or newer, and this is ${process.version}.`);
  process.exit(1);
}

if (!existsSync(STAMP) || readFileSync(STAMP, 'utf8') !== wanted()) {
  // SQLite's is the only install script that the project needs.
  npm('Installing packages…', 'install --include=dev --ignore-scripts --no-audit --no-fund');
  if (!sqliteLoads()) {
    npm(
      'Setting up SQLite (about two minutes if it has to be compiled)…',
      'rebuild better-sqlite3',
    );
  }
  writeFileSync(STAMP, wanted());
}
