import { spawnSync } from 'node:child_process';
import path from 'node:path';
import { ROOT } from './paths.ts';

/** Its message says what to install. */
export class SetupError extends Error {}

/** Asks dev/setup.sh, which alone knows where programs are, to find or get one. */
export function setUp(need: 'postgres-dir' | 'chromium-path' | 'map-tools'): string {
  const { status, stdout, stderr } = spawnSync('/bin/sh', [path.join(ROOT, 'dev/setup.sh'), need], {
    encoding: 'utf8',
  });
  if (status !== 0) {
    throw new SetupError(stderr.trim());
  }
  return stdout.trim();
}
