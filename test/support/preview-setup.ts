import { buildPreview } from '../../dev/preview/build.ts';
import { tempDir } from './temp-dir.ts';

/** Builds the app once for all the journeys of a run. */
export default async function buildOnce() {
  const dir = tempDir('preview');
  // Vite sets it for the whole process, and the servers that tests start would inherit it.
  const { NODE_ENV = '' } = process.env;
  await buildPreview(dir.path);
  Object.assign(process.env, { NODE_ENV, PREVIEW_DIR: dir.path });
  return dir.remove;
}
