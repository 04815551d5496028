import { z } from 'zod';
import type { Routes } from '../http/routes';
import { text } from '../http/schemas';
import { requireUser } from './queries';
import { renameUser } from './rename';

const body = z.object({ displayName: text('displayName') });

export const userRoutes: Routes = async (app, { services }) => {
  app.get('/api/me', async ({ session }) => ({
    user: await services.store.read((db) => requireUser(db, session.userId)),
  }));

  app.patch('/api/me', { schema: { body } }, async (request) => ({
    user: await renameUser(services, request.session.userId, request.body.displayName),
  }));
};
