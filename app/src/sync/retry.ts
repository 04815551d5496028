import { ApiError } from '@/api/errors';
import type { SyncContext } from './context';
import { quietly } from './quietly';
import { Timer } from './timer';

const PASSING: ApiError['code'][] = ['offline', 'unavailable', 'internal', 'rate_limited'];

/** Whether the same request may succeed later. */
export const isPassing = (error: unknown): error is ApiError =>
  error instanceof ApiError && PASSING.includes(error.code);

/** What the server asked for, or else 2, 4, 8 … 60 s. */
export const retryDelayMs = (error: ApiError, failures: number): number =>
  error.retryAfterMs ?? Math.min(60, 2 ** failures) * 1000;

/** For a read: asks again on reconnecting, since the first try may be stuck on the old connection. */
export function acrossReconnects<Answer>(
  { store }: SyncContext,
  ask: () => Promise<Answer>,
): Promise<Answer> {
  return new Promise((resolve, reject) => {
    const attempt = (): void => void ask().finally(unsubscribe).then(resolve, reject);
    const unsubscribe = store.subscribe(({ connection }, before) => {
      if (connection === 'online' && before.connection === 'offline') attempt();
    });
    attempt();
  });
}

/** A request that runs one at a time, however often it is asked for, and retries by itself. */
export class Errand {
  private running: Promise<void> | null = null;
  private queued: Promise<void> | null = null;
  private failures = 0;
  private readonly retry: Timer;

  constructor(
    private readonly context: SyncContext,
    private readonly work: () => Promise<void>,
  ) {
    this.retry = new Timer(context, () => void quietly(this.run()));
  }

  get isRunning(): boolean {
    return this.running !== null;
  }

  /** Settles with a run that began after this call, so its answer is never older than the call. */
  run(): Promise<void> {
    if (this.queued) return this.queued;
    if (!this.running) return this.begin();
    return (this.queued = quietly(this.running).then(() => {
      this.queued = null;
      return this.begin();
    }));
  }

  /** Like `run`, but it waits out a retry's delay, and nobody waits for it. */
  request(): void {
    if (!this.retry.isSet) void quietly(this.run());
  }

  /** Resolves when the runs asked for so far have ended. */
  settled(): Promise<void> {
    return quietly(this.queued ?? this.running ?? Promise.resolve());
  }

  private begin(): Promise<void> {
    if (this.context.closed) return Promise.resolve();
    this.retry.clear();
    return (this.running = this.work().then(
      () => {
        this.running = null;
        this.failures = 0;
      },
      (error: unknown) => {
        this.running = null;
        if (isPassing(error)) this.retry.set(retryDelayMs(error, ++this.failures));
        throw error;
      },
    ));
  }
}
