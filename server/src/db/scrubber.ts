import type { Database } from 'better-sqlite3';
import type { Log } from '../log';

const SMALL_BYTES = 16 * 1024 * 1024;
const SOON_MS = 250;
const RETRY_MS = 1000;
const MINUTE_MS = 60_000;
const QUIET_MS = 5 * MINUTE_MS;
const OVERDUE_MS = 20 * 60 * MINUTE_MS;

/**
 * Gets erased text out of SQLite's files. `secure_delete` zeroes the rows, but copies stay in the
 * write-ahead log and in the slack of pages that once split, which only a VACUUM rewrites. That
 * stalls a large database, so there it waits for a quiet moment.
 */
export class Scrubber {
  private timer?: NodeJS.Timeout;
  private lastWriteAt = Date.now();
  private logHoldsText = false;
  private closed = false;

  constructor(
    private readonly database: Database,
    private readonly exclusively: (work: () => void) => Promise<void>,
    private readonly log: Log,
  ) {
    if (this.owedSince() !== undefined) this.scrubSoon();
  }

  request(): void {
    // Committed with the erasure, so that a restart can neither forget the debt nor renew it.
    if (this.owedSince() === undefined) {
      this.database.pragma(`user_version = ${Math.floor(Date.now() / MINUTE_MS)}`);
    }
    this.scrubSoon();
  }

  noteWrite(): void {
    this.lastWriteAt = Date.now();
  }

  async close(): Promise<void> {
    this.closed = true;
    await this.run();
  }

  /** The file's header has room for one 32-bit number, which holds the time in minutes. */
  private owedSince(): number | undefined {
    return this.readPragma('user_version') * MINUTE_MS || undefined;
  }

  private readPragma(name: string): number {
    return Number(this.database.pragma(name, { simple: true }));
  }

  private scrubSoon(): void {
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
    try {
      if (this.shouldCompact()) this.compact();
    } finally {
      // The log is busy while a backup reads from it.
      this.logHoldsText &&= this.readPragma('wal_checkpoint(truncate)') === 1;
    }
    if (this.logHoldsText) this.runIn(RETRY_MS);
    else if (this.owedSince() !== undefined) this.runIn(QUIET_MS);
  }

  /** It copies the database into the log, so one that runs out of space leaves the disk full. */
  private compact(): void {
    this.logHoldsText = true;
    this.database.exec('vacuum');
    this.database.pragma('user_version = 0');
  }

  private shouldCompact(): boolean {
    const owedSince = this.owedSince();
    if (owedSince === undefined) return false;
    return (
      this.readPragma('page_count') * this.readPragma('page_size') < SMALL_BYTES ||
      Date.now() - this.lastWriteAt >= QUIET_MS ||
      Date.now() - owedSince >= OVERDUE_MS
    );
  }
}
