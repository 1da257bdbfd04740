import type { Way } from '@sulear/core/contract';
import {
  closuresBinding,
  distinctClosures,
  pairOf,
  routeStops,
  wayTaken,
  type Leg,
  type Pair,
} from '@sulear/core/itinerary';
import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import type { TripContent } from '../../data/library';
import { workspace } from '../../data/workspace';
import { fetchWays } from './api';
import { saveWays, selectWays } from './queries';
import { useLegs } from './store';

export interface WaysState {
  /** The usual one first. Undefined until they are known. */
  ways: Way[] | undefined;
  /** The one that the leg follows, or -1. */
  current: number;
  error: Error | null;
  retry: () => void;
}

/** The question whose answer is a leg's ways. */
export function waysPair({ trip, stops, closures }: TripContent, { from, to, avoid }: Leg): Pair {
  const closed = closuresBinding(distinctClosures(closures), routeStops(stops), from.index);
  return pairOf(from.stop, to.stop, { vehicleType: trip.vehicleType, avoid, closed });
}

/** Saved ways from another map than the leg's go to `showOld` while new ones are asked for. */
export async function loadWays(
  content: TripContent,
  leg: Leg,
  signal?: AbortSignal,
  showOld?: (ways: Way[]) => void,
): Promise<Way[]> {
  const { db } = workspace();
  const pair = waysPair(content, leg);
  const saved = await selectWays(db, pair.key);
  const road = useLegs.getState().get(leg.key);
  if (saved[0]) {
    if (road?.state !== 'ok' || road.build === saved[0].build) {
      return saved;
    }
    showOld?.(saved);
  }
  const ways = await fetchWays(pair, signal);
  await saveWays(db, pair.key, ways);
  return ways;
}

export function useWays(content: TripContent, leg: Leg): WaysState {
  const {
    data: ways,
    error,
    refetch,
  } = useQuery({
    queryKey: ['ways', waysPair(content, leg).key],
    queryFn: ({ signal, client, queryKey }) =>
      loadWays(content, leg, signal, old => client.setQueryData(queryKey, old, { updatedAt: 0 })),
    staleTime: 60_000,
  });
  const { course } = leg;
  const current = useMemo(() => wayTaken(course, ways ?? []), [course, ways]);
  return { ways, current, error: ways ? null : error, retry: () => void refetch() };
}
