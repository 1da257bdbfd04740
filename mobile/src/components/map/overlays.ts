import { MAP_FONTS } from '@sulear/core/contract';
import { toLonLat, type Line } from '@sulear/core/geo';
import type { Point } from '@sulear/core/records';
import type { Feature, Point as PointGeometry } from 'geojson';
import type { Overlay, OverlayLayer } from '../../platform/map/types';
import { colors, type ColorName } from '../../theme';

export function pointFeature(
  point: Point,
  properties: object = {},
): Feature<PointGeometry, object> {
  return { type: 'Feature', properties, geometry: { type: 'Point', coordinates: toLonLat(point) } };
}

export function lineFeature(coordinates: Line, properties: object): Feature {
  return { type: 'Feature', properties, geometry: { type: 'LineString', coordinates } };
}

export function overlayOf(id: string, layers: OverlayLayer[], features: Feature[]): Overlay {
  return { id, layers, data: { type: 'FeatureCollection', features } };
}

type SymbolLayer = Extract<OverlayLayer, { type: 'symbol' }>;

/** Writes each point's `name` beside it. `layout` says on which sides, and how far off. */
export function nameLayer(id: string, ink: ColorName, layout: SymbolLayer['layout']): SymbolLayer {
  return {
    id,
    type: 'symbol',
    layout: {
      'text-field': ['get', 'name'],
      'text-font': [MAP_FONTS.bold],
      'text-size': 12,
      'text-max-width': 8,
      ...layout,
    },
    paint: { 'text-color': colors[ink], 'text-halo-color': colors.shell, 'text-halo-width': 2 },
  };
}
