import { readFile, rename, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, gzip } from 'node:zlib';
import { build } from 'esbuild';
import { HASHED_FILE, listFiles } from '../../server/src/http/web';
import { APP } from '../lib/paths';
import { expo, finished } from '../lib/run';
import { hashFiles } from './stamp';

const COMPRESSIBLE = /\.(html|js|css|json|svg|ttf|txt)$/;

async function buildServiceWorker(dir: string): Promise<void> {
  const files = (await listFiles(dir)).sort().map((file) => ({
    url: `/${file}`,
    revision: HASHED_FILE.test(file) ? null : hashFiles([join(dir, file)]),
  }));
  await build({
    entryPoints: [join(APP, 'worker/index.ts')],
    outfile: join(dir, 'service-worker.js'),
    bundle: true,
    minify: true,
    define: { APP_FILES: JSON.stringify(files) },
  });
}

async function compress(path: string): Promise<void> {
  const content = await readFile(path);
  await writeFile(`${path}.br`, await promisify(brotliCompress)(content));
  await writeFile(`${path}.gz`, await promisify(gzip)(content, { level: 9 }));
}

/** Replaces `target` with the web app, its service worker and compressed copies of both. */
export async function buildWeb(target: string): Promise<void> {
  const dir = `${target}.partial`;
  await finished(expo(['export', '--platform', 'web', '--output-dir', dir]));
  await rm(join(dir, 'metadata.json'));
  await buildServiceWorker(dir);
  const files = (await listFiles(dir)).filter((file) => COMPRESSIBLE.test(file));
  await Promise.all(files.map((file) => compress(join(dir, file))));
  await rm(target, { recursive: true, force: true });
  await rename(dir, target);
}
