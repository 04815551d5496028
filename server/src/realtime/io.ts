import type { ClientEvents, ServerEvents } from '@meeting/core';
import { Server, type Socket } from 'socket.io';
import type { Session } from '../auth/sessions';
import type { Seat } from './presence';
import type { RedisLink } from './redis';

/** What a client sends is unchecked until a handler has parsed it. */
type Incoming = Record<keyof ClientEvents, (...args: unknown[]) => void>;

interface BetweenServers {
  changed: (roomId: string) => void;
  present: (seat: Seat, ttlMs: number) => void;
}

interface SocketData {
  session: Session;
  /** Where it sits in the room that it has on screen. */
  seat?: Seat;
}

export type Io = Server<Incoming, ServerEvents, BetweenServers, SocketData>;
export type Connection = Socket<Incoming, ServerEvents, BetweenServers, SocketData>;

/**
 * Channels name people, never rooms. Whoever sends reads who is active and addresses just them,
 * so a removal holds however late the socket closes.
 */
export const channel = {
  user: (userId: string): string => userId,
  session: (sessionId: string): string => `session:${sessionId}`,
  seat: (participantId: string): string => `seat:${participantId}`,
};

export function createIo(redis?: RedisLink): Io {
  return new Server({
    adapter: redis?.adapter,
    serveClient: false,
    connectTimeout: 10_000,
    maxHttpBufferSize: 16 * 1024,
  });
}
