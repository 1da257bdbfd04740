import type { PlaceOnLine } from '@sulear/core/contract';
import { encodePolyline } from '@sulear/core/geo';
import {
  gatherRoadside,
  groundOfLookout,
  ROADSIDE,
  type Lookout,
  type Roadside,
} from '@sulear/core/places';
import { cellsIn } from '@sulear/core/routing';
import { Pacer } from '@sulear/core/steps';
import { keepPreviousData, useQueries, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { fetchPlacesAlong } from '../../data/api/places-along';
import { FROM_THE_MAP } from '../../data/server-map';
import { savedPlacesIn } from '../offline-maps';

/** What was fetched at breakfast serves until night, when the signal has long gone. */
const KEPT_MS = 18 * 60 * 60_000;
const FETCHED = 'placesBesideRoad';

export interface RoadsideQuery {
  /** Undefined for the moment that the saved places take to read. It never waits for the server. */
  roadside: Roadside | undefined;
  isAsking: boolean;
  failure: Error | null;
  retry: () => void;
}

export function useRoadside(lookout: Lookout): RoadsideQuery {
  const polylines = useMemo(() => lookout.lines.map(line => encodePolyline(line)), [lookout]);
  const asked = useQueries({
    queries: polylines.map(polyline => ({
      queryKey: [FETCHED, polyline],
      queryFn: ({ signal }: { signal: AbortSignal }) =>
        fetchPlacesAlong({ ...ROADSIDE, polyline }, signal),
      meta: FROM_THE_MAP,
      staleTime: KEPT_MS,
      gcTime: KEPT_MS,
      structuralSharing: false,
    })),
  });
  const { data: roadside } = useQuery({
    queryKey: ['roadside', polylines, lookout.around, asked.map(query => query.dataUpdatedAt)],
    async queryFn({ client }) {
      // Earlier lines count too: a stop added with no signal changes the line, and not the road.
      const answers = client.getQueriesData<PlaceOnLine[]>({ queryKey: [FETCHED] });
      const fetched = answers.flatMap(([, places]) => places ?? []);
      const cells = new Set(groundOfLookout(lookout).flatMap(cellsIn));
      return new Pacer().run(gatherRoadside(lookout, await savedPlacesIn([...cells]), fetched));
    },
    placeholderData: keepPreviousData,
    staleTime: Infinity,
    gcTime: 0,
    structuralSharing: false,
  });
  return {
    roadside,
    isAsking: asked.some(query => query.isLoading),
    failure: asked.find(query => query.error)?.error ?? null,
    retry: () => asked.forEach(query => void query.refetch()),
  };
}
