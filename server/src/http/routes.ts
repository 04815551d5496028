import type { Server } from 'node:http';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import type { Services } from '../services';

/** One subject's routes. */
export type Routes = FastifyPluginAsyncZod<{ services: Services }, Server>;
