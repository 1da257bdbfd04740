import { localDay } from '@sulear/core/calendar';
import { openNights, stopChoices, type Halt, type Itinerary } from '@sulear/core/itinerary';
import type { Point } from '@sulear/core/records';
import { newId } from '../../../platform/ids';

/** Those of a halt that are still to come and have no entry, or else one. */
export function nightsToOffer(itinerary: Itinerary, at: Halt | undefined): number {
  return (at?.kind === 'stop' ? openNights(itinerary, localDay()).get(at) : at?.nights) ?? 1;
}

/** A stop's entries count from its first night. One for the nights that are left must name today. */
export function addedForOf(
  itinerary: Itinerary,
  { stopId, point, nights }: { stopId: string | null; point: Point; nights: number },
): string | null {
  const today = localDay();
  const stop =
    itinerary.stops.find(each => each.stop.id === stopId) ?? stopChoices(itinerary, point)[0];
  const isMidStay = stop?.date && stop.date < today;
  return isMidStay && nights > 0 && nights <= (openNights(itinerary, today).get(stop) ?? 0)
    ? `${today} ${newId()}`
    : null;
}
