import type { ClientEvents, ServerEvents } from '@meeting/core';
import { io, type Socket } from 'socket.io-client';
import type { Access } from './http';

export type RealtimeSocket = Pick<Socket<ServerEvents, ClientEvents>, 'on' | 'emit' | 'disconnect'>;

/** One attempt to connect. The library's own retries skip some kinds of drop, so they are off. */
export function openSocket({ serverUrl, token }: Access): RealtimeSocket {
  return io(serverUrl, {
    auth: { token },
    transports: ['websocket'],
    forceNew: true,
    reconnection: false,
    timeout: 8000,
  });
}
