import { minBy } from 'es-toolkit/array/minBy';
import Flatbush from 'flatbush';
import { straightLineKm, widenBox, type Bbox } from '../geo/index.ts';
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

type FindNearest<T> = (point: Point, accept?: (item: T) => boolean) => T | null;

/** Of items equally near, it finds the first. */
export function nearestFinder<T>(items: readonly T[], pointOf: (item: T) => Point): FindNearest<T> {
  const points = items.map(pointOf);
  const index = indexBoxes(points.map(({ lat, lon }) => [lon, lat, lon, lat]));
  return (point, accept) => {
    const accepted = accept && ((at: number): boolean => accept(items[at]!));
    const kmTo = (at: number): number => straightLineKm(point, points[at]!);
    // The nearest in degrees need not be the nearest in km, but it bounds the search.
    const bound = index?.neighbors(point.lon, point.lat, 1, Infinity, accepted)[0];
    if (!index || bound === undefined) {
      return null;
    }
    const rivals = index.search(...boxAround(point, kmTo(bound) + 0.001), accepted);
    return items[
      minBy(
        rivals.sort((a, b) => a - b),
        kmTo,
      ) ?? bound
    ]!;
  };
}
