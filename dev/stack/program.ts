import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { setTimeout as sleep } from 'node:timers/promises';
import { ROOT } from './paths.ts';

const POLL_MS = 50;
const START_TIMEOUT_MS = 300_000;
const STOP_TIMEOUT_MS = 10_000;
const KEPT_LINES = 20_000;
const LINES_IN_ERRORS = 30;

/**
 * Becomes the program, leaving behind a watcher on its input pipe. The pipe closes when the parent
 * dies, even by SIGKILL, and the watcher then signals the program's process group.
 */
const TETHER = `
  signal=$1; shift
  exec 3<&0 </dev/null
  (read -r _ <&3; kill -s "$signal" 0) >/dev/null 2>&1 &
  exec "$@" 3<&- 2>&1
`;

export type Environment = Record<string, string | undefined>;

export interface ProgramOptions {
  /** Added to this process's own environment. */
  env?: Environment;
  cwd?: string;
  onLine?: (line: string) => void;
  /** The signal that asks it to finish. */
  stopSignal?: 'TERM' | 'INT';
}

/** A child process that never outlives this one. */
export interface Program {
  pid: number;
  /** Its exit code, or null after a signal. */
  exited: Promise<number | null>;
  logs(): string;
  /** An error that says how it ended and quotes its last lines. */
  failure(): Error;
  /** Waits for `isReady`, and fails if the program ends first. */
  until(isReady: () => Promise<boolean> | boolean): Promise<void>;
  stop(): Promise<void>;
  kill(): Promise<void>;
}

const live = new Set<Program>();

export function startProgram(
  name: string,
  command: string[],
  { env, cwd = ROOT, onLine, stopSignal = 'TERM' }: ProgramOptions = {},
): Program {
  // In a group of its own, it does not hear Ctrl-C: the parent decides the order of stopping.
  const child = spawn('/bin/sh', ['-c', TETHER, name, stopSignal, ...command], {
    cwd,
    env: { ...process.env, ...env },
    detached: true,
    stdio: ['pipe', 'pipe', 'ignore'],
  });
  const lines: string[] = [];
  createInterface(child.stdout).on('line', line => {
    if (lines.push(line) > 2 * KEPT_LINES) {
      lines.splice(0, KEPT_LINES);
    }
    onLine?.(line);
  });
  const exited = once(child, 'close').then(() => {
    live.delete(program);
    return child.exitCode;
  });

  function failure(): Error {
    const how = live.has(program)
      ? 'did not start'
      : `ended (${child.signalCode ?? child.exitCode})`;
    return new Error([`${name} ${how}.`, ...lines.slice(-LINES_IN_ERRORS)].join('\n'));
  }

  async function end(signal: NodeJS.Signals): Promise<void> {
    child.kill(signal);
    const patience = setTimeout(() => child.kill('SIGKILL'), STOP_TIMEOUT_MS);
    await exited;
    clearTimeout(patience);
  }

  async function until(isReady: () => Promise<boolean> | boolean): Promise<void> {
    const deadline = performance.now() + START_TIMEOUT_MS;
    while (!(await isReady())) {
      if (!live.has(program) || performance.now() > deadline) {
        const error = failure();
        await end('SIGKILL');
        throw error;
      }
      await sleep(POLL_MS);
    }
  }

  const program: Program = {
    pid: child.pid!,
    exited,
    logs: () => lines.join('\n'),
    failure,
    until,
    stop: () => end(`SIG${stopSignal}`),
    kill: () => end('SIGKILL'),
  };
  live.add(program);
  return program;
}

/** Stops the newest first, so that nothing loses what it depends on. */
export async function stopAllPrograms(): Promise<void> {
  while (live.size > 0) {
    await [...live].at(-1)!.stop();
  }
}

/** The command that runs one of the repository's TypeScript files. */
export function typescript(file: string, ...args: string[]): string[] {
  return [process.execPath, '--import', '@oxc-node/core/register', file, ...args];
}
