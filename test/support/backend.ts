import { randomUUID } from 'node:crypto';
import { existsSync, readFileSync, renameSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { prepareMapData, type MapSettings, type MapSource } from '../../dev/stack/map-data.ts';
import { typescript } from '../../dev/stack/program.ts';

export const BACKEND_PROGRAMS = {
  'dev-api': 'dev/api/main.ts',
  api: 'backend/src/main.ts',
  worker: 'backend/src/worker.ts',
  cli: 'backend/src/cli/main.ts',
};

/** Set by api-setup.ts, and so only under Vitest. */
const { TEST_API_DIR } = process.env;

/** The command for one of the backend's programs. Its bundle starts sooner than its source. */
export function backendCommand(name: keyof typeof BACKEND_PROGRAMS, ...args: string[]) {
  return TEST_API_DIR
    ? [process.execPath, path.join(TEST_API_DIR, `dist/${name}.mjs`), ...args]
    : typescript(BACKEND_PROGRAMS[name], ...args);
}

/** Even finding that a map is current takes seconds, so a run's tests share the first answer. */
export async function prepareMap(map: MapSource): Promise<MapSettings> {
  if (!TEST_API_DIR || typeof map !== 'string') {
    return prepareMapData(map, TEST_API_DIR ? undefined : console.error);
  }
  const file = path.join(TEST_API_DIR, `${map}-map.json`);
  if (!existsSync(file)) {
    const unfinished = `${file}.${randomUUID()}`;
    writeFileSync(unfinished, JSON.stringify(await prepareMapData(map)));
    renameSync(unfinished, file);
  }
  return JSON.parse(readFileSync(file, 'utf8'));
}
