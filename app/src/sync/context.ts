import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Api } from '@/api/client';
import type { KeyValueStorage } from '@/platform/deviceTypes';
import type { Clock } from './clock';
import { INITIAL_STATE, type SyncState } from './state';

/** What the engine's parts share. Once closed, no timer fires and nothing is changed or stored. */
export class SyncContext {
  readonly store: StoreApi<SyncState> = createStore(() => INITIAL_STATE);
  readonly storage: KeyValueStorage;
  closed = false;
  private readonly timers = new Set<() => void>();

  constructor(
    readonly userId: string,
    readonly api: Api,
    storage: KeyValueStorage,
    private readonly clock: Clock,
  ) {
    this.storage = {
      getItem: (key) => storage.getItem(key),
      getAllKeys: () => storage.getAllKeys(),
      removeItem: (key) => storage.removeItem(key),
      setItem: (key, value) => (this.closed ? Promise.resolve() : storage.setItem(key, value)),
    };
  }

  get state(): SyncState {
    return this.store.getState();
  }

  update(change: (state: SyncState) => SyncState): void {
    if (!this.closed) this.store.setState(change, true);
  }

  now(): number {
    return this.clock.now();
  }

  /** Returns a function that cancels the timer. */
  after(delayMs: number, run: () => void): () => void {
    if (this.closed) return () => undefined;
    const cancel = this.clock.after(delayMs, () => {
      this.timers.delete(cancel);
      run();
    });
    this.timers.add(cancel);
    return () => {
      this.timers.delete(cancel);
      cancel();
    };
  }

  close(): void {
    this.closed = true;
    this.timers.forEach((cancel) => cancel());
  }
}
