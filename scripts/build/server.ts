import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { build } from 'esbuild';
import manifest from '../../package.json';
import { ROOT } from '../lib/paths';

/**
 * Bundles the command with core, which isn't published, and with Kysely, whose hundreds of modules
 * take less memory as one. The other libraries stay packages, which an operator can update.
 */
export async function buildServer(outfile: string): Promise<void> {
  const licence = await readFile(join(ROOT, 'node_modules/kysely/LICENSE'), 'utf8');
  await build({
    entryPoints: [join(ROOT, 'server/src/cli.ts')],
    outfile,
    bundle: true,
    platform: 'node',
    format: 'esm',
    target: 'node20',
    external: Object.keys(manifest.dependencies),
    footer: { js: `/* This file includes Kysely.\n\n${licence}*/` },
  });
}
