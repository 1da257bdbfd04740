import { MAX_PAIRS_PER_REQUEST } from '@sulear/core/contract';
import { endsOfKey, pointKey, wantedPairs, type Pair } from '@sulear/core/itinerary';
import { isSameValue } from '@sulear/core/records';
import type { TripContent } from '../../data/db/library-index';
import type { RecordBook } from '../../data/db/record-book';
import { fetchLegs } from './api';
import type { LegEntry } from './queries';
import type { Legs } from './store';

/** What a trip's legs depend on. */
export type Routed = Pick<TripContent, 'trip' | 'stops'> & Partial<Pick<TripContent, 'closures'>>;

export function awaitsServer(known: Legs, key: string): boolean {
  return !known.has(key) || known.get(key)!.fromSavedRoads === true;
}

/** The first of the trips' pairs that `lacks` something, and those that can share its request. */
export function nextBatch(trips: Routed[], known: Legs, lacks: (pair: Pair) => boolean): Pair[] {
  for (const { trip, stops, closures } of trips) {
    const pairs = wantedPairs(trip, stops, known, closures).filter(lacks);
    if (pairs.length > 0) {
      return pairs
        .filter(pair => isSameValue(pair.closed, pairs[0]!.closed))
        .slice(0, MAX_PAIRS_PER_REQUEST);
    }
  }
  return [];
}

/** Routes the next batch of neighbouring stops that lack an answer. Empty when none is left. */
export async function fetchMissingLegs(
  trips: Routed[],
  known: Legs,
  signal: AbortSignal,
  lacks = (pair: Pair): boolean => awaitsServer(known, pair.key),
): Promise<LegEntry[]> {
  const missing = nextBatch(trips, known, lacks);
  const answers = missing.length > 0 ? await fetchLegs(missing, signal) : [];
  return missing.map(({ key }, index) => [key, answers[index]!]);
}

/** `known`, with every answer that a trip lacks. */
export async function routeWholeTrip(
  trip: Routed,
  known: Legs,
  signal: AbortSignal,
): Promise<Legs> {
  const answers = await fetchMissingLegs([trip], known, signal);
  return answers.length > 0 ? routeWholeTrip(trip, new Map([...known, ...answers]), signal) : known;
}

/** The legs that no trip uses. None while a leg is missing, since it may lie along an old one. */
export function unusedLegs({ library, deletedTrips }: RecordBook, known: Legs): string[] {
  const keysOf = ({ trip, stops, closures }: Routed): string[] =>
    wantedPairs(trip, stops, known, closures).map(pair => pair.key);
  const trips = Object.values(library);
  const wanted = trips.flatMap(keysOf);
  // With no signal, a deleted trip can be restored, and a chosen way let go of.
  const spare = [
    ...Object.values(deletedTrips),
    ...trips
      .filter(({ stops }) => stops.some(stop => stop.way))
      .map(trip => ({ ...trip, stops: trip.stops.map(stop => ({ ...stop, way: null })) })),
  ];
  const used = new Set([...wanted, ...spare.flatMap(keysOf)]);
  // A skipped stop can be put back, and its roads tell how many days skipping it has won.
  const skipped = new Set(
    trips.flatMap(({ stops }) => stops.filter(stop => stop.skipped).map(pointKey)),
  );
  const isOfSkipped = (key: string): boolean =>
    endsOfKey(key).some(end => skipped.has(pointKey(end)));
  return wanted.some(key => awaitsServer(known, key))
    ? []
    : [...known.keys()].filter(key => !used.has(key) && !isOfSkipped(key));
}
