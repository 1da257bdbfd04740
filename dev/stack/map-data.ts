import { existsSync } from 'node:fs';
import path from 'node:path';
import { LOCAL_DIR, SHARED_DIR } from './paths.ts';
import { startProgram, typescript } from './program.ts';
import { step } from './progress.ts';

export const RESULT_MARK = 'result: ';

const GEO = {
  extract: path.join(SHARED_DIR, 'geo/south-america.osm.pbf'),
  tiles: path.join(SHARED_DIR, 'geo/south-america.mbtiles'),
  terrain: path.join(SHARED_DIR, 'geo/south-america-terrain.mbtiles'),
};

const NAMES = {
  sample: 'the sample roads',
  geo: 'the map of South America (a few minutes, the first time)',
};

export const hasGeo = Object.values(GEO).every(file => existsSync(file));

/** With no extract, the roads are the sample's. */
interface MapFiles {
  extract?: string;
  tiles?: string;
  terrain?: string;
}

export type MapSource = 'sample' | 'geo' | MapFiles;

export interface MapBuild extends MapFiles {
  dataDir: string;
}

export interface MapSettings {
  MAP_DATA_DIR: string;
  MAP_TILES?: string;
  MAP_TERRAIN?: string;
}

/**
 * The API's map settings for a source, building its data if need be. The build is a program of its
 * own, so that its tools end with this process and its memory is given back.
 */
export async function prepareMapData(
  source: MapSource,
  onProgress?: (step: string) => void,
): Promise<MapSettings> {
  let settings: MapSettings | undefined;
  const command = typescript('dev/stack/build-map.ts', JSON.stringify(describeBuild(source)));
  const build = startProgram('The map build', command, {
    onLine(line) {
      if (line.startsWith(RESULT_MARK)) {
        settings = JSON.parse(line.slice(RESULT_MARK.length));
      } else {
        onProgress?.(line);
      }
    },
  });
  await build.exited;
  if (!settings) {
    // Whoever follows the progress has already read the cause.
    throw onProgress ? new Error('The map could not be prepared.') : build.failure();
  }
  return settings;
}

export function prepareMapDataAloud(source: MapSource): Promise<MapSettings> {
  const name = typeof source === 'string' ? NAMES[source] : `the map of ${source.extract}`;
  return step(`Preparing ${name}`, say => prepareMapData(source, say));
}

/** A folder holds one extract's build, so each kind of source has its own. */
function describeBuild(source: MapSource): MapBuild {
  const folder = (name: string): string => path.join(LOCAL_DIR, 'maps', name);
  if (source === 'geo') {
    return { ...GEO, dataDir: folder('osm') };
  }
  const files = source === 'sample' ? {} : source;
  return { ...files, dataDir: folder(files.extract ? 'own' : 'sample') };
}
