import { existsSync, mkdirSync, writeFileSync } from 'node:fs';
import type { Log } from '../log';
import type { Settings } from '../settings';
import { describeCause, StartupError } from '../startup-error';
import { openPostgres } from './postgres';
import { databaseFile, openSqlite } from './sqlite';
import type { Store } from './store';

/** Opens the database that the settings name, and brings its schema up to date. */
export async function openStore({ databaseUrl, dataDir }: Settings, log: Log): Promise<Store> {
  try {
    if (databaseUrl) return await openPostgres(databaseUrl, log);
    mkdirSync(dataDir, { recursive: true, mode: 0o700 });
    const file = databaseFile(dataDir);
    // SQLite would let every local user read it, and gives its log the same mode.
    if (!existsSync(file)) writeFileSync(file, '', { flag: 'a', mode: 0o600 });
    return await openSqlite(file, log);
  } catch (error) {
    if (error instanceof StartupError) throw error;
    const place = databaseUrl ? 'at DATABASE_URL' : `in DATA_DIR (${dataDir})`;
    throw new StartupError(`Can't open the database ${place}: ${describeCause(error)}.`);
  }
}
