import { cellsInUse, isUnderWay, savedBoxesOf, type MapRegion } from '@sulear/core/offline-maps';
import type { RecordBook } from '../../data/db/record-book';
import { useNetwork } from '../../data/network';
import type { NetworkJob } from '../../data/network-job';
import { workspace, type Attach } from '../../data/workspace';
import { reportError } from '../../platform/crash-reports';
import { styleUrl, useStyleUrl } from '../../platform/map-style';
import { setCellsInUse } from '../saved-roads';
import { startMapDownloads } from './download/map-downloads';
import { freeUnusedPacks, handOverPacks } from './download/packs';
import { RegionBook } from './region-book';
import { detailedTrips, setUpdate, storedUpdate, useMapRegions, type MapUpdate } from './store';

let open: { regions: RegionBook; job: NetworkJob } | null = null;

function requeued<Task extends MapUpdate>(task: Task): Task {
  return isUnderWay(task) ? { ...task, state: 'queued' } : task;
}

/** A deleted trip keeps its maps for Restore, and an erased one leaves them to its copy, if any. */
function followingTrip(region: MapRegion, book: RecordBook): MapRegion | undefined {
  const { tripId } = region;
  if (tripId in book.library) {
    return region;
  }
  if (tripId in book.deletedTrips) {
    return isUnderWay(region) ? { ...region, state: 'paused', reason: null } : region;
  }
  const copyId = book.progress.copyIds[tripId];
  return copyId ? followingTrip({ ...region, tripId: copyId }, book) : undefined;
}

/** Stores the regions of the trips that still exist, starts the queued, and frees what none has. */
export async function storeRegions(all: readonly MapRegion[]): Promise<void> {
  const { userId, book } = workspace();
  const { regions, job } = open!;
  const { percents } = useMapRegions.getState();
  const queued = all.filter(({ state }) => state === 'queued');
  useMapRegions.setState({
    percents: { ...percents, ...Object.fromEntries(queued.map(({ id }) => [id, 0])) },
  });
  const written = regions.replace(all.flatMap(region => followingTrip(region, book) ?? []));
  // It waits for the box being fetched, which nothing on screen should.
  freeUnusedPacks(userId, regions).catch(reportError);
  void job.wake();
  await written;
  if (regions.regions.length === 0 && useMapRegions.getState().update) {
    await setUpdate(null);
  }
}

/** The regions themselves come with the earlier account's database. */
export async function handOverMaps(earlierId: string, userId: string): Promise<void> {
  await detailedTrips(userId).save((await detailedTrips(earlierId).read()) ?? []);
  await handOverPacks(earlierId, userId);
}

export const attachMapRegions: Attach = async ({ userId, db, book }) => {
  const regions = await RegionBook.open(db);

  function publish(): void {
    useStyleUrl.setState(styleUrl(savedBoxesOf(regions.regions)[0]?.tileBuild), true);
    setCellsInUse(cellsInUse(regions.regions));
    useMapRegions.setState({ regions: regions.regions });
  }

  function keepOffMobileData(): void {
    const paused = { state: 'paused', reason: 'mobileData' } as const;
    const mustPause = (task: MapUpdate): boolean => isUnderWay(task) && !task.mobileDataAllowed;
    const { update } = useMapRegions.getState();
    if (useNetwork.getState().mobileData) {
      regions.update(mustPause, paused).catch(reportError);
      if (update && mustPause(update)) {
        setUpdate({ ...update, ...paused }).catch(reportError);
      }
    }
  }

  function followTrips(): void {
    if (regions.regions.some(region => followingTrip(region, book) !== region)) {
      storeRegions(regions.regions).catch(reportError);
    }
  }

  const begun = await storedUpdate(userId).read();
  useMapRegions.setState({
    detailedTripIds: (await detailedTrips(userId).read()) ?? [],
    update: begun && requeued(begun),
  });
  const job = startMapDownloads({ userId, db, regions });
  open = { regions, job };
  // What a force-quit interrupted goes on: a download, or the freeing of space.
  storeRegions(regions.regions.map(requeued)).catch(reportError);
  keepOffMobileData();
  publish();
  const watchers = [
    regions.subscribe(publish),
    book.subscribe(followTrips),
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
