import { drivingDays, type Itinerary } from '../itinerary/index.ts';

const MOST_HOURS = 16;
/** A straight line takes about this much longer by road. */
const ROAD_PER_STRAIGHT = 1.35;

/**
 * The least daily limit, from `usual` up, that keeps each drive to one day. A drive that no limit
 * would hold gets its night on the road.
 */
export function hoursToKeepDays({ drives }: Itinerary, usual: number): number {
  let hours = usual;
  for (const { legs, minutes: known } of drives) {
    const minutes = legs.every(leg => leg.onRoad) ? known : known * ROAD_PER_STRAIGHT;
    while (drivingDays(minutes, hours) > 1 && drivingDays(minutes, MOST_HOURS) === 1) {
      hours++;
    }
  }
  return hours;
}
