import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import type { Writable } from 'node:stream';
import { courierFor } from './auth/couriers';
import { oneTimeCodes, type SignIn } from './auth/sign-in';
import { openStore } from './db/open';
import { buildApp, type App } from './http/app';
import { drainerOf } from './http/drain';
import { sendSecurityHeaders } from './http/headers';
import { Limits } from './limits/limits';
import { createLog } from './log';
import { Hub } from './realtime/hub';
import { createIo } from './realtime/io';
import { Presence } from './realtime/presence';
import { connectRedis } from './realtime/redis';
import { serveSockets } from './realtime/sockets';
import type { Services } from './services';
import type { Settings } from './settings';
import { describeCause, StartupError } from './startup-error';
import { startUpkeep } from './upkeep';

interface RunningServer {
  url: string;
  services: Services;
  /** Ends polls and sockets, finishes the requests under way, and closes the database. */
  close(): Promise<void>;
}

/** What a test may swap or watch. No setting reaches these. */
export interface Parts {
  openStore?: typeof openStore;
  signIn?: SignIn;
  terminal?: Writable;
  logs?: Writable;
  beforeRoutes?: (app: App) => void;
}

export async function startServer(settings: Settings, parts: Parts = {}): Promise<RunningServer> {
  const undo: (() => unknown)[] = [];
  let closed: Promise<void> | undefined;
  const close = (): Promise<void> =>
    (closed ??= (async () => {
      for (const step of undo.reverse()) await step();
    })());

  try {
    const log = createLog(settings.logLevel, parts.logs ?? process.stderr);
    const store = await (parts.openStore ?? openStore)(settings, log);
    undo.push(() => store.close());
    const redis = settings.redisUrl ? await connectRedis(settings.redisUrl, log) : undefined;
    undo.push(() => redis?.close());

    const http = createServer();
    const drain = drainerOf(http);
    let port = settings.port;
    const publicUrl = (): string => settings.publicUrl ?? `http://localhost:${port}`;
    const io = createIo(redis);
    const hub = new Hub(io, log, redis);
    const presence = new Presence(io, store, log, redis !== undefined);
    undo.push(() => presence.close());
    const limits = new Limits(settings.rateLimitFactor, redis?.commands);
    const courier = await courierFor(settings, parts.terminal ?? process.stdout, log);
    const signIn = parts.signIn ?? oneTimeCodes(store, courier, publicUrl);
    const shutdown = new AbortController();
    const closing = shutdown.signal;
    const services = { settings, publicUrl, store, limits, hub, presence, signIn, log, closing };

    undo.push(await startUpkeep(services));

    const app = await buildApp(http, services, parts.beforeRoutes);
    io.attach(http);
    serveSockets(io, services);
    sendSecurityHeaders(http, io, publicUrl());
    undo.push(async () => {
      shutdown.abort();
      io.engine.close();
      await drain(() => app.close());
    });

    await app.listen({ port, host: settings.host }).catch((error: unknown) => {
      throw new StartupError(listenProblem(error, settings));
    });
    const bound = http.address() as AddressInfo;
    port = bound.port;
    return { url: ownUrl(bound), services, close };
  } catch (error) {
    await close();
    throw error;
  }
}

function ownUrl({ address, family, port }: AddressInfo): string {
  if (address === '0.0.0.0' || address === '::') return `http://127.0.0.1:${port}`;
  return `http://${family === 'IPv6' ? `[${address}]` : address}:${port}`;
}

function listenProblem(error: unknown, { host, port }: Settings): string {
  return (error as NodeJS.ErrnoException).code === 'EADDRINUSE'
    ? `Port ${port} is already in use. Stop what holds it, or set PORT to another.`
    : `Can't listen on ${host}:${port} (${describeCause(error)}). Check HOST and PORT.`;
}
