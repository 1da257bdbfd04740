import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { parseEnv } from 'node:util';
import { lockFolder } from '@sulear/backend/map-build/folder-lock.ts';
import { LOCAL_DIR, ROOT } from './paths.ts';
import type { Environment } from './program.ts';

/** The user's settings: the environment, over the root .env. A blank one counts as unset. */
export const settings: Environment = Object.fromEntries(
  Object.entries({ ...readEnvFile(), ...process.env }).filter(([, value]) => value?.trim()),
);

/** Holds the database and logs of one copy of the stack. */
export const STATE_DIR = path.resolve(settings.STATE_DIR ?? path.join(LOCAL_DIR, 'state'));

const RECORD_FILE = path.join(STATE_DIR, 'launcher.json');

interface Launcher {
  pid: number;
  url: string;
}

function readEnvFile(): Environment {
  const file = path.resolve(ROOT, process.env.ENV_FILE ?? '.env');
  // TextDecoder drops the byte order mark that some editors write.
  return existsSync(file) ? parseEnv(new TextDecoder().decode(readFileSync(file))) : {};
}

/** Kept from the garbage collector, so that the lock goes only with the process and its ports. */
const heldLocks: unknown[] = [];

/**
 * Takes the state folder's lock. If a launcher holds it, `onRunning` is told which, and this waits
 * for it to end. The lock dies with its holder, so a record left by a crash is never believed.
 */
export async function lockState(onRunning: (launcher: Launcher) => void): Promise<void> {
  mkdirSync(STATE_DIR, { recursive: true });
  heldLocks.push(
    await lockFolder(STATE_DIR, () => onRunning(JSON.parse(readFileSync(RECORD_FILE, 'utf8')))),
  );
}

export function recordLauncher(launcher: Launcher): void {
  writeFileSync(RECORD_FILE, JSON.stringify(launcher));
}
