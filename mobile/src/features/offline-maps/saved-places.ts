import { PLACE_KINDS, type FoundPlace } from '@sulear/core/contract';
import { cellsInUse, type MapRegion } from '@sulear/core/offline-maps';
import {
  findPlacesInSteps,
  fromIndexPages,
  gazetteerOf,
  indexNames,
  PlaceGrid,
  toIndexPages,
  type CountedPlace,
  type IndexedPlaces,
  type PlaceSource,
} from '@sulear/core/places';
import type { Point } from '@sulear/core/records';
import { cellBox, type CellId, type SavedPlace, type SavedRoads } from '@sulear/core/routing';
import { eachInSteps, Pacer, type Steps } from '@sulear/core/steps';
import { queryClient } from '../../data/server-data';
import { workspace } from '../../data/workspace';
import { reportError } from '../../platform/crash-reports';
import type { Sqlite } from '../../platform/sqlite';
import { readerOfCells, useSavedRoads } from '../saved-roads';
import { batchIdsOf, saveIndexPages, selectIndexPages, selectPlacePages } from './queries';
import { useMapRegions } from './store';

// What is saved never changes under its key, and is too long to compare.
const READ_ONCE = { staleTime: Infinity, structuralSharing: false };

/** Longer than a pause in the planning. */
const ALL_KEPT_MS = 60 * 60_000;

type SavedPlaces = PlaceSource & { index: PlaceGrid };

const pacer = new Pacer();

function* addPages(grid: PlaceGrid, pages: string[]): Steps<void> {
  for (const page of pages) {
    JSON.parse(page).forEach((place: SavedPlace) => grid.add(place));
    yield;
  }
}

async function readPlaces(
  db: Sqlite,
  roads: SavedRoads | null,
  cells: Iterable<CellId>,
  batches: string[],
): Promise<PlaceGrid> {
  const grid = new PlaceGrid();
  for (const cell of cells) {
    await pacer.run(eachInSteps((await roads?.placesIn(cell)) ?? [], place => grid.add(place)));
  }
  for (const id of batches) {
    await pacer.run(addPages(grid, await selectPlacePages(db, id)));
  }
  return grid;
}

/** It takes seconds for a long trip, so the result is stored. */
async function buildIndex(
  db: Sqlite,
  regions: readonly MapRegion[],
): Promise<IndexedPlaces<CountedPlace>> {
  const { build, cells } = cellsInUse(regions);
  let isWhole = true;
  // Not the router's reader, whose roads so many places would push out of memory.
  const roads = build ? readerOfCells(db, build, cells, () => (isWhole = false)) : null;
  const { places } = await readPlaces(db, roads, cells, batchIdsOf(regions));
  const index = await pacer.run(indexNames(places));
  if (isWhole) {
    const pages = await pacer.run(toIndexPages({ places, index }));
    const present = useMapRegions.getState().regions;
    // A full disk must not cost the traveller the search.
    await saveIndexPages(db, pages, { indexed: regions, present }).catch(reportError);
  }
  return { places, index };
}

/** Ends a download, so that the first search with no signal has only to read the index. */
export async function storePlaceIndex(db: Sqlite, regions: readonly MapRegion[]): Promise<void> {
  if ((await selectIndexPages(db, regions)).length === 0) {
    await buildIndex(db, regions);
  }
}

async function openIndex(regions: readonly MapRegion[]): Promise<SavedPlaces> {
  const { db } = workspace();
  const pages = await selectIndexPages(db, regions);
  const { places, index } = await (pages.length > 0
    ? pacer.run(fromIndexPages<CountedPlace>(pages))
    : buildIndex(db, regions));
  const grid = new PlaceGrid();
  await pacer.run(eachInSteps(places, place => grid.addDistinct(place)));
  return { index: grid, gazetteers: [gazetteerOf(places, index)] };
}

/** The places saved with any trip's maps, read once for as long as they stay the same. */
export function savedPlaces(): Promise<SavedPlaces> {
  const { regions } = useMapRegions.getState();
  const queryKey = ['savedPlaces', batchIdsOf(regions), useSavedRoads.getState().id];
  if (!queryClient.getQueryState(queryKey)) {
    queryClient.removeQueries({ queryKey: ['savedPlaces'], fetchStatus: 'idle' });
  }
  return queryClient.fetchQuery({
    ...READ_ONCE,
    gcTime: ALL_KEPT_MS,
    queryKey,
    queryFn: () => openIndex(regions),
  });
}

export async function searchSavedPlaces(
  query: string,
  near?: Point,
  among?: Point[],
): Promise<FoundPlace[]> {
  const source = await savedPlaces();
  return pacer.run(findPlacesInSteps(source, query, { near, among, kinds: PLACE_KINDS }));
}

async function readPlacesIn(cells: CellId[]): Promise<PlaceGrid> {
  const { db } = workspace();
  const ids = batchIdsOf(useMapRegions.getState().regions);
  const [batches, own] = await Promise.all([
    queryClient.fetchQuery({
      ...READ_ONCE,
      queryKey: ['savedBatches', ids],
      queryFn: () => readPlaces(db, null, [], ids),
    }),
    readPlaces(db, useSavedRoads.getState().roads, cells, []),
  ]);
  cells.flatMap(cell => batches.inBox(cellBox(cell), PLACE_KINDS)).forEach(place => own.add(place));
  return own;
}

/** The saved places of a few cells, without reading all the others. None if they cannot be read. */
export function savedPlacesIn(cells: CellId[]): Promise<PlaceGrid> {
  return readPlacesIn(cells).catch(error => {
    reportError(error);
    return new PlaceGrid();
  });
}
