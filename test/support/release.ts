import { execFileSync } from 'node:child_process';
import {
  cpSync,
  existsSync,
  mkdirSync,
  mkdtempSync,
  readdirSync,
  renameSync,
  symlinkSync,
} from 'node:fs';
import path from 'node:path';
import { LOCAL_DIR, ROOT } from '../../dev/stack/paths.ts';

export const RELEASE = { version: '1.0.0', commit: '313765e' };

const WORKSPACES = ['core', 'backend', 'mobile', 'dev', 'test'];
const BORROWED = [
  ...WORKSPACES.map(name => `${name}/node_modules`),
  '.local/node',
  '.local/postgres',
];
// Copied, since the release writes there. It builds whichever parts have changed format since.
const COPIED = ['.local/maps/sample', '.local/maps/sample-source'];

/**
 * The folder of the release's source, unpacked from git history the first time. It runs on the
 * packages installed here, so a benchmark compares our code and not that of our libraries.
 * This workspace keeps `i18n-iso-countries` only for that.
 */
export function releaseDir() {
  const dir = path.join(LOCAL_DIR, `release-${RELEASE.version}`);
  if (!existsSync(dir)) {
    mkdirSync(LOCAL_DIR, { recursive: true });
    const unfinished = mkdtempSync(`${dir}-`);
    unpackInto(unfinished);
    renameSync(unfinished, dir);
  }
  return dir;
}

/** One of the release's own modules: `(await fromRelease('test/support/api.ts')).startApi()`. */
export function fromRelease(file: string) {
  return import(path.join(releaseDir(), file));
}

function unpackInto(dir: string) {
  const input = execFileSync('git', ['archive', RELEASE.commit], {
    cwd: ROOT,
    maxBuffer: Infinity,
  });
  execFileSync('tar', ['-xf', '-', '-C', dir], { input });
  mkdirSync(path.join(dir, '.local'));
  mkdirSync(path.join(dir, 'node_modules/@sulear'), { recursive: true });
  for (const name of WORKSPACES) {
    symlinkSync(`../../${name}`, path.join(dir, 'node_modules/@sulear', name));
  }
  const isHere = (folder: string) => existsSync(path.join(ROOT, folder));
  const packages = readdirSync(path.join(ROOT, 'node_modules'))
    .filter(name => name !== '@sulear' && !name.startsWith('.'))
    .map(name => `node_modules/${name}`);
  for (const folder of [...packages, ...BORROWED.filter(isHere)]) {
    symlinkSync(path.join(ROOT, folder), path.join(dir, folder));
  }
  for (const folder of COPIED.filter(isHere)) {
    cpSync(path.join(ROOT, folder), path.join(dir, folder), { recursive: true });
  }
}
