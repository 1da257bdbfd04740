import type { LegAnswer } from '@sulear/core/contract';
import { buildItinerary, type Itinerary } from '@sulear/core/itinerary';
import { useMemo } from 'react';
import { create } from 'zustand';
import type { TripContent } from '../../data/library';

export type Legs = ReadonlyMap<string, LegAnswer>;

export const useLegs = create<Legs>(() => new Map());

/** The server was reached, but its last try at the missing legs came to nothing. */
export const useRoutingFailed = create<boolean>(() => false);

/** Legs, countries and days, derived afresh from the records whenever one of them changes. */
export function useItinerary({ trip, stops, lodgings }: TripContent): Itinerary {
  const legs = useLegs();
  return useMemo(() => buildItinerary(trip, stops, legs, lodgings), [trip, stops, legs, lodgings]);
}
