import type { Feature, Geometry } from 'geojson';

type Properties = Record<string, string | number | undefined>;

/** The features of each layer of the OpenMapTiles schema, by the layer's name. */
export type Layers = Record<string, Feature<Geometry, Properties>[]>;

/** A feature that the tiles hold from `minzoom` on, without its empty properties. */
export function shownFrom(
  minzoom: number,
  geometry: Geometry,
  properties: Properties,
): Feature<Geometry, Properties> {
  const given = Object.entries(properties).filter(([, value]) => value !== undefined);
  return { type: 'Feature', geometry, properties: { ...Object.fromEntries(given), minzoom } };
}
