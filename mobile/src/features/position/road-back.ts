import type { RoadAhead, TripView } from '@sulear/core/itinerary';
import type { Point } from '@sulear/core/records';
import { hashKey, skipToken, useQuery } from '@tanstack/react-query';
import { useSavedRoads } from '../saved-roads';

/** The road is looked for again after a move of about a kilometre. */
const DECIMALS = 2;

type RoadBack = Omit<RoadAhead, 'slices'>;

/** From off the route to the next stop. Only the saved roads are asked, so the position is not sent. */
export async function findRoadBack(
  { content: { trip }, itinerary: { nextStop: stop, legs, closures } }: TripView,
  from: Point,
  signal?: AbortSignal,
): Promise<RoadBack | null> {
  if (!stop) {
    return null;
  }
  const { avoid } = legs[stop.index - 1] ?? trip;
  const question = { from, to: stop.stop, vehicle: trip.vehicleType, avoid, closed: closures };
  const road = await useSavedRoads.getState().roads?.route(question, signal);
  return road?.state === 'ok'
    ? {
        stop,
        stopKm: road.distanceKm,
        fuelKm: road.fuelAtKm[0] ?? null,
        approximate: true,
        atLeast: false,
      }
    : null;
}

export function useRoadBack(view: TripView, from: Point | null): RoadBack | null {
  const { nextStop, legs, closures } = view.itinerary;
  const roadsId = useSavedRoads(({ id }) => id);
  const goal = hashKey([
    roadsId,
    nextStop && legs[nextStop.index - 1]?.key,
    nextStop?.stop,
    closures,
  ]);
  const { data } = useQuery({
    queryKey: ['roadBack', goal, from?.lat.toFixed(DECIMALS), from?.lon.toFixed(DECIMALS)],
    queryFn: from ? ({ signal }) => findRoadBack(view, from, signal) : skipToken,
    // The last figure serves through a move, but not through a change of plan.
    placeholderData: (last, query) => (query?.queryKey[1] === goal ? last : undefined),
    gcTime: 0,
    structuralSharing: false,
  });
  return (from && data) ?? null;
}
