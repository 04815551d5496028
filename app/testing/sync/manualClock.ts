import type { Clock } from '@/sync/clock';

/** Time that passes only when a test says so. */
export class ManualClock implements Clock {
  private readonly timers = new Set<{ at: number; run: () => void }>();

  constructor(private time = Date.now()) {}

  now() {
    return this.time;
  }

  after(delayMs: number, run: () => void) {
    const timer = { at: this.time + delayMs, run };
    this.timers.add(timer);
    return () => void this.timers.delete(timer);
  }

  /** Runs the timers that fall due, in order, and lets the work that each starts `settle`. */
  async advance(byMs: number, settle: () => Promise<void>) {
    const end = this.time + byMs;
    for (;;) {
      await settle();
      const [next] = [...this.timers].sort((one, other) => one.at - other.at);
      if (!next || next.at > end) break;
      this.timers.delete(next);
      this.time = next.at;
      next.run();
    }
    this.time = end;
  }
}
