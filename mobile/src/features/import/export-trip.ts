import { partLine, type Itinerary } from '@sulear/core/itinerary';
import { gpxFileName, writeGpx } from '@sulear/core/route-file';
import type { TripContent } from '../../data/library';
import { shareFile } from '../../platform/share-file';

export function exportTrip(
  { trip, stops, lodgings }: TripContent,
  { legs }: Itinerary,
): Promise<void> {
  const roads = legs.filter(leg => leg.onRoad).map(leg => leg.parts.flatMap(partLine));
  return shareFile({
    name: gpxFileName(trip.name),
    mimeType: 'application/gpx+xml',
    text: writeGpx({ name: trip.name, stops, roads, lodgings }),
  });
}
