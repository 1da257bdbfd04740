import { mkdtemp, rename, rm } from 'node:fs/promises';
import path from 'node:path';
import config from '../../../map-assets/tilemaker/config.json' with { type: 'json' };
import { packagePath } from '../../settings/package-path.ts';
import { CREDITS } from '../../map/attribution.ts';
import { writeMbtiles } from '../../map/mbtiles.ts';
import { readBounds } from './extract-bounds.ts';
import { seaTiles } from './sea.ts';
import { tilemaker } from './tilemaker.ts';

/** Makes an extract's map: first the sea, then tilemaker adds the rest to the same tiles. */
export async function buildTiles(extract: string, outFile: string): Promise<void> {
  // A missing program is best heard before the slow work.
  await tilemaker('--help');
  const bounds = await readBounds(extract);
  const workDir = await mkdtemp(`${outFile}.building-`);
  const draft = path.join(workDir, 'draft.mbtiles');
  try {
    const metadata = { attribution: CREDITS, bounds: bounds.join() };
    writeMbtiles(draft, metadata, seaTiles(bounds, config.settings.maxzoom));
    await tilemaker(
      `--input=${extract}`,
      `--output=${draft}`,
      '--merge',
      `--bbox=${bounds.join()}`,
      `--config=${packagePath('map-assets', 'tilemaker', 'config.json')}`,
      `--process=${packagePath('map-assets', 'tilemaker', 'process.lua')}`,
      `--store=${path.join(workDir, 'store')}`,
    );
    await rename(draft, outFile);
  } finally {
    await rm(workDir, { recursive: true, force: true });
  }
}
