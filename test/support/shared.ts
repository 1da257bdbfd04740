import { existsSync } from 'node:fs';
import path from 'node:path';
import { SHARED_DIR } from '../../dev/stack/paths.ts';

export { hasGeo } from '../../dev/stack/map-data.ts';

/** A path into ../shared, the optional folder of real map data and reference files. */
export const sharedPath = (...segments: string[]) => path.join(SHARED_DIR, ...segments);

/** For `describe.skipIf(!hasShared)`. The run ends with a line that names what was skipped. */
export const hasShared = ['geo', 'reference', 'route-files'].every(folder =>
  existsSync(sharedPath(folder)),
);
