// Brings dist/ up to date. The builders are imported late to keep an unchanged start quick.
import { join } from 'node:path';
import { makeIfStale } from './build/stamp';
import { DIST } from './lib/paths';

const COMMON_SOURCES = ['core', 'scripts/build', 'package.json', 'package-lock.json'];
const command = join(DIST, 'cli.js');
const web = join(DIST, 'web');

await makeIfStale(command, ['server/src', ...COMMON_SOURCES], async () => {
  console.log('Building the server…');
  const { buildServer } = await import('./build/server');
  await buildServer(command);
});

await makeIfStale(web, ['app', ...COMMON_SOURCES], async () => {
  console.log('Building the web app…');
  const { buildWeb } = await import('./build/web');
  await buildWeb(web);
});
