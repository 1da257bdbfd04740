import { toLonLat, type Line } from '@sulear/core/geo';
import type { Point } from '@sulear/core/records';
import type { Feature, Point as PointGeometry } from 'geojson';
import type { Overlay, OverlayLayer } from '../../platform/map/types';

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
