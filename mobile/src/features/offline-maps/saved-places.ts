import { PLACE_KINDS, type FoundPlace } from '@sulear/core/contract';
import type { MapRegion } from '@sulear/core/offline-maps';
import { findPlaces, gazetteerInSteps, PlaceGrid, type PlaceSource } from '@sulear/core/places';
import type { Point } from '@sulear/core/records';
import { Pacer, type Steps } from '@sulear/core/steps';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useShallow } from 'zustand/react/shallow';
import { queryClient } from '../../data/server-data';
import { workspace } from '../../data/workspace';
import { selectPlacePages, type SavedPlace } from './queries';
import { useMapRegions } from './store';

export type { SavedPlace };

// A saved batch never changes, and is too long to compare.
const READ_ONCE = { staleTime: Infinity, structuralSharing: false };

const pacer = new Pacer();

function savedBatchIds(regions: readonly MapRegion[]): string[] {
  const batches = regions.flatMap(region => region.places).filter(batch => !batch.polyline);
  return [...new Set(batches.map(batch => batch.id))].sort();
}

function* addPages(grid: PlaceGrid, pages: string[]): Steps<void> {
  for (const page of pages) {
    JSON.parse(page).forEach((place: SavedPlace) => grid.add(place));
    yield;
  }
}

async function readPlaces(batchIds: string[]): Promise<PlaceGrid> {
  const { db } = workspace();
  const grid = new PlaceGrid();
  for (const id of batchIds) {
    await pacer.run(addPages(grid, await selectPlacePages(db, id)));
  }
  return grid;
}

/** Makes something of all that is saved, once for as long as that stays the same. */
function fromAllSaved<Made>(
  name: string,
  make: (batchIds: string[]) => Promise<Made>,
): Promise<Made> {
  const ids = savedBatchIds(useMapRegions.getState().regions);
  return queryClient.fetchQuery({ ...READ_ONCE, queryKey: [name, ids], queryFn: () => make(ids) });
}

/** The places saved with any trip's maps. */
export function savedPlaces(): Promise<PlaceGrid> {
  return fromAllSaved('savedPlaces', readPlaces);
}

/** The same with their names indexed, which takes a moment: call it ahead of the first search. */
export function indexSavedPlaces(): Promise<PlaceSource> {
  return fromAllSaved('savedNames', async () => {
    const index = await savedPlaces();
    return { index, gazetteers: [await pacer.run(gazetteerInSteps(index.places))] };
  });
}

export async function searchSavedPlaces(query: string, near?: Point): Promise<FoundPlace[]> {
  const source = await indexSavedPlaces();
  await pacer.rest();
  return findPlaces(source, query, { near: near ?? null, kinds: PLACE_KINDS });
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
      (await readPlaces(ids)).places.filter(({ kind }) => kind === 'fuel' || kind === 'campsite'),
    placeholderData: keepPreviousData,
  }).data;
}
