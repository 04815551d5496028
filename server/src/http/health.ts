import { sql } from 'kysely';
import type { Routes } from './routes';

export const healthRoutes: Routes = async (app, { services: { store } }) => {
  app.get('/healthz', async () => {
    await store.read((db) => sql`select 1`.execute(db));
    return { status: 'ok' };
  });
};
