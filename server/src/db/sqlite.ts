import { join } from 'node:path';
import Sqlite, { type Database, type Statement } from 'better-sqlite3';
import { Kysely } from 'kysely';
import type { Log } from '../log';
import { migrate } from './migrate';
import type { Db, Tables } from './schema';
import { Scrubber } from './scrubber';
import { EmbeddedDialect } from './sqlite-dialect';
import type { Store, Work } from './store';

export const databaseFile = (dataDir: string): string => join(dataDir, 'meetings.db');

/** At one message each, about the 1,000 pages at which SQLite would checkpoint by default. */
const COMMITS_PER_CHECKPOINT = 200;

export async function openSqlite(file: string, log: Log): Promise<Store> {
  const database = new Sqlite(file, { timeout: 1000 });
  try {
    const db = new Kysely<Tables>({ dialect: new EmbeddedDialect(database) });
    database.pragma('synchronous = FULL');
    database.pragma('foreign_keys = ON');
    database.pragma('secure_delete = ON');
    // Only reached when commits are large: see `checkpoint`.
    database.pragma('wal_autocheckpoint = 4000');
    // Kysely runs SQLite's migrations outside a transaction, where a crash would leave half of one.
    database.exec('begin immediate');
    await migrate(db);
    database.exec('commit');
    database.pragma('journal_mode = WAL');
    return new SqliteStore(database, db, log);
  } catch (error) {
    database.close();
    throw error;
  }
}

interface WaitingWrite {
  work: Work<unknown>;
  resolve(result: unknown): void;
  reject(error: unknown): void;
}

/** Commits the writes of one turn of the event loop together, so that they share one fsync. */
class SqliteStore implements Store {
  private readonly scrubber: Scrubber;
  private readonly statements: Record<'begin' | 'commit' | 'save' | 'undo' | 'release', Statement>;
  private waiting: WaitingWrite[] = [];
  private commits = 0;
  private lastTurn: Promise<unknown> = Promise.resolve();

  constructor(
    private readonly database: Database,
    private readonly db: Db,
    log: Log,
  ) {
    this.scrubber = new Scrubber(database, (work) => this.read(async () => work()), log);
    this.statements = {
      begin: database.prepare('begin immediate'),
      commit: database.prepare('commit'),
      save: database.prepare('savepoint work'),
      undo: database.prepare('rollback to work'),
      release: database.prepare('release work'),
    };
  }

  /** Takes its turn on the connection, so it never sees a write that isn't committed. */
  read<Result>(work: Work<Result>): Promise<Result> {
    const turn = this.lastTurn.then(() => work(this.db));
    this.lastTurn = turn.catch(() => {});
    return turn;
  }

  snapshot<Result>(work: Work<Result>): Promise<Result> {
    return this.read(work);
  }

  write<Result>(work: Work<Result>): Promise<Result> {
    return new Promise((resolve, reject) => {
      if (this.waiting.push({ work, resolve, reject }) === 1) setImmediate(() => this.flush());
    });
  }

  scrub(): void {
    this.scrubber.request();
  }

  async close(): Promise<void> {
    await this.flush();
    await this.scrubber.close();
    await this.read(async () => this.database.close());
  }

  private async flush(): Promise<void> {
    const batch = this.waiting;
    if (batch.length === 0) return;
    this.waiting = [];
    this.scrubber.noteWrite();
    try {
      const answers = await this.read(() => this.commitTogether(batch));
      for (const answer of answers) answer();
    } catch (error) {
      for (const { reject } of batch) reject(error);
    }
    if (++this.commits % COMMITS_PER_CHECKPOINT === 0) setImmediate(() => this.checkpoint());
  }

  /** SQLite would do this inside a commit, and hold up its answers. Here they have already left. */
  private checkpoint(): void {
    // After a failure, as on a full disk, the log stays whole until the next one.
    this.read(async () => this.database.pragma('wal_checkpoint(passive)')).catch(() => {});
  }

  /** Each write can fail alone. Even a refusal waits for the commit, as it may rest on the batch. */
  private async commitTogether(batch: WaitingWrite[]): Promise<(() => void)[]> {
    const { begin, commit, save, undo, release } = this.statements;
    const answers = [];
    begin.run();
    try {
      for (const { work, resolve, reject } of batch) {
        save.run();
        try {
          const result = await work(this.db);
          answers.push(() => resolve(result));
        } catch (error) {
          // On a full disk SQLite rolls the whole transaction back by itself.
          if (!this.database.inTransaction) throw error;
          undo.run();
          answers.push(() => reject(error));
        }
        release.run();
      }
      commit.run();
      return answers;
    } finally {
      if (this.database.inTransaction) this.database.exec('rollback');
    }
  }
}
