import { existsSync, readFileSync } from 'node:fs';
import { rename, writeFile } from 'node:fs/promises';
import path from 'node:path';
import type { Health } from '@sulear/core/contract';

export type RoadSource = Health['roads'];

/** Names the parts of a data folder that belong together. Replacing it publishes a build. */
export interface Manifest {
  roads: RoadSource;
  parts: { graph: string; places: string; facts?: string; cells?: string; tiles?: string };
  /** The last replaced part of each kind, which a running API reads until it restarts. */
  retired: string[];
}

const MANIFEST = 'current.json';

export function readManifest(dataDir: string): Manifest | null {
  const file = path.join(dataDir, MANIFEST);
  return existsSync(file) ? JSON.parse(readFileSync(file, 'utf8')) : null;
}

export async function publishManifest(dataDir: string, manifest: Manifest): Promise<void> {
  const file = path.join(dataDir, MANIFEST);
  await writeFile(`${file}.next`, `${JSON.stringify(manifest, null, 2)}\n`, { flush: true });
  await rename(`${file}.next`, file);
}
