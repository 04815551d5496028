import type { SyncContext } from './context';

/** One timer that can be set again and again. */
export class Timer {
  private cancel: (() => void) | null = null;

  constructor(
    private readonly context: SyncContext,
    private readonly run: () => void,
  ) {}

  get isSet(): boolean {
    return this.cancel !== null;
  }

  set(delayMs: number): void {
    this.clear();
    this.cancel = this.context.after(delayMs, () => {
      this.cancel = null;
      this.run();
    });
  }

  /** Leaves an earlier setting as it is, so that a burst of calls runs once. */
  setOnce(delayMs: number): void {
    if (!this.isSet) this.set(delayMs);
  }

  clear(): void {
    this.cancel?.();
    this.cancel = null;
  }
}
