import { EventEmitter } from 'node:events';
import type { RealtimeSocket } from '@/api/socket';

/** An in-process emitter with Socket.IO's event names, in place of a socket. */
export class RealtimeStandIn {
  /** Emit here what the client should hear: `connect`, `message:new`, `room:deleted` and so on. */
  readonly toClient = new EventEmitter();
  /** Hears what the client emits, and `disconnect` when it hangs up. */
  readonly fromClient = new EventEmitter();

  readonly socket = {
    on: (name: string, listener: () => void) => this.toClient.on(name, listener),
    emit: (name: string, ...args: unknown[]) => this.fromClient.emit(name, ...args),
    disconnect: () => {
      this.toClient.removeAllListeners();
      this.fromClient.emit('disconnect');
    },
  } as unknown as RealtimeSocket;
}
