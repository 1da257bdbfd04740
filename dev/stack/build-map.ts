// The program behind prepareMapData. The builder holds the folder's lock and skips what is current.
import { buildMapData } from '@sulear/backend/map-build/build-map-data.ts';
import { MapDataError } from '@sulear/backend/map-build/map-data-error.ts';
import { writeSampleMap } from '../sample-roads/index.ts';
import { RESULT_MARK, type MapBuild, type MapSettings } from './map-data.ts';
import { setUp, SetupError } from './setup.ts';

async function build({ dataDir, ...own }: MapBuild): Promise<MapSettings> {
  const source = own.extract
    ? { extract: own.extract, tiles: undefined, terrain: own.terrain }
    : await writeSampleMap(`${dataDir}-source`);
  const tiles = own.tiles ?? source.tiles;
  if (!tiles) {
    setUp('map-tools');
  }
  await buildMapData({
    extract: source.extract,
    dataDir,
    roads: own.extract ? 'osm' : 'sample',
    tiles: !tiles,
    terrain: source.terrain,
    onProgress: console.log,
  });
  return { MAP_DATA_DIR: dataDir, MAP_TILES: tiles, MAP_TERRAIN: source.terrain };
}

try {
  console.log(RESULT_MARK + JSON.stringify(await build(JSON.parse(process.argv[2]!))));
} catch (error) {
  console.error(
    error instanceof MapDataError || error instanceof SetupError ? error.message : error,
  );
  process.exitCode = 1;
}
