import { cleanEmail, cleanSignInCode } from '@meeting/core';
import type { FastifyRequest } from 'fastify';
import ipaddr from 'ipaddr.js';
import Negotiator from 'negotiator';
import { z } from 'zod';
import type { Routes } from '../http/routes';
import { LANGUAGES, type Language } from './couriers';
import { hashSecret } from './secrets';
import { closeSession, openSession } from './sessions';

const email = z
  .string()
  .overwrite(cleanEmail)
  .max(254)
  .regex(z.regexes.html5Email, 'must be an e-mail address');

const proof = z.union(
  [
    z.object({ token: z.string().trim() }),
    z.object({ email, code: z.string().overwrite(cleanSignInCode) }),
  ],
  'must be {email, code} or {token}',
);

const languageOf = (request: FastifyRequest): Language =>
  (new Negotiator(request).language([...LANGUAGES]) as Language | undefined) ?? 'en';

/** One IPv6 subscriber holds a whole /64, and could otherwise ask from a new address each time. */
function networkOf({ ip }: FastifyRequest): string {
  if (!ipaddr.isValid(ip)) return 'unknown';
  const address = ipaddr.process(ip);
  return address.toByteArray().slice(0, 8).join('.');
}

export const authRoutes: Routes = async (app, { services: { store, limits, hub, signIn } }) => {
  app.post('/auth/code', { schema: { body: z.object({ email }) } }, async (request, reply) => {
    const network = networkOf(request);
    const address = hashSecret(request.body.email);
    await limits.take('codesForNetwork', network);
    await limits.take('codesForEmail', address).catch(async (error) => {
      // One person pressing again and again must not use up their office's share.
      await limits.giveBack('codesForNetwork', network);
      throw error;
    });
    const delivery = await signIn
      .sendCode(request.body.email, languageOf(request))
      .catch(async (error) => {
        // Trying again during an outage must not lock the address out after it.
        await limits.giveBack('codesForEmail', address);
        throw error;
      });
    return reply.code(202).send({ delivery });
  });

  app.post('/auth/verify', { schema: { body: proof } }, async ({ body }) =>
    openSession(store, await signIn.verify(body)),
  );

  app.post('/auth/sign-out', { config: { access: 'person' } }, async ({ session }, reply) => {
    await closeSession(store, session.id);
    hub.disconnectSession(session.id);
    return reply.code(204).send();
  });
};
