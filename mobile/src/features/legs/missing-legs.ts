import { MAX_PAIRS_PER_REQUEST } from '@sulear/core/contract';
import { wantedPairs } from '@sulear/core/itinerary';
import type { Library, TripContent } from '../../data/db/library-index';
import type { RecordBook } from '../../data/db/record-book';
import { fetchLegs } from './api';
import type { LegEntry } from './queries';
import type { Legs } from './store';

/** Routes the next batch of neighbouring stops that have no answer. Empty when none is left. */
export async function fetchMissingLegs(
  trips: Pick<TripContent, 'trip' | 'stops'>[],
  known: Legs,
  signal: AbortSignal,
): Promise<LegEntry[]> {
  for (const { trip, stops } of trips) {
    const missing = wantedPairs(trip, stops)
      .filter(pair => !known.has(pair.key))
      .slice(0, MAX_PAIRS_PER_REQUEST);
    if (missing.length > 0) {
      const pairs = missing.map(({ from, to }) => ({ from, to }));
      const answers = await fetchLegs(
        { vehicle: trip.vehicleType, avoid: trip.avoid, pairs },
        signal,
      );
      return missing.map(({ key }, index) => [key, answers[index]!]);
    }
  }
  return [];
}

/** The legs that no trip uses. None while a leg is missing, since it may lie along an old one. */
export function unusedLegs({ library, deletedTrips }: RecordBook, known: Legs): string[] {
  const keysOf = (trips: Library): string[] =>
    Object.values(trips).flatMap(({ trip, stops }) =>
      wantedPairs(trip, stops).map(pair => pair.key),
    );
  const wanted = keysOf(library);
  // A deleted trip can be restored with no signal.
  const used = new Set([...wanted, ...keysOf(deletedTrips)]);
  return wanted.every(key => known.has(key)) ? [...known.keys()].filter(key => !used.has(key)) : [];
}
