import { execFileSync } from 'node:child_process';

/** The process that does the heavy work of an API. */
export function workerPid(apiPid: number) {
  return Number(
    execFileSync('pgrep', ['-P', String(apiPid), '-f', 'worker'], { encoding: 'utf8' }),
  );
}
