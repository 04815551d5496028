import type { Database } from 'better-sqlite3';
import type { Log } from '../log';

const SMALL_BYTES = 16 * 1024 * 1024;
const SOON_MS = 250;
const RETRY_MS = 1000;
const QUIET_MS = 5 * 60_000;
const OVERDUE_MS = 20 * 3_600_000;

/**
 * Gets erased text out of SQLite's files. `secure_delete` zeroes the rows, but copies stay in the
 * write-ahead log and in the slack of pages that once split, which only a VACUUM rewrites. That
 * stalls a large database, so there it waits for a quiet moment.
 */
export class Scrubber {
  private timer?: NodeJS.Timeout;
  private owedSince?: number;
  private lastWriteAt = Date.now();
  private logHoldsText = false;
  private closed = false;

  constructor(
    private readonly database: Database,
    private readonly exclusively: (work: () => void) => Promise<void>,
    private readonly log: Log,
  ) {
    if (database.pragma('user_version', { simple: true }) === 1) this.owe();
  }

  request(): void {
    // Committed with the erasure, so that a restart can't forget the debt.
    this.database.pragma('user_version = 1');
    this.owe();
  }

  noteWrite(): void {
    this.lastWriteAt = Date.now();
  }

  async close(): Promise<void> {
    this.closed = true;
    await this.run();
  }

  private owe(): void {
    this.owedSince ??= Date.now();
    if (!this.logHoldsText) this.runIn(SOON_MS);
    this.logHoldsText = true;
  }

  private runIn(ms: number): void {
    clearTimeout(this.timer);
    if (!this.closed) this.timer = setTimeout(() => this.run(), ms).unref();
  }

  private async run(): Promise<void> {
    clearTimeout(this.timer);
    try {
      await this.exclusively(() => this.scrub());
    } catch (err) {
      this.log.error({ err }, 'Could not compact the database after an erasure; will try again');
      this.runIn(QUIET_MS);
    }
  }

  private scrub(): void {
    if (this.owedSince !== undefined && this.mayCompact(this.owedSince)) {
      this.database.exec('vacuum');
      this.database.pragma('user_version = 0');
      this.owedSince = undefined;
      this.logHoldsText = true;
    }
    // The log is busy while a backup reads from it.
    this.logHoldsText &&= this.database.pragma('wal_checkpoint(truncate)', { simple: true }) === 1;
    if (this.logHoldsText) this.runIn(RETRY_MS);
    else if (this.owedSince !== undefined) this.runIn(QUIET_MS);
  }

  private mayCompact(owedSince: number): boolean {
    const read = (name: string): number => Number(this.database.pragma(name, { simple: true }));
    return (
      read('page_count') * read('page_size') < SMALL_BYTES ||
      Date.now() - this.lastWriteAt >= QUIET_MS ||
      Date.now() - owedSince >= OVERDUE_MS
    );
  }
}
