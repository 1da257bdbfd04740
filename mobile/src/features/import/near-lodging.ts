import { lodgingNear, type NearLodging } from '@sulear/core/imported-trip';
import { itineraryOf, type Itinerary } from '@sulear/core/itinerary';
import type { PlaceList } from '@sulear/core/route-file';
import { mapInSteps, Pacer } from '@sulear/core/steps';
import { skipToken, useQuery } from '@tanstack/react-query';
import type { TripContent } from '../../data/library';
import { i18n } from '../../i18n';
import { useLegs } from '../legs';

export type LodgingForTrip = NearLodging & { itinerary: Itinerary };

/** The places of a list that would be lodging options of a trip. */
export async function lodgingFor(content: TripContent, places: PlaceList): Promise<LodgingForTrip> {
  const pacer = new Pacer();
  const itinerary = itineraryOf(content, useLegs.getState());
  const name = i18n.t('routeFiles.near.unnamed');
  const named = await pacer.run(
    mapInSteps(places.lodgings, place => (place.name ? place : { ...place, name })),
  );
  return { ...(await pacer.run(lodgingNear(itinerary, named))), itinerary };
}

export function useLodgingFor(
  content: TripContent | undefined,
  places: PlaceList | null | undefined,
): LodgingForTrip | undefined {
  const legCount = useLegs(legs => legs.size);
  return useQuery({
    queryKey: ['import-lodging', content?.trip.id, Boolean(places), legCount],
    queryFn: content && places ? () => lodgingFor(content, places) : skipToken,
    structuralSharing: false,
    gcTime: 0,
  }).data;
}
