import type { Routes } from '../http/routes';
import { deleteAccount } from './deletion';

export const accountRoutes: Routes = async (app, { services }) => {
  app.delete('/api/me', async ({ session }, reply) => {
    await deleteAccount(services, session.userId);
    return reply.code(204).send();
  });
};
