import { join } from 'node:path';
import { build } from 'esbuild';
import manifest from '../../package.json';
import { ROOT } from '../lib/paths';

/** Bundles the command with core, which isn't published. Its dependencies stay packages. */
export async function buildServer(outfile: string): Promise<void> {
  await build({
    entryPoints: [join(ROOT, 'server/src/cli.ts')],
    outfile,
    bundle: true,
    platform: 'node',
    format: 'esm',
    target: 'node20',
    external: Object.keys(manifest.dependencies),
  });
}
