import type { RegionReason } from '@sulear/core/offline-maps';
import pLimit from 'p-limit';
import { z } from 'zod';
import { watchConnectivity } from '../../../platform/connectivity';
import { mapPacks } from '../../../platform/map-packs/map-packs';
import type { Pack, PackWatcher } from '../../../platform/map-packs/types';
import { preference } from '../../../platform/preferences';
import type { RegionBook } from '../region-book';
import { DownloadFailure } from './failure';

const STALL_SECONDS = 30;
// A phone stores and reports tiles in batches. On a slow link a city's batch outlasts the first
// wait, and with no longer one a retry would never get past it.
const SECOND_STALL_SECONDS = 300;
const stalledPacks = new Set<string>();

// Regions share packs, so one is never deleted while another is being saved.
const inTurn = pLimit(1);

const tradedOwners = preference('packOwners', z.record(z.string(), z.string()));

async function ownerFor(userId: string): Promise<string> {
  return (await tradedOwners.read())?.[userId] ?? userId;
}

/** A pack's owner cannot be rewritten, so the two accounts trade names. A repeat changes nothing. */
export async function handOverPacks(earlierId: string, userId: string): Promise<void> {
  const traded = await tradedOwners.read();
  await tradedOwners.save({ [userId]: await ownerFor(earlierId), ...traded, [earlierId]: userId });
}

/** A pack never gives up by itself. This stops it, and throws why, once it gets nowhere. */
async function saveOrGiveUp(
  owner: string,
  box: Pack,
  { signal, onProgress }: Omit<PackWatcher, 'onTrouble'>,
): Promise<void> {
  const attempt = new AbortController();
  const stop = (): void => attempt.abort();
  let reason: RegionReason = 'stalled';
  let quietSeconds = 0;
  const pack = `${owner} ${box.key}`;
  const patience = stalledPacks.has(pack) ? SECOND_STALL_SECONDS : STALL_SECONDS;

  // Ticks, not the clock: the time that the app spends suspended is no stall.
  const ticker = setInterval(() => ++quietSeconds >= patience && stop(), 1000);
  let disconnected = false;
  const unwatch = watchConnectivity(({ connected }) => (disconnected ||= !connected) && stop());
  signal.addEventListener('abort', stop);
  try {
    const complete =
      !signal.aborted &&
      !disconnected &&
      (await mapPacks.save(owner, box, {
        signal: attempt.signal,
        onTrouble: trouble => (reason = trouble),
        onProgress(share) {
          quietSeconds = 0;
          onProgress(share);
        },
      }));
    if (quietSeconds >= patience && reason === 'stalled') {
      stalledPacks.add(pack);
    }
    if (!complete) {
      throw new DownloadFailure(disconnected ? 'network' : reason);
    }
  } finally {
    clearInterval(ticker);
    unwatch();
    signal.removeEventListener('abort', stop);
  }
}

function packKey({ key, tileBuild }: Pack): string {
  return tileBuild ? `${key} ${tileBuild}` : key;
}

export const savePack: typeof saveOrGiveUp = (userId, box, watcher) =>
  inTurn(async () => saveOrGiveUp(await ownerFor(userId), { ...box, key: packKey(box) }, watcher));

/** Frees the packs that no region has, once the file agrees: no ready region may lose one. */
export function freeUnusedPacks(userId: string, book: RegionBook): Promise<void> {
  return inTurn(async () => {
    const owner = await ownerFor(userId);
    const boxes = book.regions.flatMap(region => region.boxes);
    const keys = new Set(boxes.flatMap(box => [packKey(box), packKey({ ...box, ...box.renewal })]));
    await book.flush();
    await mapPacks.keepOnly(owner, keys);
  });
}

/** The maps that were only looked at go too, since they tell where the traveller has been. */
export function freeAllPacks(userId: string): Promise<void> {
  return inTurn(async () => {
    await mapPacks.keepOnly(await ownerFor(userId), new Set());
    await mapPacks.forgetViewed();
  });
}
