import { randomUUID } from 'node:crypto';
import { EventEmitter } from 'node:events';
import { MAP_FONTS } from '@sulear/core/contract';
import { eachTile, tileRangesOf } from '@sulear/core/geo';
import pLimit from 'p-limit';

// Stands in for MLRNOfflineModule (Kotlin and Objective-C) and the downloader of MapLibre Native
// beneath it. The library's own OfflineManager runs on top.

const RETRY_MS = 1_000;
const events = new EventEmitter();
const packs = new Map();

function urlsOf({ mapStyle, bounds, minZoom, maxZoom }) {
  if (!offlineStorage.files.has(mapStyle)) {
    return [mapStyle];
  }
  const { sources, glyphs, sprite } = JSON.parse(offlineStorage.files.get(mapStyle));
  const tileUrls = Object.values(sources).flatMap(({ tiles, maxzoom, tileSize }) => {
    const deeper = tileSize === 256 ? 1 : 0;
    const box = {
      bbox: bounds,
      minZoom: minZoom + deeper,
      maxZoom: Math.min(maxZoom + deeper, maxzoom),
    };
    return Array.from(eachTile(tileRangesOf(box)), tile =>
      tiles[0].replace(/{(.)}/g, (_, axis) => tile[axis]),
    );
  });
  const ranges = Array.from({ length: 256 }, (_, index) => `${index * 256}-${index * 256 + 255}`);
  return [
    mapStyle,
    ...['.json', '.png', '@2x.json', '@2x.png'].map(ending => sprite + ending),
    ...Object.values(MAP_FONTS).flatMap(font =>
      ranges.map(range => glyphs.replace('{fontstack}', font).replace('{range}', range)),
    ),
    ...tileUrls,
  ];
}

function statusOf(pack) {
  const required = urlsOf(pack).length - pack.skipped;
  const completed = pack.urls.size;
  return {
    id: pack.id,
    state: completed >= required ? 'complete' : pack.run ? 'active' : 'inactive',
    percentage: (100 * completed) / required,
    completedResourceCount: completed,
    requiredResourceCount: required,
  };
}

/** A 404 is reported and skipped. Any other failure is reported and tried again, for ever. */
async function ensure(pack, url, signal) {
  while (!signal.aborted && !offlineStorage.files.has(url)) {
    try {
      const response = await fetch(url, { signal });
      const body = Buffer.from(await response.arrayBuffer());
      if (!response.ok) {
        throw new Error(`HTTP status code ${response.status}`);
      }
      offlineStorage.files.set(url, body);
    } catch ({ message }) {
      if (signal.aborted) {
        return;
      }
      events.emit('failure', { id: pack.id, message });
      if (message.endsWith('404')) {
        return void pack.skipped++;
      }
      await new Promise(resolve => setTimeout(resolve, RETRY_MS));
    }
  }
  // Progress events are throttled.
  if (!signal.aborted && !pack.urls.has(url) && pack.urls.add(url).size % 16 === 0) {
    events.emit('progress', statusOf(pack));
  }
}

async function activate(pack) {
  if (pack.run || statusOf(pack).state === 'complete') {
    return;
  }
  const { signal } = (pack.run = new AbortController());
  const inTurn = pLimit(20);
  await ensure(pack, pack.mapStyle, signal);
  await Promise.all(urlsOf(pack).map(url => inTurn(ensure, pack, url, signal)));
  if (!signal.aborted) {
    pack.run = null;
    events.emit('progress', statusOf(pack));
  }
}

function deactivate(pack) {
  pack.run?.abort();
  Object.assign(pack, { run: null, skipped: 0 });
}

function subscribe(event, listener) {
  events.on(event, listener);
  return { remove: () => events.off(event, listener) };
}

export const offlineModule = {
  async createPack(options) {
    const pack = { ...options, id: randomUUID(), urls: new Set(), run: null, skipped: 0 };
    packs.set(pack.id, pack);
    void activate(pack);
    return pack;
  },
  getPacks: async () => [...packs.values()],
  getPackStatus: async id => statusOf(packs.get(id)),
  pausePackDownload: async id => deactivate(packs.get(id)),
  resumePackDownload: async id => void activate(packs.get(id)),
  // As on Android.
  setPackObserver: async id => void activate(packs.get(id)),
  async deletePack(id) {
    if (packs.get(id).run) {
      throw new Error('An active pack was deleted.');
    }
    packs.delete(id);
  },
  async clearAmbientCache() {
    const used = new Set([...packs.values()].flatMap(pack => [...pack.urls]));
    [...offlineStorage.files.keys()]
      .filter(url => !used.has(url))
      .forEach(url => offlineStorage.files.delete(url));
  },
  onProgress: listener => subscribe('progress', listener),
  onError: listener => subscribe('failure', listener),
};

export const offlineStorage = {
  files: new Map(),
  /** The process ends: downloads stop and listeners are lost, and what is stored stays. */
  quit() {
    packs.forEach(deactivate);
    events.removeAllListeners();
  },
};
