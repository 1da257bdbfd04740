import { isBehind, offersFor, type Halt } from '@sulear/core/itinerary';
import { useToday } from '../../../platform/today';
import type { TripView } from '../../trips';

/** The towns on offer where a day ends. A stop has none, nor has a night that is past. */
export function useOffers(view: TripView, halt: Halt | undefined): ReturnType<typeof offersFor> {
  const today = useToday();
  const { itinerary } = view;
  return halt?.kind === 'night' && !isBehind(itinerary, itinerary.days[halt.day - 1]!, today)
    ? offersFor(view, halt)
    : { own: null, others: [] };
}
