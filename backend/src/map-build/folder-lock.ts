import path from 'node:path';
import { DatabaseSync } from 'node:sqlite';
import { setTimeout as sleep } from 'node:timers/promises';

const SQLITE_BUSY = 5;
const RETRY_MILLIS = 200;

/**
 * Waits until this is the only build in the folder, and returns the release. Node has no file
 * locks of its own; SQLite's are the system's, so even a killed build leaves none behind.
 */
export async function lockFolder(dir: string, onWait: () => void): Promise<() => void> {
  const lock = new DatabaseSync(path.join(dir, 'build.lock'));
  if (!tryToTake(lock)) {
    onWait();
    while (!tryToTake(lock)) {
      await sleep(RETRY_MILLIS);
    }
  }
  return () => lock.close();
}

function tryToTake(lock: DatabaseSync): boolean {
  try {
    lock.exec('BEGIN EXCLUSIVE');
    return true;
  } catch (error) {
    if ((error as { errcode?: number }).errcode === SQLITE_BUSY) {
      return false;
    }
    throw error;
  }
}
