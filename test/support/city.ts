// Made-up cities with the street density of real ones, which the thinned maps lack.
import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { buildMapData } from '@sulear/backend/map-build/build-map-data.ts';
import { scanExtract } from '@sulear/backend/map-build/scan-extract.ts';
import { straightLineKm } from '@sulear/core/geo';
import { encodeOsmPbf } from '../../dev/sample-roads/osm-pbf.ts';
import { LOCAL_DIR } from '../../dev/stack/paths.ts';
import { sharedPath } from './shared.ts';
import { tempDir } from './temp-dir.ts';

/** The south-west corner of a city and of a graph tile, in the pampa of San Luis. */
const CORNER = { lat: -33.75, lon: -65.25 };
const KM_PER_DEGREE = { lat: 111.2, lon: 92.7 };
const TILE_DEGREES = 0.25;
const BLOCKS_BETWEEN_AVENUES = 20;

/** A point so many km east and north of the city's corner. */
export const cityPoint = (east: number, north: number) => ({
  lat: CORNER.lat + north / KM_PER_DEGREE.lat,
  lon: CORNER.lon + east / KM_PER_DEGREE.lon,
});

/** Streets and avenues round square blocks. Ids count up from `firstId`, the corner's. */
function streetGrid(degrees: number, blockKm: number, firstId = 1) {
  const [columns, rows] = [KM_PER_DEGREE.lon, KM_PER_DEGREE.lat].map(km => [
    ...Array(Math.floor((degrees * km) / blockKm)).keys(),
  ]);
  const idOf = (column, row) => firstId + row * columns.length + column;
  const nodes = rows.flatMap(row =>
    columns.map(column => {
      const { lon, lat } = cityPoint((column + 0.5) * blockKm, (row + 0.5) * blockKm);
      return { id: idOf(column, row), position: [lon, lat] };
    }),
  );
  const street = (kind, number, nodeIds) => ({
    nodeIds,
    tags: {
      highway: number % BLOCKS_BETWEEN_AVENUES === 0 ? 'secondary' : 'residential',
      name: `${kind} ${number + 1}`,
    },
  });
  const ways = [
    ...rows.map(row =>
      street(
        'Calle',
        row,
        columns.map(column => idOf(column, row)),
      ),
    ),
    ...columns.map(column =>
      street(
        'Carrera',
        column,
        rows.map(row => idOf(column, row)),
      ),
    ),
  ].map((way, index) => ({ id: firstId + index, ...way }));
  return { nodes, ways };
}

/** The API's settings for an extract's map, which is built once and kept in `.local/maps/`. */
async function cachedMap(name: string, bytes: Buffer, onProgress?) {
  const dir = tempDir(name);
  const extract = path.join(dir.path, 'city.osm.pbf');
  const dataDir = path.join(LOCAL_DIR, 'maps', name);
  writeFileSync(extract, bytes);
  await buildMapData({ extract, dataDir, roads: 'osm', onProgress }).finally(dir.remove);
  return { MAP_DATA_DIR: dataDir };
}

/** One graph tile, 23 km by 28, filled with blocks of 60 m. */
export function crowdedTileMap() {
  const { nodes, ways } = streetGrid(TILE_DEGREES, 0.06);
  return cachedMap('crowded-tile', encodeOsmPbf(nodes, ways));
}

/** Blocks of 100 m over four graph tiles, 46 km by 56, joined to the roads of ../shared. */
export async function cityOnContinentMap(onProgress?) {
  const continent = sharedPath('geo/south-america.osm.pbf');
  const { highwayNodeId, freeId } = await findJunction(continent);
  const { nodes, ways } = streetGrid(2 * TILE_DEGREES, 0.1, freeId);
  const link = {
    id: freeId + ways.length,
    nodeIds: [highwayNodeId, freeId],
    tags: { highway: 'primary' },
  };
  // An extract is a chain of blocks, so the city's, less their header, can follow the continent's.
  const city = encodeOsmPbf(nodes, [...ways, link]).subarray(encodeOsmPbf([], []).length);
  return cachedMap('city', Buffer.concat([readFileSync(continent), city]), onProgress);
}

/** The node of a main road that is nearest to the city's corner, and an id above all in use. */
async function findJunction(extract: string) {
  const kmOfNearNodes = new Map();
  let nearest = { id: undefined, km: Infinity };
  let lastId = 0;
  await scanExtract(extract, ['highway'], element => {
    lastId = Math.max(lastId, element.id);
    if (element.type === 'node' && straightLineKm(element, CORNER) < 30) {
      kmOfNearNodes.set(element.id, straightLineKm(element, CORNER));
    } else if (element.type === 'way' && /^(motorway|trunk|primary)$/.test(element.tags?.highway)) {
      for (const id of element.refs) {
        nearest = kmOfNearNodes.get(id) < nearest.km ? { id, km: kmOfNearNodes.get(id) } : nearest;
      }
    }
  });
  return { highwayNodeId: nearest.id, freeId: lastId + 1 };
}
