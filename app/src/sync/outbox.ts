import type { Message } from '@meeting/core';
import { ApiError } from '@/api/errors';
import type { SyncContext } from './context';
import { withDiscards, withUnsent } from './reducers/unsent';
import { isPassing, retryDelayMs } from './retry';
import type { PendingMessage } from './state';
import { Timer } from './timer';

interface OutboxHooks {
  /** False for a message that another tab has already sent. */
  isDue(localId: string): boolean;
  onSent(message: Message): void;
  onFailed(error: ApiError): void;
}

/** The latest try at one room's queue. Rooms don't wait for each other. */
interface Lane {
  retry: Timer;
  isSending: boolean;
  /** The server asked for this wait, so reconnecting doesn't cut it short. */
  isLimited: boolean;
}

/** Sends each room's queued messages in order, until the server stores or refuses each. */
export class Outbox {
  private readonly lanes = new Map<string, Lane>();
  private isStarted = false;

  constructor(
    private readonly context: SyncContext,
    private readonly hooks: OutboxHooks,
  ) {}

  /** Call once the stored queue is loaded, so that nothing overtakes it. */
  start(): void {
    this.isStarted = true;
    this.sendNow();
  }

  queue(localId: string, roomId: string, body: string): void {
    // The time orders the queue after a restart, so it must rise even if the clock doesn't.
    const last = this.context.state.pending.at(-1);
    const time = Math.max(this.context.now(), last ? Date.parse(last.createdAt) + 1 : 0);
    const entry = { localId, roomId, body, createdAt: new Date(time).toISOString(), attempts: 0 };
    this.context.update((state) => withUnsent(state, entry));
    this.resume(roomId);
  }

  /** Goes on with a room's queue, unless it is busy or waiting to retry. */
  resume(roomId: string): void {
    const lane = this.lanes.get(roomId);
    if (!lane?.isSending && !lane?.retry.isSet) void this.sendNext(roomId);
  }

  /** Doesn't wait for a backoff, or for a request that may be stuck on the old connection. */
  sendNow(): void {
    for (const roomId of new Set(this.context.state.pending.map((entry) => entry.roomId))) {
      if (!this.lanes.get(roomId)?.isLimited) void this.sendNext(roomId);
    }
  }

  private async sendNext(roomId: string): Promise<void> {
    const { context, hooks } = this;
    if (!this.isStarted || context.closed) return;
    this.lanes.get(roomId)?.retry.clear();
    this.lanes.delete(roomId);
    const entry = context.state.pending.find(
      (queued) => queued.roomId === roomId && hooks.isDue(queued.localId),
    );
    if (!entry) return;

    const retry = new Timer(context, () => void this.sendNext(roomId));
    const lane: Lane = { retry, isSending: true, isLimited: false };
    this.lanes.set(roomId, lane);
    try {
      hooks.onSent(await context.api.postMessage(roomId, entry.localId, entry.body));
    } catch (error) {
      if (!(error instanceof ApiError)) throw error;
      if (this.lanes.get(roomId) === lane) this.fail(lane, entry, error);
    }
    lane.isSending = false;
    if (this.lanes.get(roomId) === lane) this.resume(roomId);
  }

  private fail(lane: Lane, { localId, attempts }: PendingMessage, error: ApiError): void {
    const { code } = error;
    const isThis = (entry: PendingMessage) => entry.localId === localId;
    if (code === 'offline' || code === 'unauthorized' || isPassing(error)) {
      lane.isLimited = code === 'rate_limited';
      lane.retry.set(retryDelayMs(error, attempts + 1));
      this.context.update((state) => ({
        ...state,
        pending: state.pending.map((entry) =>
          isThis(entry) ? { ...entry, attempts: attempts + 1 } : entry,
        ),
      }));
    } else {
      this.context.update((state) => withDiscards(state, isThis, code));
    }
    this.hooks.onFailed(error);
  }
}
