import type { StyleSpecification } from '@maplibre/maplibre-gl-style-spec';
import { withOsmCredit } from '../attribution.ts';
import type { Tileset } from '../tile.repository.ts';
import { FEATURE_LABELS } from './feature-labels.ts';
import { BORDER_LAYERS, GROUND_LAYERS, LAND_LAYERS, RELIEF_LAYER } from './ground-layers.ts';
import { PLACE_LABELS } from './place-labels.ts';
import { roadLayers } from './road-layers.ts';
import { SOURCE } from './tokens.ts';

/** Saved maps are stored by address, so one carries a build only where the phone asks for that. */
export function mapStyle(
  publicUrl: string,
  tileset: Tileset,
  relief: Tileset | null,
  build?: string,
): StyleSpecification {
  const query = build ? `?build=${build}` : '';
  return {
    version: 8,
    name: 'Sulear',
    glyphs: `${publicUrl}/map/glyphs/{fontstack}/{range}.pbf`,
    sprite: `${publicUrl}/map/sprites/sprite`,
    sources: {
      [SOURCE]: {
        type: 'vector',
        tiles: [`${publicUrl}/map/tiles/{z}/{x}/{y}.pbf${query}`],
        minzoom: tileset.minZoom,
        maxzoom: tileset.maxZoom,
        attribution: withOsmCredit(tileset.attribution),
      },
      ...(relief && {
        [RELIEF_LAYER.source]: {
          type: 'raster-dem',
          encoding: 'terrarium',
          tiles: [`${publicUrl}/map/terrain/{z}/{x}/{y}.png${query}`],
          tileSize: relief.tileSize,
          minzoom: relief.minZoom,
          maxzoom: relief.maxZoom,
          attribution: relief.attribution,
        },
      }),
    },
    layers: [
      ...LAND_LAYERS,
      ...(relief ? [RELIEF_LAYER] : []),
      ...GROUND_LAYERS,
      ...BORDER_LAYERS,
      ...roadLayers(Boolean(build)),
      ...FEATURE_LABELS,
      ...PLACE_LABELS,
    ].map(
      // The app adds its own layers to this style, and ids must not clash.
      layer => ({ ...layer, id: `base-${layer.id}` }),
    ),
  };
}
