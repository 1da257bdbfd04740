import { PLACE_KINDS, type FoundPlace } from '@sulear/core/contract';
import {
  findPlacesInSteps,
  gazetteerInSteps,
  PlaceGrid,
  type PlaceSource,
} from '@sulear/core/places';
import type { Point } from '@sulear/core/records';
import { cellBox, type CellId, type SavedPlace } from '@sulear/core/routing';
import { eachInSteps, Pacer, type Steps } from '@sulear/core/steps';
import { queryClient } from '../../data/server-data';
import { workspace } from '../../data/workspace';
import { useSavedRoads } from '../saved-roads';
import { selectPlacePages } from './queries';
import { useMapRegions } from './store';

// What is saved never changes under its key, and is too long to compare.
const READ_ONCE = { staleTime: Infinity, structuralSharing: false };

/** A long trip's names take seconds to index, so they outlast a pause in the planning. */
const ALL_KEPT_MS = 60 * 60_000;

const pacer = new Pacer();

function batchIds(): string[] {
  const batches = useMapRegions.getState().regions.flatMap(region => region.places);
  return [...new Set(batches.map(batch => batch.id))].sort();
}

function* addPages(grid: PlaceGrid, pages: string[]): Steps<void> {
  for (const page of pages) {
    JSON.parse(page).forEach((place: SavedPlace) => grid.add(place));
    yield;
  }
}

async function readPlaces(batches: string[], cells: Iterable<CellId>): Promise<PlaceGrid> {
  const { db } = workspace();
  const { roads } = useSavedRoads.getState();
  const grid = new PlaceGrid();
  for (const cell of cells) {
    await pacer.run(eachInSteps((await roads?.placesIn(cell)) ?? [], place => grid.add(place)));
  }
  for (const id of batches) {
    await pacer.run(addPages(grid, await selectPlacePages(db, id)));
  }
  return grid;
}

/** Makes something of all that is saved, once for as long as that stays the same. */
function fromAllSaved<Made>(name: string, queryFn: () => Promise<Made>): Promise<Made> {
  const queryKey = [name, batchIds(), useSavedRoads.getState().id];
  if (!queryClient.getQueryState(queryKey)) {
    queryClient.removeQueries({ queryKey: [name], fetchStatus: 'idle' });
  }
  return queryClient.fetchQuery({ ...READ_ONCE, gcTime: ALL_KEPT_MS, queryKey, queryFn });
}

/** The places saved with any trip's maps. */
export function savedPlaces(): Promise<PlaceGrid> {
  return fromAllSaved('savedPlaces', () => readPlaces(batchIds(), useSavedRoads.getState().cells));
}

/** The same with their names indexed, which takes a moment: call it ahead of the first search. */
export function indexSavedPlaces(): Promise<PlaceSource> {
  return fromAllSaved('savedNames', async () => {
    const index = await savedPlaces();
    return { index, gazetteers: [await pacer.run(gazetteerInSteps(index.places))] };
  });
}

export async function searchSavedPlaces(
  query: string,
  near?: Point,
  among?: Point[],
): Promise<FoundPlace[]> {
  const source = await indexSavedPlaces();
  return pacer.run(findPlacesInSteps(source, query, { near, among, kinds: PLACE_KINDS }));
}

/** The saved places of a few cells, without reading all the others. */
export async function savedPlacesIn(cells: CellId[]): Promise<PlaceGrid> {
  const ids = batchIds();
  const [batches, own] = await Promise.all([
    queryClient.fetchQuery({
      ...READ_ONCE,
      queryKey: ['savedBatches', ids],
      queryFn: () => readPlaces(ids, []),
    }),
    readPlaces([], cells),
  ]);
  cells.flatMap(cell => batches.inBox(cellBox(cell), PLACE_KINDS)).forEach(place => own.add(place));
  return own;
}
