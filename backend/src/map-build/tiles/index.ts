import path from 'node:path';
import config from '../../../map-assets/tilemaker/config.json' with { type: 'json' };
import { CREDITS } from '../../map/attribution.ts';
import { writeMbtiles } from '../../map/mbtiles.ts';
import { packagePath } from '../../settings/package-path.ts';
import type { MapPart, PartJob } from '../part.ts';
import { readBounds } from './extract-bounds.ts';
import { seaTiles } from './sea.ts';
import { checkTilemaker, tilemaker } from './tilemaker.ts';

export const tilesPart: MapPart = {
  kind: 'tiles',
  suffix: '.mbtiles',
  label: 'map tiles',
  checkTools: checkTilemaker,
  build: buildTiles,
};

/** Makes an extract's map: first the sea, then tilemaker adds the rest to the same tiles. */
async function buildTiles({ extract, out, scratchDir, report }: PartJob): Promise<void> {
  report('drawing the sea');
  const bounds = await readBounds(extract);
  const sea = seaTiles(bounds, config.settings.maxzoom, share => report('drawing the sea', share));
  writeMbtiles(out, { attribution: CREDITS, bounds: bounds.join() }, sea);
  await tilemaker(
    [
      `--input=${extract}`,
      `--output=${out}`,
      '--merge',
      `--bbox=${bounds.join()}`,
      `--config=${packagePath('map-assets', 'tilemaker', 'config.json')}`,
      `--process=${packagePath('map-assets', 'tilemaker', 'process.lua')}`,
      // Keeps nodes and ways on disk. With it, tilemaker 3 also turns on its low-memory shards.
      `--store=${path.join(scratchDir, 'store')}`,
    ],
    report,
  );
}
