import type { Server } from 'node:http';
import type { Socket } from 'node:net';

const GRACE_MS = 5000;

/** Gives a way to close the server that lets answers finish, and that no client can hold up. */
export function drainerOf(http: Server): (close: () => Promise<void>) => Promise<void> {
  // Node's own list leaves out WebSockets.
  const connections = new Set<Socket>();
  http.on('connection', (connection) => {
    connections.add(connection);
    connection.on('close', () => connections.delete(connection));
  });
  return async (close) => {
    // A kept-alive connection is idle only once its answer is out, so look more than once.
    const idle = setInterval(() => http.closeIdleConnections(), 20);
    const deadline = setTimeout(() => connections.forEach((each) => each.destroy()), GRACE_MS);
    await close();
    clearInterval(idle);
    clearTimeout(deadline);
  };
}
