import { isUnderWay, savedBoxesOf, SPARE_BYTES, type MapRegion } from '@sulear/core/offline-maps';
import { ApiError, type FailureCode } from '../../../data/api/client';
import { startNetworkJob, type NetworkJob } from '../../../data/network-job';
import { freeSpace } from '../../../platform/free-space';
import { fetchMapSize } from '../api';
import { DownloadFailure, reasonFor } from './failure';
import { saveRegion, type Downloader } from './save-region';

/** A region that has not begun waits these out in the queue. */
const PASSING: FailureCode[] = ['offline', 'timeout', 'unauthorized'];

async function download(
  downloader: Downloader,
  { id, boxes }: MapRegion,
  signal: AbortSignal,
): Promise<void> {
  const { regions } = downloader;
  // What the traveller did meanwhile stands.
  const set = (change: Partial<MapRegion>): Promise<void> =>
    regions.update(region => region.id === id && !signal.aborted, change);
  try {
    const saved = savedBoxesOf(regions.regions);
    const size = await fetchMapSize({ boxes, saved }, signal);
    if (size.bytes + SPARE_BYTES > (await freeSpace())) {
      throw new DownloadFailure('diskFull');
    }
    await set({ state: 'downloading' });
    await saveRegion(downloader, id, size, signal);
  } catch (error) {
    if (signal.aborted) {
      return;
    }
    const code = error instanceof ApiError && error.code;
    const isQueued = regions.find(id)?.state === 'queued';
    // A busy server is no failure, even halfway: the job backs off, and goes on from there.
    if (code === 'rate_limited' || (code && isQueued && PASSING.includes(code))) {
      throw error;
    }
    await set({ state: 'failed', reason: await reasonFor(error) });
  }
}

/** Downloads the queued regions one after another. Pausing or deleting a region stops it. */
export function startMapDownloads(downloader: Downloader): NetworkJob {
  const { regions } = downloader;
  const next = (): MapRegion | undefined => regions.regions.find(isUnderWay);

  return startNetworkJob(async lifetime => {
    for (let region = next(); region && !lifetime.aborted; region = next()) {
      const { id } = region;
      const turn = new AbortController();
      const stop = (): void => turn.abort();
      const unsubscribe = regions.subscribe(() => {
        const latest = regions.find(id);
        if (!latest || !isUnderWay(latest)) {
          stop();
        }
      });
      lifetime.addEventListener('abort', stop);
      try {
        await download(downloader, region, turn.signal);
      } finally {
        unsubscribe();
        lifetime.removeEventListener('abort', stop);
      }
    }
  });
}
