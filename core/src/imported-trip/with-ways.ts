import { measureLine, toLonLat } from '../geo/index.ts';
import { outlineOf } from '../itinerary/index.ts';
import { evenlyChosen } from '../lists/index.ts';
import { MAX_VIA } from '../records/index.ts';
import type { ImportedStop } from '../route-file/index.ts';

/** The stops as they are saved: the points that hold a leg become its way. */
export function withWays(stops: readonly ImportedStop[]): ImportedStop[] {
  return stops.map(({ via: points = [], line, isFollowed, ...stop }, index) => {
    const next = stops[index + 1];
    if (!next || points.length === 0) {
      return stop;
    }
    const via = evenlyChosen(points, MAX_VIA).map(({ lat, lon }) => ({ lat, lon }));
    const drawn = measureLine([toLonLat(stop), ...(line ?? via.map(toLonLat)), toLonLat(next)]);
    return { ...stop, way: { via, avoid: null, label: null, outline: outlineOf(drawn, via) } };
  });
}
