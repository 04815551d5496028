import { test } from 'vitest';
import { ownServerProcess, startLoad } from '../../testing/sync/load';

test('a server killed 20 times under load loses and doubles nothing', async () => {
  const server = await ownServerProcess();
  const load = await startLoad(server);
  for (let kills = 0; kills < 20; kills++) {
    await server.restart('SIGKILL');
    await load.progress(2);
  }
  await load.expectRecovery('offline');
}, 400_000);
