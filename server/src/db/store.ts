import type { Db } from './schema';

export type Work<Result> = (db: Db) => Promise<Result>;

/** Larger jobs go in steps of this size, since on SQLite a write holds up every other request. */
export const ROWS_PER_WRITE = 500;

/**
 * The only way to the database. Calls don't nest, and work waits on nothing slower than `db`:
 * on SQLite it has the one connection to itself.
 */
export interface Store {
  /** For a single query. */
  read<Result>(work: Work<Result>): Promise<Result>;
  /** For several queries that must see the same moment. */
  snapshot<Result>(work: Work<Result>): Promise<Result>;
  /** Resolves once the work is on disk. If it throws, none of it is. */
  write<Result>(work: Work<Result>): Promise<Result>;
  /** Call inside a write that erases text, to get that text out of the files too. */
  scrub(): void;
  close(): Promise<void>;
}

/** SQLite's result codes, PostgreSQL's SQLSTATE classes and Node's network errors. */
const OUTAGE_CODE =
  /^(SQLITE_(FULL|IOERR|BUSY|READONLY|CANTOPEN|NOMEM)|(08|40|53|57|58)\w{3}$|25006|25P03|E(CONN|PIPE|TIMEDOUT|HOST|NET|NOTFOUND|NOENT|AI_))/;

/** `pg` gives these no code. */
const OUTAGE_MESSAGE = /^Connection terminated|when trying to connect$|is not queryable$/;

/** True when the database is away, busy or out of space, rather than the query being wrong. */
export function isOutage(error: unknown): boolean {
  if (!(error instanceof Error)) return false;
  const { code } = error as NodeJS.ErrnoException;
  return code ? OUTAGE_CODE.test(code) : OUTAGE_MESSAGE.test(error.message);
}
