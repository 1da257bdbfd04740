import polyline from '@mapbox/polyline';
import type { Line } from './distance.ts';

/** The API's polylines have precision 5; Valhalla's have 6. */
export function decodePolyline(encoded: string, precision = 5): Line {
  return polyline.toGeoJSON(encoded, precision).coordinates as Line;
}

export function encodePolyline(line: Line): string {
  return polyline.fromGeoJSON({ type: 'LineString', coordinates: line });
}
