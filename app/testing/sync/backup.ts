import { join } from 'node:path';
import { backUp } from '../../../server/src/db/backup';
import { databaseFile } from '../../../server/src/db/sqlite';
import type { TestServer } from '../../../server/testing';

/** Backs up a server that is `onDisk`. Returns the function that restores it, as an operator would. */
export function backedUp(server: TestServer) {
  const dataDir = server.env.DATA_DIR!;
  const restored = join(dataDir, 'restored');
  backUp({ dataDir, databaseUrl: undefined }, databaseFile(restored));
  return () => server.restart(() => (server.env.DATA_DIR = restored));
}
