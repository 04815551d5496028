import type { Writable } from 'node:stream';
import { pino, type Logger } from 'pino';

export type Log = Logger;

export function createLog(level: string, destination: Writable): Log {
  const serializers = {
    // Drivers hang whole rows and credentials on their errors, so only these fields get out.
    err: ({ name, code, message, stack }: NodeJS.ErrnoException) => ({
      name,
      code,
      message,
      stack,
    }),
  };
  return pino({ level, serializers, base: undefined }, destination);
}
