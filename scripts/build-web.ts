// Builds the web app into a folder of your choice, for a server started with WEB_DIR.
import { existsSync, readdirSync } from 'node:fs';
import { resolve } from 'node:path';
import { buildWeb } from './build/web';

const [folder] = process.argv.slice(2);
if (!folder) throw new Error('Name the folder: npm run build:web FOLDER');

// The build replaces the whole folder.
const entries = existsSync(folder) ? readdirSync(folder) : [];
if (entries.length > 0 && !entries.includes('_expo')) {
  throw new Error(`${folder} holds other files. Name a new folder or an earlier build's.`);
}
await buildWeb(resolve(folder));
