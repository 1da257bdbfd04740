import { itinerary, type Itinerary } from '@sulear/core/itinerary';
import { useMemo } from 'react';
import type { TripContent } from '../../data/library';
import { useLegs } from './job';

/** Legs, countries and days, derived afresh from the records whenever one of them changes. */
export function useItinerary({ trip, stops, lodgings }: TripContent): Itinerary {
  const legs = useLegs();
  return useMemo(() => itinerary(trip, stops, legs, lodgings), [trip, stops, legs, lodgings]);
}
