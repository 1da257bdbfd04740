import { DatabaseSync } from 'node:sqlite';
import { gunzipSync } from 'node:zlib';
import { VectorTile } from '@mapbox/vector-tile';
import { storedRow } from '@sulear/backend/map/mbtiles.ts';
import { mercatorOf } from '@sulear/core/geo';
import { PbfReader } from 'pbf';
import { MAX_ZOOM } from '../base-map/tile-pyramid.ts';

function tilePosition(position, zoom) {
  return mercatorOf(position).map(share => share * 2 ** zoom);
}

function decodeLayer(data, name) {
  const layer = data && new VectorTile(new PbfReader(gunzipSync(data))).layers[name];
  return Array.from({ length: layer?.length ?? 0 }, (_, index) => {
    const feature = layer.feature(index);
    return { ...feature.properties, extent: layer.extent, rings: feature.loadGeometry() };
  });
}

function encloses(rings, x, y) {
  let inside = false;
  for (const ring of rings) {
    ring.forEach((to, index) => {
      const from = ring.at(index - 1);
      const crossingX = from.x + ((to.x - from.x) * (y - from.y)) / (to.y - from.y);
      inside = inside !== (from.y > y !== to.y > y && x < crossingX);
    });
  }
  return inside;
}

/** Reads a base map as a map would draw it. */
export function readTiles(file) {
  const database = new DatabaseSync(file, { readOnly: true });
  const select = database.prepare(
    'SELECT tile_data FROM tiles WHERE zoom_level = ? AND tile_column = ? AND tile_row = ?',
  );
  const decoded = new Map();

  function featuresNear(position, layer, zoom = MAX_ZOOM) {
    const [x, y] = tilePosition(position, zoom).map(Math.floor);
    const key = `${layer}/${zoom}/${x}/${y}`;
    if (!decoded.has(key)) {
      decoded.set(key, decodeLayer(select.get(zoom, x, storedRow(zoom, y))?.tile_data, layer));
    }
    return decoded.get(key);
  }

  function groundAt(position) {
    const [x, y] = tilePosition(position, MAX_ZOOM);
    const water = featuresNear(position, 'water').find(({ rings, extent }) =>
      encloses(rings, (x % 1) * extent, (y % 1) * extent),
    );
    return water?.class ?? 'land';
  }

  return { featuresNear, groundAt, close: () => database.close() };
}
