import { straightLineKm } from '@sulear/core/geo';
import type { Stop } from '@sulear/core/records';
import type { PickedPlace } from '../places';

/** A pin that is only nudged is still the same place. */
const SAME_PLACE_KM = 5;
/** A bare point is named only after a town near it, which says less than the name the stop has. */
const SAME_AREA_KM = 25;

/** The name of a stop that is moved to `place`. A blank one is filled in with the next signal. */
export function nameAfterMove(stop: Stop, place: PickedPlace): string {
  const isNear = straightLineKm(stop, place) <= (place.kind ? SAME_PLACE_KM : SAME_AREA_KM);
  return stop.name && (stop.isRenamed || isNear) ? stop.name : place.name;
}
