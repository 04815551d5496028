import { Migrator, type Migration } from 'kysely';
import { StartupError } from '../startup-error';
import * as initial from './migrations/0001-initial';
import * as undoAndErasure from './migrations/0002-undo-and-erasure';
import type { Db } from './schema';

/** A released migration never changes: add another. */
const MIGRATIONS: Record<string, Migration> = {
  '0001-initial': initial,
  '0002-undo-and-erasure': undoAndErasure,
};

/** Kysely holds a lock meanwhile, so servers may start together. */
export async function migrate(db: Db): Promise<void> {
  const migrator = new Migrator({ db, provider: { getMigrations: async () => MIGRATIONS } });
  const { error } = await migrator.migrateToLatest();
  if (error instanceof Error && /previously executed migration .* is missing/.test(error.message)) {
    throw new StartupError(
      'The database was written by a newer version of this server, and was left untouched. Upgrade the server.',
    );
  }
  if (error) throw error;
}
