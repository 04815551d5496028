import { existsSync, mkdirSync, renameSync, rmSync, writeFileSync } from 'node:fs';
import { dirname } from 'node:path';
import Database from 'better-sqlite3';
import type { Settings } from '../settings';
import { StartupError } from '../startup-error';
import { databaseFile } from './sqlite';

/** Copies the embedded database, as of one instant, to a new file. A server may be writing to it. */
export function backUp(settings: Pick<Settings, 'dataDir' | 'databaseUrl'>, target: string): void {
  if (settings.databaseUrl) {
    throw new StartupError('DATABASE_URL is set, so the data is in PostgreSQL: use pg_dump.');
  }
  const source = databaseFile(settings.dataDir);
  if (!existsSync(source)) throw new StartupError(`No database at ${source}: check DATA_DIR.`);
  if (existsSync(target)) throw new StartupError(`${target} already exists: name a new file.`);

  // An interrupted copy must not pass for a backup.
  const partial = `${target}.${process.pid}.partial`;
  let db: Database.Database | undefined;
  try {
    mkdirSync(dirname(target), { recursive: true });
    writeFileSync(partial, '', { mode: 0o600 });
    db = new Database(source, { readonly: true });
    // Unlike a copy by pages, this never starts over on a write and leaves deleted text behind.
    db.prepare('VACUUM INTO ?').run(partial);
    renameSync(partial, target);
  } catch (error) {
    if (existsSync(partial)) rmSync(partial);
    throw new StartupError(`Can't back up to ${target}: ${(error as Error).message}`);
  } finally {
    db?.close();
  }
}
