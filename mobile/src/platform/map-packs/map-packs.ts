import {
  OfflineManager,
  type OfflinePack,
  type OfflinePackErrorListener,
  type OfflinePackProgressListener,
} from '@maplibre/maplibre-react-native';
import { styleUrl } from '../map-style';
import type { MapPacks, Pack, PackWatcher } from './types';

interface Listeners {
  onStatus: OfflinePackProgressListener;
  onError: OfflinePackErrorListener;
}

async function packsOf(owner: string): Promise<OfflinePack[]> {
  return (await OfflineManager.getPacks()).filter(pack => pack.metadata.owner === owner);
}

async function openPack(
  owner: string,
  { key, bbox, minZoom, maxZoom, tileBuild }: Pack,
  { onStatus, onError }: Listeners,
): Promise<OfflinePack> {
  const pack = (await packsOf(owner)).find(({ metadata }) => metadata.key === key);
  if (!pack) {
    const options = {
      mapStyle: styleUrl(tileBuild),
      bounds: bbox,
      minZoom,
      maxZoom,
      metadata: { owner, key },
    };
    return OfflineManager.createPack(options, onStatus, onError);
  }
  // On Android a listener also resumes its pack, so only the pack being fetched ever has one.
  await OfflineManager.addListener(pack.id, onStatus, onError);
  return pack;
}

function listen({
  signal,
  onProgress,
  onTrouble,
}: PackWatcher): Listeners & { ended: Promise<boolean> } {
  let end: (complete: boolean) => void;
  let stored = 0;
  let skipped = false;
  return {
    ended: new Promise(resolve => {
      end = resolve;
      signal.addEventListener('abort', () => resolve(false));
    }),
    onStatus(_, { state, percentage, completedResourceCount }): void {
      if (state === 'complete') {
        return skipped ? onTrouble('server') : end(true);
      }
      if (completedResourceCount !== stored) {
        stored = completedResourceCount;
        onProgress(percentage / 100);
      }
    },
    onError(_, { message }): void {
      // MapLibre skips a 404 and calls the pack complete. Our server answers 204 for an absent
      // tile, so a 404 is a hole in the map.
      skipped ||= message.includes('HTTP status code 404');
      onTrouble(message.includes('HTTP status code') ? 'server' : 'network');
    },
  };
}

export const mapPacks: MapPacks = {
  async save(owner, box, watcher) {
    const listeners = listen(watcher);
    const pack = await openPack(owner, box, listeners);
    try {
      await pack.resume();
      // A pack that was complete before its listener came sends no event.
      listeners.onStatus(pack, await pack.status());
      return await listeners.ended;
    } finally {
      OfflineManager.removeListener(pack.id);
      await pack.pause();
    }
  },

  async keepOnly(owner, keys) {
    const unwanted = (await packsOf(owner)).filter(pack => !keys.has(String(pack.metadata.key)));
    for (const pack of unwanted) {
      await pack.pause();
      await OfflineManager.deletePack(pack.id);
    }
    // A deleted pack's tiles only move to the cache of viewed maps, and still take their space.
    if (unwanted.length > 0) {
      await OfflineManager.clearAmbientCache();
    }
  },

  forgetViewed: () => OfflineManager.clearAmbientCache(),
};
