import { createHash } from 'node:crypto';
import { existsSync, mkdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { dirname } from 'node:path';
import { globSync } from 'tinyglobby';
import { ROOT } from '../lib/paths';

const NOT_SOURCES = ['**/*.test.*', '**/testing', '**/node_modules', 'app/{ios,android,dist}'];

export function hashFiles(paths: string[]): string {
  const hash = createHash('sha256');
  for (const path of paths) hash.update(path).update(readFileSync(path));
  return hash.digest('hex');
}

/** Runs `make` unless `output` was made, to the end, from these very sources. */
export async function makeIfStale(
  output: string,
  sources: string[],
  make: () => Promise<void>,
): Promise<void> {
  const stamp = `${output}.stamp`;
  const current = hashFiles(
    globSync(sources, { cwd: ROOT, ignore: NOT_SOURCES, absolute: true }).sort(),
  );
  if (existsSync(output) && existsSync(stamp) && readFileSync(stamp, 'utf8') === current) return;
  rmSync(stamp, { force: true });
  mkdirSync(dirname(output), { recursive: true });
  await make();
  writeFileSync(stamp, current);
}
