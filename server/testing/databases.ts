import { randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import pg from 'pg';

interface ScratchDatabase {
  env: Record<string, string>;
  drop(): Promise<void>;
}

export function scratchFolder(): ScratchDatabase {
  const DATA_DIR = mkdtempSync(join(tmpdir(), 'meetings-'));
  return { env: { DATA_DIR }, drop: async () => rmSync(DATA_DIR, { recursive: true }) };
}

/** Runs one statement on a connection of its own, and gives its rows. */
export async function queryPostgres(url: string, statement: string) {
  const client = new pg.Client(url);
  await client.connect();
  return (await client.query(statement).finally(() => client.end())).rows;
}

export async function scratchPostgres(adminUrl: string): Promise<ScratchDatabase> {
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  await queryPostgres(adminUrl, `create database ${name}`);
  const url = new URL(adminUrl);
  url.pathname = name;
  return {
    env: { DATABASE_URL: url.href },
    drop: async () => void (await queryPostgres(adminUrl, `drop database ${name} with (force)`)),
  };
}
