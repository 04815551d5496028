import { join } from 'node:path';

export const ROOT = join(import.meta.dirname, '../..');
export const APP = join(ROOT, 'app');
export const DIST = join(ROOT, 'dist');
export const CACHE = join(ROOT, '.cache');
