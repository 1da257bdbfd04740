import Flatbush from 'flatbush';
import { straightLineKm, widenBox, type Bbox } from '../geo/index.ts';
import { leastBy } from '../lists/index.ts';
import type { Point } from '../records/index.ts';

/** A box that holds everything within `km` of the point. */
export function boxAround({ lat, lon }: Point, km: number): Bbox {
  return widenBox([lon, lat, lon, lat], km);
}

/** Null for no boxes, which Flatbush refuses. */
export function indexBoxes(boxes: readonly Bbox[]): Flatbush | null {
  if (boxes.length === 0) {
    return null;
  }
  const index = new Flatbush(boxes.length);
  boxes.forEach(box => index.add(box[0], box[1], box[2], box[3]));
  index.finish();
  return index;
}

/** Of items equally near, it finds the first. It is quickest when that is within `likelyKm`. */
export function nearestFinder<T>(
  items: readonly T[],
  pointOf: (item: T) => Point,
  likelyKm: number,
): (point: Point) => T | null {
  const points = items.map(pointOf);
  const index = indexBoxes(points.map(({ lat, lon }) => [lon, lat, lon, lat]));
  if (!index) {
    return () => null;
  }
  return point => {
    const kmTo = (at: number): number => straightLineKm(point, points[at]!);
    const nearestWithin = (reachKm: number): number | null =>
      leastBy(
        index.search(...boxAround(point, reachKm)).sort((a, b) => a - b),
        at => {
          const km = kmTo(at);
          return km <= reachKm ? km : Infinity;
        },
      );
    const likely = nearestWithin(likelyKm);
    if (likely !== null) {
      return items[likely]!;
    }
    // The nearest in degrees need not be the nearest in km, but it bounds the search.
    const bound = index.neighbors(point.lon, point.lat, 1)[0]!;
    return items[nearestWithin(kmTo(bound) + 0.001) ?? bound]!;
  };
}
