import type { createAdapter } from '@socket.io/redis-adapter';
import type { Redis } from 'ioredis';
import type { Log } from '../log';
import { describeCause, StartupError } from '../startup-error';

export interface RedisLink {
  commands: Redis;
  adapter: ReturnType<typeof createAdapter>;
  /** Fires when Redis is back from an outage, during which news of other servers was lost. */
  onRecovery(listener: () => void): void;
  close(): void;
}

/** Long enough for the other servers to be back too. */
const SETTLE_MS = 1000;

export async function connectRedis(url: string, log: Log): Promise<RedisLink> {
  const { Redis } = await import('ioredis');
  const { createAdapter } = await import('@socket.io/redis-adapter');

  /** Socket.IO's adapter never waits for its commands, so one that failed would end the process. */
  class ForgivingRedis extends Redis {
    override sendCommand(...args: Parameters<Redis['sendCommand']>): unknown {
      args[0].promise.catch(() => {});
      return super.sendCommand(...args);
    }
  }

  // Without an offline queue, an outage neither delays requests nor fills memory.
  const open = (): Redis =>
    new ForgivingRedis(url, {
      lazyConnect: true,
      enableOfflineQueue: false,
      maxRetriesPerRequest: 0,
      commandTimeout: 1000,
      // A Redis that hangs counts as away, or every request would wait out that timeout.
      socketTimeout: 2000,
      retryStrategy: () => 250,
    });
  const [commands, subscriber] = [open(), open()];
  const clients = [commands, subscriber];
  let settling: NodeJS.Timeout | undefined;
  const close = (): void => {
    clearTimeout(settling);
    for (const client of clients) client.disconnect();
  };

  let outage: Error | undefined;
  let started = false;
  for (const client of clients) {
    client.on('error', (err: Error) => {
      if (started && !outage) log.error({ err }, 'Redis is away: this server works alone for now');
      outage = err;
    });
  }
  try {
    await Promise.all(clients.map((client) => client.connect()));
  } catch (error) {
    close();
    throw new StartupError(`Can't reach Redis at REDIS_URL: ${describeCause(outage ?? error)}.`);
  }
  started = true;

  // Channels span all of a Redis's numbered databases, so the name has to keep them apart.
  const key = `meetings-${commands.options.db}`;
  const onRecovery = (listener: () => void): void => {
    for (const client of clients) {
      client.on('ready', () => {
        outage = undefined;
        clearTimeout(settling);
        settling = setTimeout(listener, SETTLE_MS);
      });
    }
  };
  return { commands, adapter: createAdapter(commands, subscriber, { key }), onRecovery, close };
}
