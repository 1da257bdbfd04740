import { gzipSync } from 'node:zlib';
import { fromGeojsonVt } from '@maplibre/vt-pbf';
import type { StoredTile } from '@sulear/backend/map/mbtiles.ts';
import { areaOf, toPaths, toRings, untangle } from '@sulear/backend/map-build/tiles/polygons.ts';
import { distinctTiles, eachTile, type TileBox } from '@sulear/core/geo';
import GeoJSONVT, { type LegacyFeature } from 'geojson-vt';
import type { Layers } from './layer.ts';
import { SOUTH_AMERICA, WORLD } from './natural-earth.ts';

export const MAX_ZOOM = 9;
const COVERAGE: TileBox[] = [
  { bbox: WORLD, minZoom: 0, maxZoom: 5 },
  { bbox: SOUTH_AMERICA, minZoom: 0, maxZoom: MAX_ZOOM },
];
/** Twice the usual, so that bends stay round when the map is zoomed past its last tiles. */
const EXTENT = 8192;
const BUFFER = 128;
const TILE_AREA = (EXTENT + 2 * BUFFER) ** 2;
const POLYGON = 3;

function fillsTile(feature: LegacyFeature): boolean {
  return feature.type === POLYGON && areaOf(toPaths(feature.geometry)) === TILE_AREA;
}

/** Nothing is left of a polygon without area: inland, the sea is all hole. */
function tidy(feature: LegacyFeature): LegacyFeature[] {
  if (feature.type !== POLYGON || fillsTile(feature)) {
    return [feature];
  }
  const paths = toPaths(feature.geometry);
  return areaOf(paths) > 0 ? [{ ...feature, geometry: toRings(untangle(paths)) }] : [];
}

/** Every tile that has something to draw, gzipped. */
export function* tilePyramid(layers: Layers): Generator<StoredTile> {
  const options = { maxZoom: MAX_ZOOM, extent: EXTENT, buffer: BUFFER, tolerance: 4 };
  const indexes = Object.entries(layers).map(([name, features]) => ({
    name,
    index: new GeoJSONVT({ type: 'FeatureCollection', features }, options),
  }));
  // Most tiles are open sea, which is encoded once.
  let openSea: Buffer | undefined;

  for (const { z, x, y } of eachTile(distinctTiles(COVERAGE))) {
    const drawn = indexes.flatMap(({ name, index }) => {
      const features = index
        .getTile(z, x, y)
        ?.features.filter(({ tags }) => Number(tags?.minzoom) <= z)
        .flatMap(tidy);
      return features?.length ? [[name, { features }] as const] : [];
    });
    const encode = (): Buffer =>
      gzipSync(fromGeojsonVt(Object.fromEntries(drawn), { version: 2, extent: EXTENT }));
    if (drawn.length > 0) {
      const isOpenSea = drawn.every(([, { features }]) => features.every(fillsTile));
      yield { z, x, y, body: isOpenSea ? (openSea ??= encode()) : encode() };
    }
  }
}
