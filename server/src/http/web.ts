import { readdir } from 'node:fs/promises';
import { relative, resolve, sep } from 'node:path';
import fastifyStatic from '@fastify/static';
import type {} from '@fastify/swagger';
import type { FastifyInstance } from 'fastify';
import { StartupError } from '../startup-error';

/** Paths that the server answers itself: an unknown one is an error, never the app's page. */
export const SERVER_PATH = /^\/(api|auth|agent|healthz|socket\.io)([/?]|$)/;

/** The bundler names these after their content, so they never change. */
export const HASHED_FILE = /^(_expo\/static|assets)\//;

const FILE_EXTENSION = /\.\w+$/;

/** Lists a folder's files at any depth, as URL paths relative to it. */
export async function listFiles(dir: string): Promise<string[]> {
  const entries = await readdir(dir, { recursive: true, withFileTypes: true });
  return entries
    .filter((entry) => entry.isFile())
    .map((entry) => relative(dir, resolve(entry.parentPath, entry.name)).replaceAll(sep, '/'));
}

/** Serves the built web app in `dir`: its files, and its one page for every screen's URL. */
export async function serveWeb(app: FastifyInstance, dir: string): Promise<void> {
  const files = new Set(await listFiles(dir).catch(() => []));
  if (!files.has('index.html')) throw new StartupError(`WEB_DIR (${dir}) holds no built web app.`);

  await app.register(fastifyStatic, {
    root: resolve(dir),
    serve: false,
    preCompressed: true,
    cacheControl: false,
    // Both come from a file's date, which an archive may keep the same in every release.
    etag: false,
    lastModified: false,
  });

  function fileFor(path: string): string | undefined {
    if (files.has(path)) return path;
    return SERVER_PATH.test(`/${path}`) || FILE_EXTENSION.test(path) ? undefined : 'index.html';
  }

  app.get<{ Params: { '*': string } }>('/*', { schema: { hide: true } }, (request, reply) => {
    const file = fileFor(request.params['*']);
    if (!file) return reply.callNotFound();
    const caching = HASHED_FILE.test(file) ? 'public, max-age=31536000, immutable' : 'no-cache';
    return reply.header('cache-control', caching).sendFile(file);
  });
}
