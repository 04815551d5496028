import type { IncomingHttpHeaders } from 'node:http';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { authenticateAgent } from '../auth/agent-tokens';
import { authenticate, type Session } from '../auth/sessions';
import type { AgentAccess } from '../rooms/access';
import type { Services } from '../services';

type Audience = 'public' | 'person' | 'agent';

declare module 'fastify' {
  interface FastifyContextConfig {
    /** Who may call the route, where its path doesn't say. */
    access?: Audience;
  }
  interface FastifyRequest {
    /** Set on people's routes. */
    session: Session;
    /** Set on agents' routes. */
    agent: AgentAccess;
  }
}

export const bearerToken = ({ authorization = '' }: IncomingHttpHeaders): string =>
  /^Bearer +(\S+)$/i.exec(authorization)?.[1] ?? '';

function audienceOf(url: string): Audience {
  if (url.startsWith('/api/')) return 'person';
  return /^\/agent\/v1\/./.test(url) ? 'agent' : 'public';
}

/** Guards each route by its path, before its body is read, so a new one can't forget to. */
export function guardRoutes(app: FastifyInstance, services: Services): void {
  const guards = {
    async person(request: FastifyRequest) {
      request.session = await authenticate(services.store, bearerToken(request.headers));
      await services.limits.take('requests', request.session.userId);
    },
    async agent(request: FastifyRequest) {
      request.agent = await authenticateAgent(services, bearerToken(request.headers));
      await services.limits.take('requests', request.agent.participantId);
    },
  };
  app.decorateRequest('session');
  app.decorateRequest('agent');
  app.addHook('onRoute', (route) => {
    const access = route.config?.access ?? audienceOf(route.url);
    if (access !== 'public') route.onRequest = [guards[access], route.onRequest ?? []].flat();
  });
}
