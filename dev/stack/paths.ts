import path from 'node:path';

export const ROOT = path.resolve(import.meta.dirname, '../..');

/** Programs, databases and map builds that `make` sets up. Git ignores the folder. */
export const LOCAL_DIR = path.join(ROOT, '.local');

/** Optional map data and reference files, kept beside the repository. */
export const SHARED_DIR = path.resolve(ROOT, '../shared');
