import type { MapRegion } from '@sulear/core/offline-maps';
import { gazetteerOf, searchPlaces } from '@sulear/core/places';
import type { Point } from '@sulear/core/records';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useShallow } from 'zustand/react/shallow';
import { queryClient } from '../../data/server-data';
import { workspace } from '../../data/workspace';
import { selectPlaces, type SavedPlace } from './queries';
import { useMapRegions } from './store';

export type { SavedPlace };

// A saved batch never changes, and is too long to compare.
const READ_ONCE = { staleTime: Infinity, structuralSharing: false };

function savedBatchIds(regions: readonly MapRegion[]): string[] {
  const batches = regions.flatMap(region => region.places).filter(batch => !batch.polyline);
  return [...new Set(batches.map(batch => batch.id))].sort();
}

/** The places saved with any trip's maps. */
export function savedPlaces(): Promise<SavedPlace[]> {
  return selectPlaces(workspace().db, savedBatchIds(useMapRegions.getState().regions));
}

export async function searchSavedPlaces(query: string, near?: Point): Promise<SavedPlace[]> {
  const ids = savedBatchIds(useMapRegions.getState().regions);
  const gazetteer = await queryClient.fetchQuery({
    ...READ_ONCE,
    queryKey: ['savedGazetteer', ids],
    queryFn: async () => gazetteerOf((await savedPlaces()).filter(place => place.name)),
  });
  return searchPlaces([gazetteer], query, { near }).map(match => match.place);
}

/** The fuel and campsites saved with a trip's maps. */
export function useSavedServices(tripId: string): SavedPlace[] | undefined {
  const ids = useMapRegions(
    useShallow(({ regions }) => savedBatchIds(regions.filter(region => region.tripId === tripId))),
  );
  return useQuery({
    ...READ_ONCE,
    queryKey: ['savedServices', ids],
    queryFn: async () =>
      (await selectPlaces(workspace().db, ids)).filter(
        ({ kind }) => kind === 'fuel' || kind === 'campsite',
      ),
    placeholderData: keepPreviousData,
  }).data;
}
