import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { buildMapData } from '@sulear/backend/map-build/build-map-data.ts';
import { startApi } from '../../../test/support/api.ts';
import { startLink } from '../../../test/support/link.ts';
import { tempDir } from '../../../test/support/temp-dir.ts';
import { toyExtract, toyPoint } from '../../../test/support/toy-extract.ts';
import { config } from '../platform/config';

/** The ends of the newer map's one road, which is 70 km long. */
export const ESTANCIAS = [toyPoint(0, 0), toyPoint(30, 40)].map(point => ({
  ...point,
  name: 'Estancia',
  countryCode: 'AR',
}));

/** One server before and after its map is replaced. The phone's link leads to the first. */
export async function startTwoMaps() {
  const dir = tempDir('newer-map');
  const extract = path.join(dir.path, 'pampa.osm.pbf');
  const dataDir = path.join(dir.path, 'map');
  writeFileSync(extract, toyExtract([[{ highway: 'primary' }, [0, 0], [30, 0], [30, 40]]]));
  const env = { PUBLIC_URL: config.apiUrl };
  const [sample] = await Promise.all([
    startApi({ env }),
    buildMapData({ extract, dataDir, roads: 'osm', tiles: true }),
  ]);
  const newer = await startApi({
    env: { ...env, MAP_DATA_DIR: dataDir },
    databaseUrl: sample.databaseUrl,
  });
  const link = await startLink(Number(new URL(config.apiUrl).port), sample.url);

  async function stop() {
    link.close();
    await newer.stop();
    await sample.stop();
  }
  return { sample, newer, link, stop };
}
