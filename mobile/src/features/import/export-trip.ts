import {
  partLine,
  pointOnCourse,
  routeStops,
  type Itinerary,
  type Leg,
} from '@sulear/core/itinerary';
import type { Point } from '@sulear/core/records';
import { exportFileName, writeGpx } from '@sulear/core/route-file';
import { Pacer } from '@sulear/core/steps';
import type { TripContent } from '../../data/library';
import { shareFile } from '../../platform/share-file';

const SHAPING_SHARES = [0.1, 0.3, 0.5, 0.7, 0.9];

/** Another app knows nothing of what is closed or avoided, so such a leg gets points all along it. */
function shapingPoints(leg: Leg): Point[] {
  const { via = [], avoid } = leg.way ?? {};
  return leg.onRoad && (leg.goesRound.length > 0 || (via.length === 0 && avoid))
    ? SHAPING_SHARES.map(share => pointOnCourse(leg.course, leg.course.lengthKm * share))
    : via;
}

export async function exportTrip(
  { trip, stops, lodgings }: TripContent,
  { legs, closures, skipped }: Itinerary,
): Promise<void> {
  const roads = legs.filter(leg => leg.onRoad).map(leg => leg.parts.flatMap(partLine));
  return shareFile({
    name: exportFileName(trip.name, 'gpx'),
    mimeType: 'application/gpx+xml',
    text: await new Pacer().run(
      writeGpx({
        name: trip.name,
        stops: routeStops(stops),
        skipped,
        legs: legs.map(leg => ({ way: leg.way, shaping: shapingPoints(leg) })),
        closures,
        roads,
        lodgings,
      }),
    ),
  });
}
