import polyline from '@mapbox/polyline';
import type { Line } from './distance.ts';

/** The API's polylines have precision 5; Valhalla's have 6. */
export function decodePolyline(encoded: string, precision = 5): Line {
  const line = polyline.decode(encoded, precision);
  // In place, since `toGeoJSON` copies every point twice.
  for (let index = 0; index < line.length; index++) {
    const point = line[index]!;
    const lat = point[0];
    point[0] = point[1];
    point[1] = lat;
  }
  return line;
}

export function encodePolyline(line: Line, precision = 5): string {
  return polyline.fromGeoJSON({ type: 'LineString', coordinates: line }, precision);
}
