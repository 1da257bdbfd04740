import { execFileSync } from 'node:child_process';
import { copyFileSync, mkdirSync, symlinkSync } from 'node:fs';
import path from 'node:path';
import { ROOT } from '../../dev/stack/paths.ts';
import { tempDir } from './temp-dir.ts';

const BACKEND = path.join(ROOT, 'backend');
const TSDOWN = path.join(ROOT, 'node_modules/.bin/tsdown');
const CONFIG = path.join(import.meta.dirname, 'api.tsdown.config.ts');

/** Vitest's global set-up. It bundles the API once for all of a run's projects. */
export default function setup() {
  if (process.env.TEST_API_DIR) {
    return;
  }
  // A package laid out like the backend's, and inside it, so that it finds the same libraries.
  const parent = path.join(BACKEND, 'node_modules/.cache');
  mkdirSync(parent, { recursive: true });
  const dir = tempDir('api', parent);
  copyFileSync(path.join(BACKEND, 'package.json'), path.join(dir.path, 'package.json'));
  for (const name of ['map-assets', 'migrations']) {
    symlinkSync(path.join(BACKEND, name), path.join(dir.path, name));
  }
  const outDir = path.join(dir.path, 'dist');
  execFileSync(TSDOWN, ['--config', CONFIG, '--out-dir', outDir], { cwd: BACKEND });
  process.env.TEST_API_DIR = dir.path;
  process.env.NODE_COMPILE_CACHE ??= path.join(dir.path, 'compile-cache');
  return () => {
    delete process.env.TEST_API_DIR;
    dir.remove();
  };
}
