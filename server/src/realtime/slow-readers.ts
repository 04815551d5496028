import type { Connection } from './io';

/** More than one change can send at once. Packets are shared, so each costs a reader a pointer. */
const MOST_PACKETS_WAITING = 1000;

/**
 * Cuts off a client that has stopped reading, rather than keep its events in memory. It loses
 * nothing: on reconnecting it catches up from the database.
 */
export function dropWhenBacklogged({ conn }: Connection): void {
  let waiting = 0;
  conn.on('flush', () => (waiting = 0));
  conn.on('packetCreate', () => {
    // A polite close would wait for the very reader that isn't reading.
    if (++waiting === MOST_PACKETS_WAITING) setImmediate(() => conn.close(true));
  });
}
