import { readFileSync, statSync } from 'node:fs';
import Sqlite from 'better-sqlite3';
import { sql } from 'kysely';
import { pino } from 'pino';
import { beforeEach, expect, onTestFinished, test, vi } from 'vitest';
import { scratchFolder } from '../../testing/databases';
import { databaseFile, openSqlite } from './sqlite';

const MINUTE = 60_000;
const HOUR = 60 * MINUTE;
const MB = 1024 * 1024;

beforeEach(() => {
  vi.useFakeTimers({ toFake: ['Date', 'setTimeout', 'clearTimeout'] });
  return () => vi.useRealTimers();
});

/** A database of over 16 MB, from which nearly everything has just been erased. */
async function afterLargeErasure() {
  const folder = scratchFolder();
  const file = databaseFile(folder.env.DATA_DIR);
  const open = () => openSqlite(file, pino({ level: 'silent' }));
  let store = await open();
  onTestFinished(() => store.close().then(folder.drop));
  const run = (statement: string) => store.write((db) => sql.raw(statement).execute(db));

  await run('create table notes (text)');
  await run(
    `insert into notes values ('KEPT'), (replace(hex(zeroblob(${4.25 * MB})), '00', 'GONE'))`,
  );
  await store.write(async (db) => {
    await sql`delete from notes where text != 'KEPT'`.execute(db);
    store.scrub();
  });
  return {
    holds: (word: string) =>
      [file, `${file}-wal`].some((path) => readFileSync(path).includes(word)),
    isCompact: () => statSync(file).size < MB,
    logBytes: () => statSync(`${file}-wal`).size,
    async stayBusy(ms: number) {
      for (let passed = 0; passed < ms; passed += 4 * MINUTE) {
        await run('select 1');
        await vi.advanceTimersByTimeAsync(4 * MINUTE);
      }
    },
    async restart() {
      await store.close();
      store = await open();
    },
  };
}

test('a large database is overwritten at once, and compacted once it is quiet', async () => {
  const database = await afterLargeErasure();
  expect(database.holds('GONE')).toBe(true);
  await vi.advanceTimersByTimeAsync(1000);
  expect(database.holds('GONE')).toBe(false);

  await database.stayBusy(HOUR);
  expect(database.isCompact()).toBe(false);
  await vi.advanceTimersByTimeAsync(10 * MINUTE);
  expect(database.isCompact()).toBe(true);
  expect(database.holds('KEPT')).toBe(true);
});

test('one that is never quiet is compacted within a day', async () => {
  const database = await afterLargeErasure();
  await database.stayBusy(24 * HOUR);
  expect(database.isCompact()).toBe(true);
});

test('a restart neither forgets the compaction nor puts it off', async () => {
  const database = await afterLargeErasure();
  await database.stayBusy(12 * HOUR);
  await database.restart();
  expect(database.isCompact()).toBe(false);
  await database.stayBusy(12 * HOUR);
  expect(database.isCompact()).toBe(true);
});

test('a compaction that fails leaves neither the text nor its own pages in the log', async () => {
  const database = await afterLargeErasure();
  const vacuum = vi.spyOn(Sqlite.prototype, 'exec').mockImplementation(function () {
    this.prepare(`insert into notes values (zeroblob(${MB / 8}))`).run();
    throw new Sqlite.SqliteError('database or disk is full', 'SQLITE_FULL');
  });
  onTestFinished(() => vacuum.mockRestore());
  vi.setSystemTime(Date.now() + 24 * HOUR);

  await vi.advanceTimersByTimeAsync(1000);
  expect(database.holds('GONE')).toBe(false);
  await vi.advanceTimersByTimeAsync(5 * MINUTE);
  expect(vacuum).toHaveBeenCalledTimes(2);
  expect(database.logBytes()).toBe(0);

  vacuum.mockRestore();
  await vi.advanceTimersByTimeAsync(5 * MINUTE);
  expect(database.isCompact()).toBe(true);
});
