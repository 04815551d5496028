import { EventEmitter } from 'node:events';
import type { MyChange, RoomEvent } from '@meeting/core';
import type { RoomRow } from '../db/schema';
import type { Log } from '../log';
import type { Member } from '../participants/roster';
import { channel, type Io } from './io';
import type { RedisLink } from './redis';

export interface Commit {
  room: RoomRow;
  active: readonly Member[];
  events: RoomEvent[];
}

/** An event, and the people who were in the room when it happened. */
export interface Delivery {
  event: RoomEvent;
  userIds: string[];
}

/** Carries committed changes to sockets and waiting polls, on this server and the others. */
export class Hub {
  private readonly watchers = new EventEmitter().setMaxListeners(0);
  private readonly commitListeners: ((commit: Commit) => unknown)[] = [];

  constructor(
    private readonly io: Io,
    private readonly log: Log,
    private readonly redis?: RedisLink,
  ) {
    io.on('changed', (roomId) => this.watchers.emit(roomId));
    redis?.onRecovery(() => this.makeEveryoneCatchUp());
  }

  publish(room: RoomRow, active: readonly Member[], deliveries: Delivery[]): void {
    if (deliveries.length === 0) return;
    for (const { event, userIds } of deliveries) {
      // Socket.IO takes an empty list to mean everyone.
      if (userIds.length === 0) continue;
      this.io.to(userIds.map(channel.user)).emit(event.name, event.payload as never);
    }
    this.watchers.emit(room.id);
    if (this.redis) this.io.serverSideEmit('changed', room.id);
    const commit = { room, active, events: deliveries.map(({ event }) => event) };
    for (const listener of this.commitListeners) void this.notify(listener, commit);
  }

  /** Fires whenever the room may have changed, on any server. Returns the way to stop. */
  watchRoom(roomId: string, listener: () => void): () => void {
    this.watchers.on(roomId, listener);
    return () => void this.watchers.off(roomId, listener);
  }

  /** Fires once for each commit, on the server that made it. */
  onCommit(listener: (commit: Commit) => unknown): void {
    this.commitListeners.push(listener);
  }

  tellUser(userId: string, change: MyChange): void {
    this.io.to(channel.user(userId)).emit('me:changed', change);
  }

  disconnectUser(userId: string): void {
    this.disconnect(channel.user(userId));
  }

  disconnectSession(sessionId: string): void {
    this.disconnect(channel.session(sessionId));
  }

  /** The adapter reaches even this server's sockets by way of Redis, which may be away. */
  private disconnect(name: string): void {
    this.io.local.in(name).disconnectSockets(true);
    if (this.redis) this.io.in(name).disconnectSockets(true);
  }

  /** The change is stored, so a listener's failure must not become the request's. */
  private async notify(listener: (commit: Commit) => unknown, commit: Commit): Promise<void> {
    try {
      await listener(commit);
    } catch (err) {
      this.log.error({ err }, 'A listener failed after a commit');
    }
  }

  /** A client that reconnects has its token checked again, and fetches what it missed. */
  private makeEveryoneCatchUp(): void {
    for (const socket of this.io.sockets.sockets.values()) socket.conn.close();
    for (const roomId of this.watchers.eventNames()) this.watchers.emit(roomId);
  }
}
