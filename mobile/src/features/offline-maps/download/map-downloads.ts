import type { MapSizeRequest } from '@sulear/core/contract';
import {
  cellsToFetch,
  isUnderWay,
  restOfUpdate,
  savedBoxesOf,
  SPARE_BYTES,
  type MapRegion,
} from '@sulear/core/offline-maps';
import { ApiError, type FailureCode } from '../../../data/api/client';
import { startNetworkJob, type NetworkJob } from '../../../data/network-job';
import { noticeBuilds, useServerMap } from '../../../data/server-map';
import { whileWanted } from '../../../data/while-wanted';
import { freeSpace } from '../../../platform/free-space';
import { fetchMapSize } from '../api';
import { storePlaceIndex } from '../saved-places';
import { setUpdate, showProgress, UPDATE_ID, useMapRegions } from '../store';
import { DownloadFailure, reasonFor } from './failure';
import { watchInterruptions } from './interruptions';
import { saveRegion } from './save-region';
import type { Download } from './save-roads';
import { saveUpdate } from './save-update';

type Downloader = Pick<Download, 'userId' | 'db' | 'regions'>;
type TaskState = Pick<MapRegion, 'state' | 'reason'>;

/** A region, or the update of all of them. */
interface Task {
  id: string;
  rest: MapSizeRequest;
  /** Undefined once it is no longer to be worked on. */
  current: () => TaskState | undefined;
  set: (change: Partial<TaskState>) => Promise<void>;
  save: (download: Download) => Promise<void>;
}

/** A task that has not begun waits these out in the queue. */
const PASSING: FailureCode[] = ['offline', 'timeout', 'unauthorized'];

function nextTask({ regions }: Downloader): Task | undefined {
  const server = useServerMap.getState();
  const region = regions.regions.find(isUnderWay);
  if (region) {
    const { id, boxes } = region;
    const saved = savedBoxesOf(regions.regions);
    return {
      id,
      rest: { boxes, saved, cells: cellsToFetch(boxes, saved, server.cellBuild) },
      current: () => regions.regions.find(own => own.id === id && isUnderWay(own)),
      set: change => regions.update(own => own.id === id, change),
      save: download => saveRegion(download, id),
    };
  }
  // Road with no map comes before a newer map of the rest.
  function current(): TaskState | undefined {
    const { update } = useMapRegions.getState();
    return update && isUnderWay(update) && !regions.regions.some(isUnderWay) ? update : undefined;
  }
  return (
    current() && {
      id: UPDATE_ID,
      rest: restOfUpdate(regions.regions, server),
      current,
      set: change => setUpdate({ ...useMapRegions.getState().update!, ...change }),
      async save(download): Promise<void> {
        await saveUpdate(download);
        if (!download.signal.aborted) {
          await setUpdate(null);
        }
      },
    }
  );
}

async function carryOut(downloader: Downloader, task: Task, signal: AbortSignal): Promise<void> {
  // What the traveller did meanwhile stands.
  const set: Task['set'] = async change => (signal.aborted ? undefined : task.set(change));
  const interruptions = watchInterruptions();
  try {
    const size = await fetchMapSize(task.rest, signal);
    const bytes = size.bytes + size.cellBytes;
    noticeBuilds(size);
    if (bytes + SPARE_BYTES > (await freeSpace())) {
      throw new DownloadFailure('diskFull');
    }
    await set({ state: 'downloading' });
    await task.save({
      ...downloader,
      size,
      signal,
      onProgress: (cells, tiles) =>
        showProgress(task.id, tiles + ((1 - tiles) * cells * size.cellBytes) / (bytes || 1)),
    });
  } catch (error) {
    if (signal.aborted) {
      return;
    }
    const code = error instanceof ApiError && error.code;
    const isQueued = task.current()?.state === 'queued';
    // A busy server is no failure, even halfway: the job backs off, and goes on from there.
    if (code === 'rate_limited' || (code && isQueued && PASSING.includes(code))) {
      throw error;
    }
    const reason = await reasonFor(error);
    const goesOn = (reason === 'network' || code === 'timeout') && (await interruptions.happened());
    await set(goesOn ? { state: 'queued' } : { state: 'failed', reason });
    // In the background every failure looks like an interruption, so the job must back off too.
    if (goesOn) {
      throw new ApiError('offline');
    }
  } finally {
    interruptions.unwatch();
  }
}

/** Downloads the queued regions one after another, then the update. A pause or a delete stops one. */
export function startMapDownloads(downloader: Downloader): NetworkJob {
  const watched = [downloader.regions, useMapRegions];
  return startNetworkJob(async lifetime => {
    while (!lifetime.aborted) {
      const task = nextTask(downloader);
      if (!task) {
        return;
      }
      const isWanted = (): boolean => task.current() !== undefined;
      await whileWanted({ lifetime, isWanted, watched }, signal =>
        carryOut(downloader, task, signal),
      );
      if (!lifetime.aborted && !nextTask(downloader)) {
        await storePlaceIndex(downloader.db, downloader.regions.regions);
      }
    }
  });
}
