import { isUnderWay, type MapRegion } from '@sulear/core/offline-maps';
import { z } from 'zod';
import { create } from 'zustand';
import { useNetwork } from '../../data/network';
import type { NetworkJob } from '../../data/network-job';
import { workspace, type Attach } from '../../data/workspace';
import { reportError } from '../../platform/crash-reports';
import { preference, type Preference } from '../../platform/preferences';
import { startMapDownloads } from './download/map-downloads';
import { freeUnusedPacks } from './download/packs';
import { RegionBook } from './region-book';

interface MapRegionsState {
  /** Of every trip, as stored. `useTripMaps` matches them to a route. */
  regions: readonly MapRegion[];
  /** The trips that have "Street detail all the way" on. */
  detailedTripIds: string[];
  /** The furthest that each region has got since it was last queued, in whole percent. */
  percents: Record<string, number>;
}

export const useMapRegions = create<MapRegionsState>(() => ({
  regions: [],
  detailedTripIds: [],
  percents: {},
}));

let open: { regions: RegionBook; job: NetworkJob } | null = null;

function detailedTrips(userId: string): Preference<string[]> {
  return preference(`streetDetail.${userId}`, z.array(z.string()));
}

function onProgress(regionId: string, progress: number): void {
  const { percents } = useMapRegions.getState();
  const percent = Math.floor(progress * 100);
  if (percent > (percents[regionId] ?? 0)) {
    useMapRegions.setState({ percents: { ...percents, [regionId]: percent } });
  }
}

/** Stores the regions of the trips that still exist, starts the queued, and frees what none has. */
export async function storeRegions(all: readonly MapRegion[]): Promise<void> {
  const { userId, book } = workspace();
  const { regions, job } = open!;
  const { percents } = useMapRegions.getState();
  const begun = all.filter(({ id, state }) => id in percents && state !== 'queued');
  useMapRegions.setState({
    percents: Object.fromEntries(begun.map(({ id }) => [id, percents[id]!])),
  });
  const written = regions.replace(all.filter(region => region.tripId in book.library));
  // It waits for the box being fetched, which nothing on screen should.
  freeUnusedPacks(userId, regions).catch(reportError);
  void job.wake();
  await written;
}

export const attachMapRegions: Attach = async ({ userId, db, book }) => {
  const regions = await RegionBook.open(db);
  const publish = (): void => useMapRegions.setState({ regions: regions.regions });

  function keepOffMobileData(): void {
    if (useNetwork.getState().mobileData) {
      regions
        .update(region => isUnderWay(region) && !region.mobileDataAllowed, {
          state: 'paused',
          reason: 'mobileData',
        })
        .catch(reportError);
    }
  }

  function dropDeletedTrips(): void {
    if (regions.regions.some(region => !(region.tripId in book.library))) {
      storeRegions(regions.regions).catch(reportError);
    }
  }

  useMapRegions.setState({ detailedTripIds: (await detailedTrips(userId).read()) ?? [] });
  const job = startMapDownloads({ userId, db, regions, onProgress });
  open = { regions, job };
  // What a force-quit interrupted goes on: a download, or the freeing of space.
  storeRegions(
    regions.regions.map(region => (isUnderWay(region) ? { ...region, state: 'queued' } : region)),
  ).catch(reportError);
  keepOffMobileData();
  publish();
  const watchers = [
    regions.subscribe(publish),
    book.subscribe(dropDeletedTrips),
    useNetwork.subscribe(keepOffMobileData),
  ];

  return async () => {
    watchers.forEach(unwatch => unwatch());
    await job.stop();
    await regions.flush().catch(reportError);
    open = null;
    useMapRegions.setState(useMapRegions.getInitialState());
  };
};

export async function setStreetDetail(tripId: string, wanted: boolean): Promise<void> {
  const others = useMapRegions.getState().detailedTripIds.filter(id => id !== tripId);
  const detailedTripIds = wanted ? [...others, tripId] : others;
  useMapRegions.setState({ detailedTripIds });
  await detailedTrips(workspace().userId).save(detailedTripIds);
}

export function percentSaved({ percents }: MapRegionsState, { id, progress }: MapRegion): number {
  return Math.max(percents[id] ?? 0, Math.floor(progress * 100));
}
