import { resolve } from 'node:path';
import { expo, finished } from './lib/run';
await finished(
  expo(['export', '-p', 'web', '--output-dir', resolve(process.argv[2] ?? 'dist/web')]),
);
