import { sql } from 'kysely';
import { test } from 'vitest';
import { meeting, must, until } from '../../testing';
import { ownTestServer } from '../../testing/vitest';
import { lockUser } from '../users/queries';

const WAITING = sql`
  select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`;

test('a block finds nobody if their account goes while it is under way', async () => {
  const server = await ownTestServer();
  const { store } = server.services;
  const { host, members } = await meeting(server);

  const { blocking } = await store.write(async (db) => {
    await lockUser(db, host.user.id);
    const blocking = host.call('PUT', `/api/blocks/${members[0].id}`);
    await until(
      'the block waits',
      async () => (await store.read((db) => WAITING.execute(db))).rows[0],
    );
    must(await members[0].call('DELETE', '/api/me'), 204);
    return { blocking };
  });

  must(await blocking, 404, 'not_found');
});
