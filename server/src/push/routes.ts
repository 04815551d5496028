import { z } from 'zod';
import type { Routes } from '../http/routes';
import { dispatchPushes } from './dispatch';
import { loadSenders } from './senders';
import { dropSessionToken, savePushToken } from './tokens';

const device = z.object({
  platform: z.enum(['ios', 'android']),
  // APNs takes the token in its URL's path.
  token: z.string().regex(/^[\w:-]{1,1024}$/, 'must be an APNs or FCM device token'),
});

export const pushRoutes: Routes = async (app, { services }) => {
  const { store, settings } = services;
  const senders = await loadSenders(settings.push);
  if (senders.size > 0) dispatchPushes(services, senders);
  app.addHook('onClose', () => Promise.all([...senders.values()].map((sender) => sender.close())));

  app.get('/api/push', () => ({ platforms: [...senders.keys()] }));

  app.put('/api/me/push-token', { schema: { body: device } }, async ({ body, session }, reply) => {
    const row = { ...body, sessionId: session.id, userId: session.userId };
    await store.write((db) => savePushToken(db, row));
    return reply.code(204).send();
  });

  app.delete('/api/me/push-token', async ({ session }, reply) => {
    await store.write((db) => dropSessionToken(db, session.id));
    return reply.code(204).send();
  });
};
