import type { Server } from 'node:http';
import Fastify, { LogController, type FastifyBaseLogger, type FastifyInstance } from 'fastify';
import { serializerCompiler } from 'fastify-type-provider-zod';
import type { ZodType } from 'zod';
import { accountRoutes } from '../account/routes';
import { agentRoutes } from '../agents/routes';
import { authRoutes } from '../auth/routes';
import { exportRoutes } from '../export/routes';
import { inviteRoutes } from '../invites/routes';
import { messageRoutes } from '../messages/routes';
import { moderationRoutes } from '../moderation/routes';
import { outcomeRoutes } from '../outcomes/routes';
import { participantRoutes } from '../participants/routes';
import { pushRoutes } from '../push/routes';
import { roomRoutes } from '../rooms/routes';
import type { Services } from '../services';
import { userRoutes } from '../users/routes';
import { notFound, sendError } from './errors';
import { guardRoutes } from './guards';
import { healthRoutes } from './health';
import { refusalOf } from './schemas';
import { serveWeb } from './web';

export type App = FastifyInstance;

const SUBJECTS = [
  healthRoutes,
  authRoutes,
  userRoutes,
  accountRoutes,
  roomRoutes,
  messageRoutes,
  outcomeRoutes,
  inviteRoutes,
  participantRoutes,
  moderationRoutes,
  exportRoutes,
  pushRoutes,
  agentRoutes,
];

export async function buildApp(
  http: Server,
  services: Services,
  beforeRoutes?: (app: App) => void,
): Promise<App> {
  const { trustProxy, webDir } = services.settings;
  // Longer than the minute for which proxies keep an idle connection.
  http.keepAliveTimeout = 72_000;
  const app = Fastify({
    serverFactory: (handler) => http.on('request', handler),
    loggerInstance: services.log as FastifyBaseLogger,
    logController: new LogController({ disableRequestLogging: true }),
    childLoggerFactory: (log) => log,
    bodyLimit: 256 * 1024,
    trustProxy: trustProxy.length > 0 && trustProxy,
    frameworkErrors: sendError,
    // Its 503 isn't in our shape, and the database stays open until the last answer is out.
    return503OnClosing: false,
  });

  app.setValidatorCompiler<ZodType>(({ schema, httpPart }) => (input) => {
    const { data, error } = schema.safeParse(input);
    return error ? { error: refusalOf(error, httpPart) } : { value: data };
  });
  app.setSerializerCompiler(serializerCompiler);
  app.setErrorHandler(sendError);
  app.setNotFoundHandler((request, reply) => sendError(notFound(), request, reply));
  acceptEmptyJson(app);
  guardRoutes(app, services);
  beforeRoutes?.(app);

  for (const routes of SUBJECTS) app.register(routes, { services });
  if (webDir) await serveWeb(app, webDir);
  await app.ready();
  return app;
}

/** Many clients name JSON on every request, even one with no body. */
function acceptEmptyJson(app: App): void {
  const parse = app.getDefaultJsonParser('error', 'error');
  app.addContentTypeParser<string>(
    'application/json',
    { parseAs: 'string' },
    (request, body, done) => (body === '' ? done(null, undefined) : parse(request, body, done)),
  );
}
