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

export async function scratchPostgres(adminUrl: string): Promise<ScratchDatabase> {
  const administer = async (statement: string) => {
    const client = new pg.Client(adminUrl);
    await client.connect();
    await client.query(statement).finally(() => client.end());
  };
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  await administer(`create database ${name}`);
  const url = new URL(adminUrl);
  url.pathname = name;
  return {
    env: { DATABASE_URL: url.href },
    drop: () => administer(`drop database ${name} with (force)`),
  };
}
