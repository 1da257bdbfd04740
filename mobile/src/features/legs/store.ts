import { itineraryOf, type Answers, type Itinerary } from '@sulear/core/itinerary';
import { create } from 'zustand';
import type { TripContent } from '../../data/library';

export type Legs = Answers;

export const useLegs = create<Legs>(() => new Map());

/** The server was reached, but its last try at the missing legs came to nothing. */
export const useRoutingFailed = create<boolean>(() => false);

/** Legs, countries and days, derived afresh from the records whenever one of them changes. */
export function useItinerary(content: TripContent): Itinerary {
  return itineraryOf(content, useLegs());
}
