import type { RealtimeSocket } from '@/api/socket';
import type { SyncContext } from './context';
import { patch } from './reducers/identity';
import { Timer } from './timer';

const FIRST_RETRY_MS = 250;
const LONGEST_RETRY_MS = 8000;

interface ConnectionHooks {
  openSocket(): RealtimeSocket;
  onConnected(): void;
  onLost(): void;
  onUnauthorized(): void;
}

/** Holds one socket open, with a new one after every kind of drop. */
export class Connection {
  /** Null unless connected. */
  socket: RealtimeSocket | null = null;
  private latest: RealtimeSocket | null = null;
  private failures = 0;
  private readonly retry: Timer;

  constructor(
    private readonly context: SyncContext,
    private readonly hooks: ConnectionHooks,
  ) {
    this.retry = new Timer(context, () => this.connect());
  }

  /** Tries now, in place of a wait or of an attempt that may be stuck. */
  connect(): void {
    if (this.socket || this.context.closed) return;
    this.hangUp();
    const socket = (this.latest = this.hooks.openSocket());
    socket.on('connect', () => {
      if (socket !== this.latest) return;
      this.socket = socket;
      this.failures = 0;
      this.context.update((state) => patch(state, { connection: 'online' }));
      this.hooks.onConnected();
    });
    socket.on('connect_error', ({ message }) => {
      if (socket !== this.latest) return;
      this.lose();
      if (message === 'unauthorized') this.hooks.onUnauthorized();
    });
    socket.on('disconnect', (reason) => {
      if (socket !== this.latest) return;
      // The server does this when I am removed from one room, which is no reason for the banner.
      if (reason === 'io server disconnect') this.retryLater();
      else this.lose();
    });
  }

  /** The link is dead, whether or not the socket has noticed. */
  lose(): void {
    this.retryLater();
    this.context.update((state) => patch(state, { connection: 'offline' }));
  }

  hangUp(): void {
    const { latest } = this;
    this.retry.clear();
    this.socket = this.latest = null;
    latest?.disconnect();
  }

  private retryLater(): void {
    this.hangUp();
    const delayMs = Math.min(LONGEST_RETRY_MS, FIRST_RETRY_MS * 2 ** this.failures++);
    // Spread out, so that a restarted server isn't met by every client at once.
    this.retry.set(delayMs * (0.5 + Math.random() / 2));
    this.hooks.onLost();
  }
}
