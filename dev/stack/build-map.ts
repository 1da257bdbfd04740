import { existsSync } from 'node:fs';
import path from 'node:path';
import { waitForLock } from './lock.ts';
import { RESULT_MARK, type MapBuild, type MapFiles, type MapSettings } from './map-data.ts';
import { ROOT } from './paths.ts';

const BUILDER = path.join(ROOT, 'backend/src/map-data/build-map-data.ts');
const SAMPLE = path.join(ROOT, 'dev/sample-roads/index.ts');

const { dataDir, ...files }: MapBuild = JSON.parse(process.argv[2]!);

const lock = await waitForLock(`${dataDir}.lock`);
const source: MapFiles =
  files.extract || !existsSync(SAMPLE)
    ? files
    : await (await import(SAMPLE)).writeSampleMap(`${dataDir}-source`);
if (source.extract && existsSync(BUILDER)) {
  await (
    await import(BUILDER)
  ).buildMapData({
    extract: source.extract,
    dataDir,
    roads: files.extract ? 'osm' : 'sample',
    onProgress: console.log,
  });
}
lock.release();

const settings: MapSettings = { MAP_DATA_DIR: dataDir, MAP_TILES: files.tiles ?? source.tiles };
console.log(RESULT_MARK + JSON.stringify(settings));
