import { writeMbtiles } from '@sulear/backend/map/mbtiles.ts';
import type { ChartPlace } from '../chart.ts';
import type { Road } from '../roads.ts';
import { chartLayers } from './chart-layers.ts';
import type { Layers } from './layer.ts';
import { naturalLayers, WORLD } from './natural-earth.ts';
import { MAX_ZOOM, tilePyramid } from './tile-pyramid.ts';

function metadataOf(layers: Layers): Record<string, string> {
  const vectorLayers = Object.entries(layers).map(([id, features]) => {
    const fields = features
      .flatMap(feature => Object.entries(feature.properties))
      .map(([field, value]) => [field, typeof value === 'number' ? 'Number' : 'String']);
    return { id, fields: Object.fromEntries(fields) };
  });
  return {
    name: 'Sulear sample roads',
    format: 'pbf',
    type: 'baselayer',
    minzoom: '0',
    maxzoom: String(MAX_ZOOM),
    bounds: WORLD.join(),
    center: '-62,-30,3',
    attribution: '© OpenStreetMap contributors, GeoNames, Natural Earth',
    json: JSON.stringify({ vector_layers: vectorLayers }),
  };
}

/** Writes an `.mbtiles` file in the OpenMapTiles schema. */
export function writeBaseMap(file: string, roads: Road[], places: ChartPlace[]): void {
  const layers = { ...naturalLayers(), ...chartLayers(roads, places) };
  writeMbtiles(file, metadataOf(layers), tilePyramid(layers));
}
