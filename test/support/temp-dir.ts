import { mkdtempSync, rmSync } from 'node:fs';
import os from 'node:os';
import path from 'node:path';

/** A new folder that goes on `remove()`, or else when the process exits. */
export function tempDir(name: string, parent = os.tmpdir()) {
  const dir = mkdtempSync(path.join(parent, `sulear-${name}-`));
  const remove = () => {
    process.off('exit', remove);
    rmSync(dir, { recursive: true, force: true, maxRetries: 3 });
  };
  process.on('exit', remove);
  return { path: dir, remove };
}
